import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A device without haptics simply gives none. */
export const lightTap = () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
