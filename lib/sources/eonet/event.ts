import { rememberPer } from '@lib/async/remember';
import type { Measures, Offset, TrackPoint } from '@lib/events/model';
import { createReport } from '@lib/events/report';
import { KM_PER_MILE } from '@lib/format/units';
import { properName } from '../parse/properName';
import { worldviewPage } from './links';
import { isErupting, type Sighting } from './sighting';
import { countryOf, stormNameIn, titleOf } from './title';

const KMH_PER_KNOT = 1.852;

/** Most US fires are described only by where they are: "5 Miles N from Tierra del Sol, CA". */
function offsetIn(description = ''): Offset | undefined {
  const [, miles, direction, town] = /^(\d{1,3}) Miles ([NSEW]{1,3}) from ([^,]+), [A-Z]{2}$/.exec(description) ?? [];
  return direction && town ? { km: Number(miles) * KM_PER_MILE, direction, from: properName(town) } : undefined;
}

function measuresOf({ areaKm2 }: Sighting, track: readonly TrackPoint[] = []): Measures | undefined {
  const winds = track.flatMap(({ windKmh }) => windKmh ?? []);
  if (winds.length === 0) return areaKm2 ? { areaKm2 } : undefined;
  return { windKmh: winds[winds.length - 1], peakWindKmh: winds.reduce((a, b) => Math.max(a, b)) };
}

function windInWords({ windKmh, peakWindKmh }: Measures = {}): string | undefined {
  if (!windKmh || !peakWindKmh) return undefined;
  const [latest, peak] = [windKmh, peakWindKmh].map((kmh) => Math.round(kmh / KMH_PER_KNOT));
  return `Winds of ${latest} knots${peak === latest ? '' : `, down from ${peak}`}`;
}

export const sightingEvent = rememberPer((sighting: Sighting) => {
  const { id, type, description, outline } = sighting;
  const track = sighting.track?.map(([timeMs, lat, lon, knots]) => ({
    timeMs,
    lat,
    lon,
    windKmh: knots ? Math.round(knots * KMH_PER_KNOT) : undefined,
  }));
  const measures = measuresOf(sighting, track);
  const offset = offsetIn(description);
  const prose = description && description === description.toUpperCase() ? properName(description) : description;
  return createReport({
    source: 'eonet',
    sourceId: id,
    sourceUrl: sighting.page ?? worldviewPage(id, sighting.lastMs),
    type,
    title: titleOf(sighting),
    description: offset ? undefined : prose,
    status: sighting.closed ? 'closed' : 'open',
    ongoing: isErupting(sighting),
    lat: sighting.lat,
    lon: sighting.lon,
    placement: outline ? 'area' : 'point',
    footprint: outline && { polygons: [outline] },
    country: countryOf(sighting),
    offset,
    startedMs: sighting.firstMs,
    activeMs: sighting.lastMs,
    agencyWord: windInWords(measures),
    measures,
    track,
    cites: sighting.gdacsIds?.map((gdacsId) => `gdacs:${gdacsId}`),
    stormName: type === 'storm' ? stormNameIn(sighting.title) : undefined,
  });
});
