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
let showing: ToastContent | undefined;

function present(content: ToastContent | undefined) {
  showing = content;
  if (!content) return;
  Toast.show({
    type: 'card',
    props: content,
    position: content.important ? 'top' : 'bottom',
    visibilityTime: content.important ? 8000 : content.action ? 6000 : 3000,
    onHide: () => setTimeout(() => showing === content && present(waiting.shift()), motion.calm),
  });
  AccessibilityInfo.announceForAccessibility([content.title, content.detail].join(' '));
}

/** Returns whether the toast shows at once. */
export function showToast(content: ToastContent): boolean {
  if (showing?.important) waiting.push(content);
  else present(content);
  return showing === content;
}
