import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MINUTE } from '@lib/format/duration';
import { monitor } from '@platform/monitor';
import { tick } from '@stores/clock';
import { useSourceQueries } from './useSourceQueries';

function retryFailedSources(online: boolean) {
  const failed = monitor.situation.getState().sources.filter((state) => state.lastError);
  if (online) for (const { source } of failed) void monitor.refreshSource(source, 'manual');
}

/** Keeps events and time labels current while the app is open. */
export function useLiveData(): void {
  useSourceQueries();
  useEffect(() => onlineManager.subscribe(retryFailedSources), []);
  useEffect(() => focusManager.subscribe(tick), []);
  useEffect(() => {
    void monitor.restore();
    tick();
    const timer = setInterval(tick, MINUTE);
    return () => clearInterval(timer);
  }, []);
}
