import type { Path } from '@lib/geo/thin';
import { HOUR } from '@lib/util/time';
import type { GdacsAlert } from './gdacsSample';
import { patchAround, ringAround, swath } from './shapes';

const WIND_CLASSES = ['Poly_Green', 'Poly_Orange', 'Poly_Red'];
const CONE_KM_PER_HOUR = 2.2;

const minuteOf = (timeMs: number) => `${new Date(timeMs).toISOString().slice(0, 16)}:00`;
const keyOf = (timeMs: number) => minuteOf(timeMs).slice(5, 16).replace(/\D/g, '');

const area = (Class: string, ring: Path, more?: object) => ({
  type: 'Feature',
  geometry: { type: 'Polygon', coordinates: [ring] },
  properties: { Class, ...more },
});

function cycloneFeatures({ track = [], fromMs, toMs: advisoryMs = fromMs }: GdacsAlert) {
  const polygondate = minuteOf(advisoryMs);
  const ahead = track.filter(({ timeMs }) => timeMs >= advisoryMs);
  const cone = ahead.map((point) => ({ ...point, km: 10 + (CONE_KM_PER_HOUR * (point.timeMs - advisoryMs)) / HOUR }));

  const positions = track.map((point, index) =>
    area(`Point_Polygon_Point_${index}`, ringAround(point, 3), {
      featuretype: 'PointRadii',
      key: keyOf(point.timeMs),
      polygondate,
    }),
  );
  const winds = WIND_CLASSES.flatMap((name, speed) => {
    const swept = track.map((point) => ({ ...point, km: point.windKm[speed] ?? 0 })).filter(({ km }) => km > 0);
    const timed = ahead.map(({ timeMs, windKm, ...centre }) =>
      area(name, ringAround(centre, windKm[speed] ?? 0), {
        featuretype: 'WindRadii',
        key: keyOf(timeMs),
        polygondate: minuteOf(timeMs),
      }),
    );
    return swept.length > 0 ? [...timed, area(name, swath(swept), { polygondate })] : timed;
  });
  return [...winds, ...positions, ...(cone.length > 1 ? [area('Poly_Cones', swath(cone), { polygondate })] : [])];
}

/** What `getgeometry` has beside the event's centre. */
export function shapesOf(alert: GdacsAlert) {
  const { type, outline } = alert;
  if (!outline) return cycloneFeatures(alert);
  if (type !== 'FL') return [area('Poly_area', outline)];
  return [area('Poly_Affected', outline), area('Poly_Global', patchAround(alert, 400))];
}

const exportUrl = (route: string, id: number) => `https://www.gdacs.org/gdacsapi/api/export/${route}?id=${id}`;

/** What `geteventdata` has beyond a list's row. */
export function impactFieldsOf({ type, id, people, sendai }: GdacsAlert) {
  if (sendai)
    return {
      sendai: sendai.map(([sendainame, count, region]) => ({ sendainame, sendaivalue: String(count), region })),
    };
  if (!people) return {};
  if (type === 'EQ')
    return { earthquakedetails: { shakepop: String(people), shakepopdescription: `${people} (in MMI V)` } };
  const resource = type === 'TC' ? { timeline: exportUrl('gettimeline', id) } : { impact: exportUrl('getimpact', id) };
  return { impacts: [{ resource }] };
}

/** The document that a cyclone's or a fire's `impacts` link. */
export function exportOf({ type, people = 0 }: GdacsAlert) {
  if (type === 'TC') {
    const item = [0, 1, 0.5].map((share) => ({
      pop39: (4 * people * share).toFixed(),
      pop74: (people * share).toFixed(),
    }));
    return { channel: { item } };
  }
  const scalar = [
    { name: 'POPAFFECTED', value: String(people) },
    { name: 'SUMPOP10.0', value: String(9 * people) },
  ];
  return { datums: [{ source: 'POP', datum: [{ scalars: { scalar } }] }] };
}
