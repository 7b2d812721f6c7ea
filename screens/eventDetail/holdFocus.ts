import { AccessibilityInfo, type View } from 'react-native';
import { motion } from '@theme/tokens';

/** Takes a screen reader to the sheet's title, once that has slid into view. */
export function holdFocus(title: View): () => void {
  const timer = setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(title, 'focus'), 2 * motion.calm);
  return () => clearTimeout(timer);
}
