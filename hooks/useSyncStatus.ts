import { onlineManager, useMutation } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import type { SourceId } from '@lib/model/sources';
import { summariseSources } from '@lib/sync/status';
import { monitor } from '@platform/monitor';
import { useHazards } from '@stores/hazards';

export function useSyncStatus(among?: readonly SourceId[]) {
  const sources = useHazards((hazards) => hazards.sources);
  const online = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  return useMemo(() => summariseSources(sources, online, among), [sources, online, among]);
}

/** A refresh by hand, which asks every enabled source. */
export function useRefresh() {
  const { mutate, isPending } = useMutation({ mutationFn: monitor.refreshAll });
  return { refresh: () => mutate(), refreshing: isPending };
}
