import { METRES_PER_FOOT } from '@lib/format/units';

const MAX_HEIGHT_M = 100;

/** DART buoys, and the cabled sea-floor gauges off British Columbia. */
export const isDeepSea = (gauge: string) =>
  /^dart ?\d|^neptune(?! beach)|\bendeavour\b|^cascadia basin|^clayq\w+ slope/i.test(gauge);

/** Undefined for a height that cannot be right, and for a unit that is not known. */
export function inMetres(height: unknown, unit = ''): number | undefined {
  const scale = /^f(?:ee|oo)?t$/i.test(unit) ? METRES_PER_FOOT : /^m(?:et(?:er|re)s?)?$/i.test(unit) ? 1 : NaN;
  const metres = Math.round(Number(height) * scale * 100) / 100;
  return metres >= 0 && metres <= MAX_HEIGHT_M ? metres : undefined;
}
