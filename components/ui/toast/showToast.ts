import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { IconName } from '@theme/glyphs';
import { motion } from '@theme/tokens';

export interface ToastContent {
  icon: IconName;
  title: string;
  detail?: string;
  color?: string;
  action?: { title: string; run: () => void };
  /** Shows at the top for longer, and is never replaced before its time. */
  important?: boolean;
}

const waiting: ToastContent[] = [];
/**
 * Routine toasts whose action is still on offer, oldest first. One that was cut short comes back, so that each of
 * several quick removals can be undone. When one runs out unanswered, so do those before it.
 */
let offers: ToastContent[] = [];
let showing: ToastContent | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function next(step: () => void, afterMs: number) {
  clearTimeout(timer);
  timer = setTimeout(step, afterMs);
}

function present(content: ToastContent | undefined) {
  showing = content;
  if (!content) return;
  const isOffer = content.action && !content.important;
  if (isOffer && !offers.includes(content)) offers.push(content);
  Toast.show({
    type: 'card',
    props: content,
    position: content.important ? 'top' : 'bottom',
    // The library's own timer gives up for good if a finger is on the toast, which would stall the queue.
    autoHide: false,
    onHide() {
      offers = offers.filter((offer) => offer !== content);
      if (showing === content) next(() => present(waiting.shift() ?? offers.at(-1)), motion.calm);
    },
  });
  function runOut() {
    if (isOffer) offers = [];
    Toast.hide();
  }
  next(runOut, content.important ? 8000 : content.action ? 6000 : 3000);
  AccessibilityInfo.announceForAccessibility([content.title, content.detail].join(' '));
}

/** Forgets every toast. A host that goes away needs this, as its toast would never report that it has hidden. */
export function clearToasts(): void {
  clearTimeout(timer);
  waiting.length = 0;
  offers = [];
  showing = undefined;
}

/** Returns whether the toast shows at once. */
export function showToast(content: ToastContent): boolean {
  if (showing?.important) waiting.push(content);
  else present(content);
  return showing === content;
}
