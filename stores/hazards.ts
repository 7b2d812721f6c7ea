import { useStore } from 'zustand';
import type { HazardState } from '@lib/sync/hazardState';
import { monitor } from '@platform/monitor';

export const useHazards = <Part>(select: (hazards: HazardState) => Part) => useStore(monitor.hazards, select);
