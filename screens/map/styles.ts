import { colors } from '@theme/tokens';

/** The surface of whatever floats over the imagery. */
export const glass = { borderWidth: 1, borderColor: colors.glassBorder, backgroundColor: colors.glass } as const;
