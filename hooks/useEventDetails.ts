import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { sourcesOf } from '@lib/events/identity';
import type { HazardEvent } from '@lib/model/event';
import { monitor } from '@platform/monitor';
import { useHazards } from '@stores/hazards';
import { useSyncStatus } from './useSyncStatus';

export interface DetailsState {
  /** Of all the parts together, so a card that has its own part shows it whatever this says. */
  status: 'loading' | 'ready' | 'unavailable' | 'offline';
  retry: () => void;
}

/** Downloads what the device lacks of an opened event. Each part shows up in `event.details` as it arrives. */
export function useEventDetails(event: HazardEvent): DetailsState {
  const missing = useHazards(useCallback(() => monitor.missingDetails(event), [event]));
  const { offline, lastSyncMs } = useSyncStatus(sourcesOf(event));
  const { isSuccess, isFetching, isError, refetch } = useQuery({
    // What failed is tried again after each good list.
    queryKey: ['details', event.id, missing, lastSyncMs],
    queryFn: () => monitor.loadDetails(event).then(() => null),
    enabled: missing !== undefined,
    refetchOnReconnect: true,
    gcTime: 0,
  });

  const failure = offline ? 'offline' : 'unavailable';
  const status = missing === undefined || isSuccess ? 'ready' : isFetching || !isError ? 'loading' : failure;
  return useMemo(() => ({ status, retry: () => void refetch() }), [status, refetch]);
}
