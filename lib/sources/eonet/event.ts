import { createReport } from '@lib/events/report';
import type { Measures, Offset, TrackPoint } from '@lib/model/event';
import { memoizeWeak } from '@lib/util/memoize';
import { KM_PER_MILE } from '@lib/util/units';
import { properName } from '../parse/names';
import { worldviewPage } from './parse';
import { countryOf, isErupting, stormNameIn, titleOf, type EonetRecord } from './record';

const KMH_PER_KNOT = 1.852;

/** Most US fires are described only by where they are: "5 Miles N from Tierra del Sol, CA". */
function offsetIn(description = ''): Offset | undefined {
  const [, miles, direction, town] = /^(\d{1,3}) Miles ([NSEW]{1,3}) from ([^,]+), [A-Z]{2}$/.exec(description) ?? [];
  return direction && town ? { km: Number(miles) * KM_PER_MILE, direction, from: properName(town) } : undefined;
}

function measuresOf({ areaKm2 }: EonetRecord, track: readonly TrackPoint[] = []): Measures | undefined {
  const winds = track.flatMap(({ windKmh }) => windKmh ?? []);
  if (winds.length === 0) return areaKm2 ? { areaKm2 } : undefined;
  return { windKmh: winds[winds.length - 1], peakWindKmh: winds.reduce((a, b) => Math.max(a, b)) };
}

export const recordEvent = memoizeWeak((record: EonetRecord) => {
  const { id, type, description, outline } = record;
  const track = record.track?.map(([timeMs, lat, lon, knots]) => ({
    timeMs,
    lat,
    lon,
    windKmh: knots ? Math.round(knots * KMH_PER_KNOT) : undefined,
  }));
  const measures = measuresOf(record, track);
  const offset = offsetIn(description);
  const prose = description && description === description.toUpperCase() ? properName(description) : description;
  return createReport({
    source: 'eonet',
    sourceId: id,
    sourceUrl: record.page ?? worldviewPage(id, record.lastMs),
    type,
    title: titleOf(record),
    description: offset ? undefined : prose,
    status: record.closed ? 'closed' : 'open',
    ongoing: isErupting(record),
    lat: record.lat,
    lon: record.lon,
    placement: outline ? 'area' : 'point',
    footprint: outline && { polygons: [outline] },
    country: countryOf(record),
    offset,
    startedMs: record.firstMs,
    activeMs: record.lastMs,
    measures,
    track,
    cites: record.gdacsIds?.map((gdacsId) => `gdacs:${gdacsId}`),
    stormName: type === 'storm' ? stormNameIn(record.title) : undefined,
  });
});
