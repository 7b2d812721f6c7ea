import { buildCatalog } from '@lib/catalog/catalog';
import { joinRanked } from '@lib/events/rank';
import { createReport } from '@lib/events/report';
import { KM_PER_DEGREE } from '@lib/geo/distance';

export const NOON = Date.parse('2027-01-07T12:00Z');

export const north = (km, { lat, lon } = { lat: 10, lon: 100 }) => ({ lat: lat + km / KM_PER_DEGREE, lon });

/** A report from its id and whatever else matters to the test. */
export function report(id, { score, at = NOON, ...facts } = {}) {
  const [source, sourceId] = id.split(':');
  return createReport({
    source,
    sourceId,
    sourceUrl: `https://example.org/${sourceId}`,
    type: 'earthquake',
    title: `Event ${sourceId}`,
    status: 'open',
    placement: 'point',
    startedMs: at,
    activeMs: at,
    grade: score === undefined ? undefined : { score, working: 'Given by the test' },
    ...north(0),
    ...facts,
  });
}

export const rankedIn = ({ groups }) => joinRanked(Object.values(groups).map(({ ranked }) => ranked));

export function catalogOf(reports) {
  const sources = [...new Set(reports.map(({ source }) => source))];
  return buildCatalog(sources.map((source) => reports.filter((each) => each.source === source)));
}
