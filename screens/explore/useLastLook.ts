import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useWhileShown } from '@hooks/useWhileShown';
import { lookAsOf } from '@lib/catalog/lastLook';
import type { HazardState } from '@lib/sync/hazardState';
import { MINUTE } from '@lib/util/time';
import { monitor } from '@platform/monitor';
import { currentTime } from '@stores/clock';

/** A background check changes the events too, with nobody looking. */
function noteLook() {
  if (focusManager.isFocused()) void monitor.noteLook();
}

/** A source's first answer counts even when it is empty. */
function noteNewData({ events, sources }: HazardState, before: HazardState) {
  const covered = monitor.lastLook.get().sources;
  const hasFirstAnswer = sources.some(({ source, status }) => status === 'ok' && !(source in covered));
  if (events !== before.events || (hasFirstAnswer && sources !== before.sources)) noteLook();
}

/** Counts the time that this screen is in front as a look, and gives what has changed since the one before. */
export function useLastLook() {
  useFocusEffect(
    useCallback(() => {
      noteLook();
      const timer = setInterval(noteLook, MINUTE);
      const stops = [
        monitor.hazards.subscribe(noteNewData),
        focusManager.subscribe(noteLook),
        () => clearInterval(timer),
      ];
      return () => stops.forEach((stop) => stop());
    }, []),
  );
  return {
    marks: useWhileShown(monitor.lastLook.store, ({ value }) => lookAsOf(value, currentTime()).marks),
    sinceMs: useWhileShown(monitor.lastLook.store, ({ value }) => lookAsOf(value, currentTime()).sinceMs),
  };
}
