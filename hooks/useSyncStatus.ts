import { onlineManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import type { SourceId } from '@lib/sources/profiles';
import { summariseSources } from '@lib/sync/summary';
import { useSituation } from '@stores/situation';

export function useSyncStatus(among?: readonly SourceId[]) {
  const sources = useSituation((situation) => situation.sources);
  const online = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  return useMemo(() => summariseSources(sources, online, among), [sources, online, among]);
}
