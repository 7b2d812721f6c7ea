import { useStore } from 'zustand';
import type { Situation } from '@lib/sync/situation';
import { monitor } from '@platform/monitor';

export const useSituation = <Part>(select: (situation: Situation) => Part) => useStore(monitor.situation, select);
