import { HAZARD_LABELS, type HazardEvent } from '@lib/model/event';
import { BULLET, type NewsItem } from '@lib/model/news';
import { memoizeWeak } from '@lib/util/memoize';
import { areaLabel, distanceLabel, speedLabel, type Units } from '@lib/util/units';
import { easedLevelOf, GRADES, hasEnded, type Alert } from './alert';
import { alertEvent } from './event';

const utcDay = (timeMs: number) => new Date(timeMs).toUTCString().slice(5, 16).replace(/^0/, '');

function factsOf({ type, startedMs, activeMs, magnitude, depthKm, measures = {} }: HazardEvent, first: Units): string {
  const inBothUnits = (label: typeof distanceLabel, value: number) =>
    `${label(value, first)} (${label(value, first === 'metric' ? 'imperial' : 'metric')})`;
  const { peakWindKmh, areaKm2 } = measures;
  const facts = [
    `${type === 'earthquake' ? 'Struck' : 'Began'} on ${utcDay(startedMs)} (UTC)`,
    utcDay(activeMs) !== utcDay(startedMs) && `Last observed on ${utcDay(activeMs)} (UTC)`,
    magnitude && `Magnitude ${magnitude.toFixed(1)}`,
    depthKm && `${inBothUnits(distanceLabel, depthKm)} deep`,
    peakWindKmh && `Highest wind, past or forecast: ${inBothUnits(speedLabel, peakWindKmh)}`,
    areaKm2 && `Area affected: ${inBothUnits(areaLabel, areaKm2)}`,
  ];
  return facts.flatMap((fact) => (fact ? BULLET + fact : [])).join('\n');
}

function verdictOf(alert: Alert, { type }: HazardEvent): string {
  const { name, impact } = GRADES[alert.level];
  const hazard = type === 'volcano' ? 'eruption' : HAZARD_LABELS[type].toLowerCase();
  const rating = `GDACS rates this ${hazard} ${name}, which means a ${impact} humanitarian impact by its estimate.`;
  const eased = easedLevelOf(alert);
  if (hasEnded(alert)) return `${rating} It is no longer listed as current.`;
  return eased ? `${rating} The latest update is lower, at ${GRADES[eased].name}.` : rating;
}

/** Green quakes and fires come by the hundred each week, and would bury the alerts that call for attention. */
export const isNewsworthy = ({ kind, level }: Alert) => level !== 'green' || (kind !== 'EQ' && kind !== 'WF');

export const alertNews = memoizeWeak((alert: Alert): NewsItem => {
  const event = alertEvent(alert);
  const bodyIn = (units: Units) =>
    [verdictOf(alert, event), event.description, factsOf(event, units)].filter(Boolean).join('\n\n');
  return {
    id: event.id,
    kind: 'alert',
    title: event.title,
    body: bodyIn('metric'),
    imperialBody: bodyIn('imperial'),
    source: 'GDACS',
    country: event.country,
    countries: alert.countries,
    publishedAt: event.updatedAt,
    url: event.sourceUrl,
    severity: event.severity,
    label: `${GRADES[alert.level].name} alert`,
    labelBand: alert.level === 'green' ? 'minor' : undefined,
    hazard: event.type,
    inForce: alert.current,
    eventId: event.id,
  };
});
