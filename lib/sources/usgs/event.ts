import { rememberPer } from '@lib/async/remember';
import { magnitudeLabel } from '@lib/events/quake';
import { createReport } from '@lib/events/report';
import { describePoint } from '@lib/geo/naming';
import { readPlace } from './place';
import { usualPageOf, type QuakeRow } from './quakeRow';

function titleOf(magnitude: number | null, where: string | undefined): string {
  if (magnitude === null) return where ? `Earthquake · ${where}` : 'Earthquake';
  return `${magnitudeLabel(magnitude)} · ${where ?? 'Earthquake'}`;
}

export const quakeEvent = rememberPer((row: QuakeRow) => {
  const [id, timeMs, updatedMs, otherIds, lat, lon, depthKm, magnitude, placeText, tsunamiFlag, estimate, url] = row;
  const place = readPlace(placeText);
  return createReport({
    source: 'usgs',
    sourceId: id,
    formerSourceIds: otherIds,
    sourceUrl: url || usualPageOf(id),
    type: 'earthquake',
    title: titleOf(magnitude, place.label || describePoint({ lat, lon }).country),
    status: 'open',
    lat,
    lon,
    placement: 'point',
    country: place.country,
    region: place.region,
    offset: place.offset,
    startedMs: timeMs,
    activeMs: timeMs,
    updatedMs,
    magnitude: magnitude ?? undefined,
    depthKm: depthKm ?? undefined,
    flaggedOffshore: tsunamiFlag === 1,
    grade:
      magnitude === null ? undefined : { score: magnitude * 10, working: `Magnitude ${magnitude.toFixed(1)} × 10` },
    agencyWord: estimate ? `USGS impact estimate: ${estimate}` : undefined,
  });
});
