import { MaterialIcons } from '@react-native-vector-icons/material-icons';
import { memo } from 'react';
import type { IconName } from '@theme/glyphs';
import { colors } from '@theme/tokens';

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = colors.muted,
}: {
  name: IconName;
  size?: number;
  color?: string;
}) {
  return <MaterialIcons name={name} size={size} color={color} aria-hidden />;
});
