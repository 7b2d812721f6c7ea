import { AccessibilityInfo, type HostInstance } from 'react-native';
import { lastPressed } from '@platform/lastPressed';
import { useOpenEvent } from '@stores/openEvent';
import { motion } from '@theme/tokens';

let move: ReturnType<typeof setTimeout> | undefined;
let isHeld = false;

const focus = (view: HostInstance) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus');

/** A view takes the focus only once it is in sight. A later move takes the place of one that is still waiting. */
function moveAfter(delayMs: number, run: () => void) {
  clearTimeout(move);
  move = setTimeout(run, delayMs);
  return move;
}

function handBackOnClose(opener: HostInstance | undefined) {
  isHeld = true;
  const unsubscribe = useOpenEvent.subscribe(({ event }) => {
    if (event) return;
    unsubscribe();
    isHeld = false;
    moveAfter(motion.calm, () => opener?.isConnected && focus(opener));
  });
}

/** Takes a screen reader to the sheet's title, and back to what first opened the sheet once that closes. */
export function holdFocus(title: HostInstance): () => void {
  if (!isHeld) handBackOnClose(lastPressed.view);
  const toTitle = moveAfter(2 * motion.calm, () => focus(title));
  return () => clearTimeout(toTitle);
}
