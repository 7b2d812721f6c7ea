import { AccessibilityInfo, type HostInstance } from 'react-native';
import { lastPressed } from '@platform/lastPressed';
import { useOpenEvent } from '@stores/openEvent';
import { motion } from '@theme/tokens';

let move: ReturnType<typeof setTimeout> | undefined;
let isHeld = false;

/** A view takes the focus only once it is in sight. A later move takes the place of one that is still waiting. */
function focusAfter(delayMs: number, view: HostInstance | undefined) {
  clearTimeout(move);
  move = setTimeout(() => view?.isConnected && AccessibilityInfo.sendAccessibilityEvent(view, 'focus'), delayMs);
  return move;
}

function handBackOnClose(opener: HostInstance | undefined) {
  isHeld = true;
  const unsubscribe = useOpenEvent.subscribe(({ event }) => {
    if (event) return;
    unsubscribe();
    isHeld = false;
    focusAfter(motion.calm, opener);
  });
}

/** Takes a screen reader to the sheet's title, and back to what first opened the sheet once that closes. */
export function holdFocus(title: HostInstance): () => void {
  if (!isHeld) handBackOnClose(lastPressed.view);
  const toTitle = focusAfter(2 * motion.calm, title);
  return () => clearTimeout(toTitle);
}
