export const colors = {
  page: '#09090B',
  sheet: '#101012',
  card: '#18181B',
  well: '#1F1F23',
  border: '#27272A',
  raised: '#3F3F46',
  faint: '#71717A',
  text: '#FAFAFA',
  body: '#D4D4D8',
  muted: '#A1A1AA',
  white: '#FFFFFF',
  // Purple marks actions and selection only, so it is never read as a severity.
  accent: '#9333EA',
  accentText: '#C084FC',
  danger: '#B91C1C',
  dangerDeep: '#7F1D1D',
  glass: 'rgba(9, 9, 11, 0.82)',
  glassBorder: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.6)',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { small: 8, row: 12, card: 16, sheet: 24, pill: 999 } as const;
export const motion = { quick: 150, calm: 280 } as const;

export const ROW_GAP = 10;
export const TOUCH_TARGET = 44;
/** Keeps lines readable on a tablet. */
export const column = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;

/** A six-digit hex colour at an opacity from 0 to 1. */
export const translucent = (hex: string, opacity: number) =>
  hex +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
