import fc from 'fast-check';
import { byRank } from '@lib/events/rank';
import type { ReportFacts } from '@lib/events/report';
import { wrapLongitude, type LatLon } from '@lib/geo/distance';
import { clamp, pointOf, type Size, type Viewport } from '@lib/map/viewport';
import { HAZARD_TYPES, type HazardEvent } from '@lib/model/event';
import { report } from '../../support/events';

export const PHONE = { width: 390, height: 780 };

export const viewOf = (centre: LatLon, worldWidth: number, size: Size = PHONE): Viewport => ({
  ...pointOf(centre),
  worldWidth,
  ...size,
});

let serial = 0;

export const eventAt = (lat: number, lon: number, score: number, facts: Partial<ReportFacts> = {}) =>
  report(`usgs:${++serial}`, { lat, lon, score, country: 'Japan', region: 'Honshu', ...facts });

export const HOTSPOT = { source: 'firms', type: 'wildfire', stackName: 'hotspots' } as const;

export const ranked = (...events: HazardEvent[]) => events.sort(byRank);

/** Events around a centre, in the mix of a bad day: half of it hotspots, a tenth severe and a few extreme. */
export function swarm(seed: number, count: number, centre: LatLon, spread: number): HazardEvent[] {
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  return Array.from({ length: count }, (_, index) => {
    const lat = clamp(centre.lat + (random() - 0.5) * spread, -90, 90);
    const lon = wrapLongitude(centre.lon + (random() - 0.5) * spread * 2);
    if (index % 2) return eventAt(lat, lon, 20 + 60 * random() ** 6, HOTSPOT);
    const score = index < 16 ? 100 * random() ** 0.3 : 20 + 64 * random() ** 4;
    const type = HAZARD_TYPES[Math.floor(random() * HAZARD_TYPES.length)];
    return eventAt(lat, lon, score, { type, status: random() < 0.15 ? 'closed' : 'open' });
  }).sort(byRank);
}

/** A swarm and a view of it, often on 180° or at a pole, from a dot on the screen to wider than it. */
export const scenes = fc
  .record({
    seed: fc.integer({ min: 1, max: 1e9 }),
    count: fc.constantFrom(3, 40, 400, 3000),
    lat: fc.oneof(fc.integer({ min: -70, max: 70 }), fc.constantFrom(-90, 0, 84, 90)),
    lon: fc.oneof(fc.integer({ min: -180, max: 180 }), fc.constantFrom(-180, 180)),
    tenthsOfZoom: fc.integer({ min: 0, max: 100 }),
    screens: fc.constantFrom(0, 0.1, 1, 2),
    size: fc.constantFrom(
      { width: 320, height: 520 },
      PHONE,
      { width: 1024, height: 1300 },
      { width: 1920, height: 1000 },
    ),
  })
  .map(({ seed, count, lat, lon, tenthsOfZoom, screens, size }) => {
    const viewport = viewOf({ lat, lon }, size.height * 2 ** (tenthsOfZoom / 10), size);
    const spread = Math.min(180, (screens * 360 * size.height) / viewport.worldWidth);
    return {
      events: swarm(seed, count, { lat, lon }, spread),
      viewport,
      [fc.toStringMethod]: () => JSON.stringify({ seed, count, lat, lon, spread, viewport }),
    };
  });

// prettier-ignore
export const box = (west, south, east, north) => [[west, south], [east, south], [east, north], [west, north]];

const ADVISORY_MS = Date.parse('2026-08-22T12:00Z');

/** Positions a day apart as `[lon, lat]`, of which the second is the advisory's. */
export function cycloneAlong(...positions: number[][]) {
  const track = positions.map(([lon, lat], index) => ({ lat, lon, timeMs: ADVISORY_MS + (index - 1) * 86_400_000 }));
  const forecast = { advisoryMs: ADVISORY_MS, track, cone: [], buffers: [], rings: [] };
  return { ...eventAt(track[1].lat, track[1].lon, 65, { type: 'storm' }), details: { forecast } };
}

export const DATE_LINE_CYCLONE = cycloneAlong([-170, 28], [-174, 30], [-178, 32], [178, 34], [174, 36]);
Object.assign(DATE_LINE_CYCLONE.details.forecast, {
  cone: [box(172, 29, -173, 38)],
  buffers: [
    { windKmh: 120, polygons: [box(-179, 27, -169, 33)] },
    { windKmh: 60, polygons: [box(173, 26, -168, 37)] },
  ],
});
