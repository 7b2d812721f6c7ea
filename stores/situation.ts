import { useStore } from 'zustand';
import type { Situation } from '@lib/sync/monitor';
import { monitor } from '@platform/monitor';

export const useSituation = <Part>(select: (situation: Situation) => Part) => useStore(monitor.situation, select);
