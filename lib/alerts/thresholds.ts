import { HAZARD_TYPES, type HazardType } from '@lib/model/event';
import { BANDS, severityOf } from '@lib/model/severity';
import { scoreOf } from '@lib/model/tsunamiLevels';
import type { Settings } from '@lib/settings/settings';

const WATCH_SCORE = scoreOf({ level: 'watch' });

/** Tsunamis do not follow the minimum severity: unless told otherwise they alert from a watch. */
export const thresholdFor = (type: HazardType, settings: Settings) =>
  settings.typeThresholds[type] ?? (type === 'tsunami' ? severityOf(WATCH_SCORE) : settings.alertMinSeverity);

/** The score from which each type alerts: out of reach for a type that is hidden or off. */
export function alertScores(settings: Settings): Record<HazardType, number> {
  const scoreFor = (type: HazardType) => {
    const threshold = thresholdFor(type, settings);
    if (threshold === 'off' || !settings.enabledTypes.includes(type)) return Infinity;
    return Math.max(BANDS[threshold].from, type === 'tsunami' ? WATCH_SCORE : 0);
  };
  return Object.fromEntries(HAZARD_TYPES.map((type) => [type, scoreFor(type)])) as Record<HazardType, number>;
}
