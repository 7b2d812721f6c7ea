import { distanceTo } from '@lib/events/distance';
import { placesOf } from '@lib/geo/place';
import { HAZARD_TYPES, type HazardEvent, type HazardType } from '@lib/model/event';
import { BANDS, severityOf, type Severity } from '@lib/model/severity';
import { scoreOf } from '@lib/model/tsunamiLevels';
import type { Settings } from '@lib/settings/settings';

export const THRESHOLD_MEANINGS: Record<Severity, string> = {
  minor: 'Everything, down to small quakes, weather advisories and faint heat seen by satellite.',
  moderate: 'Earthquakes from M 3.0, green disaster alerts, eruptions, named fires and moderate weather alerts.',
  severe: 'Earthquakes from M 6.0, orange disaster alerts, intense heat and severe weather alerts.',
  extreme: 'Only earthquakes from M 8.5, red disaster alerts and extreme weather alerts such as tornadoes.',
};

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

/** How many of these events reached the thresholds near the user's places: what the settings would have let through. */
export function countReaching(events: readonly HazardEvent[], settings: Settings): number {
  const scores = alertScores(settings);
  const places = placesOf(settings);
  return events.filter(
    (event) =>
      event.severityScore >= scores[event.type] &&
      places.some((place) => distanceTo(event, place, settings.nearbyRadiusKm)),
  ).length;
}
