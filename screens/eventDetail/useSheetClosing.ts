import type BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useRef } from 'react';
import { closeEvent, useOpenEvent } from '@stores/openEvent';

/** Props for the sheet. If an event is opened while it slides away, it comes back up with that event. */
export function useSheetClosing() {
  const ref = useRef<BottomSheet>(null);
  const leaving = useRef<object>(undefined);

  const onAnimate = useCallback((_from: number, to: number) => {
    leaving.current = to < 0 ? useOpenEvent.getState() : undefined;
  }, []);

  const onClose = useCallback(() => {
    const reopened = leaving.current && leaving.current !== useOpenEvent.getState();
    leaving.current = undefined;
    if (reopened) ref.current?.expand();
    else closeEvent();
  }, []);

  return { ref, onAnimate, onClose };
}
