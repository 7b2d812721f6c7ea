import { colors, translucent } from '@theme/tokens';

/** The surface of whatever floats over the imagery, dense enough for small text with markers behind it. */
export const glass = {
  borderWidth: 1,
  borderColor: colors.glassBorder,
  backgroundColor: translucent(colors.page, 0.92),
} as const;
