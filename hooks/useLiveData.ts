import { focusManager, onlineManager, useQueries } from '@tanstack/react-query';
import { addNetworkStateListener, NetworkStateType, type NetworkState } from 'expo-network';
import { useEffect } from 'react';
import type { HazardState } from '@lib/sync/hazardState';
import { MINUTE, SECOND } from '@lib/util/time';
import { monitor } from '@platform/monitor';
import { wiring } from '@platform/wiring';
import { tick } from '@stores/clock';
import { useSetting } from '@stores/settings';

/** One query per enabled source: at launch, on return to the app, on its interval, and when the day range changes. */
function useSourceQueries(): void {
  const dayRange = useSetting('dayRange');
  const enabledSources = useSetting('enabledSources');
  useQueries({
    queries: wiring.adapters
      .filter(({ id }) => enabledSources.includes(id))
      .map(({ id }) => ({
        queryKey: ['source', id, dayRange],
        queryFn: () => monitor.refreshSource(id, 'automatic'),
        // Looking in at least each minute costs no request, and notices a clock that has jumped.
        refetchInterval: ({ state }: { state: { data?: number } }) => Math.min(state.data ?? MINUTE, MINUTE) + SECOND,
        notifyOnChangeProps: [],
        gcTime: 0,
      })),
  });
}

function retryFailedSources(online: boolean) {
  const failed = monitor.hazards.getState().sources.filter((state) => state.lastError);
  if (online) for (const { source } of failed) void monitor.refreshSource(source, 'manual');
}

/** A new place, a wider radius or a type shown again can shorten an interval, and must not wait for the next look. */
function askSoonerSources({ sources }: HazardState, before: HazardState) {
  const sooner = sources.filter(({ intervalMs }, index) => intervalMs < before.sources[index]!.intervalMs);
  for (const { source } of sooner) void monitor.refreshSource(source, 'automatic');
}

function catchUpOnWifi({ type }: NetworkState) {
  if (type === NetworkStateType.WIFI && focusManager.isFocused()) void monitor.catchUpOnWifi();
}

function passTime() {
  tick();
  void monitor.rebuild();
}

/** Keeps events and time labels current while the app is open. */
export function useLiveData(): void {
  useSourceQueries();
  useEffect(() => onlineManager.subscribe(retryFailedSources), []);
  useEffect(() => monitor.hazards.subscribe(askSoonerSources), []);
  useEffect(() => {
    const subscription = addNetworkStateListener(catchUpOnWifi);
    return () => subscription.remove();
  }, []);
  useEffect(() => focusManager.subscribe(passTime), []);
  useEffect(() => wiring.clock.onCorrected(passTime), []);
  useEffect(() => {
    passTime();
    const timer = setInterval(passTime, MINUTE);
    return () => clearInterval(timer);
  }, []);
}
