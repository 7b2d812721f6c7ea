import { HOUR } from '@lib/format/duration';
import type { EonetEvent } from '../providers/eonetEvent';
import type { GdacsAlert } from '../providers/gdacsAlert';

const KMH_PER_KNOT = 1.852;

interface Cyclone extends Pick<GdacsAlert, 'level' | 'lat' | 'lon' | 'country'> {
  kind: string;
  name: string;
  /** One for each advisory, oldest first. */
  knots: number[];
}

const CYCLONES: Cyclone[] = [
  {
    kind: 'Typhoon',
    name: 'Marilag',
    level: 'Red',
    lat: 15.4,
    lon: 124.6,
    country: 'Philippines, Taiwan',
    knots: [35, 45, 55, 70, 90, 110, 125, 130, 125],
  },
  {
    kind: 'Hurricane',
    name: 'Odalys',
    level: 'Orange',
    lat: 17.1,
    lon: -76.2,
    country: 'Jamaica, Cuba',
    knots: [35, 40, 50, 60, 75, 85, 95],
  },
  { kind: 'Tropical Storm', name: 'Ximena', level: 'Green', lat: 16.2, lon: -117.5, knots: [30, 35, 40, 50, 50] },
];

/** The storms have come from the east, curving towards the pole, with an advisory every twelve hours. */
function trackOf({ lat, lon, knots }: Cyclone, now: number) {
  return knots.map((size, index) => {
    const back = knots.length - 1 - index;
    const position = { lat: lat - 0.9 * back + 0.045 * back ** 2, lon: lon + 1.7 * back };
    return { ...position, timeMs: now - (3 + 12 * back) * HOUR, size };
  });
}

export const cycloneAlerts = (now: number) =>
  CYCLONES.map((cyclone, index): GdacsAlert => {
    const { level, lat, lon, country, knots } = cyclone;
    const times = trackOf(cyclone, now).map(({ timeMs }) => timeMs);
    const name = `${cyclone.name.toUpperCase()}-${new Date(now).getUTCFullYear() % 100}`;
    const span = { fromMs: Math.min(...times), toMs: Math.max(...times) };
    const size = Math.max(...knots) * KMH_PER_KNOT;
    return { type: 'TC', id: 9001001 + index, level, lat, lon, country, name, size, ...span };
  });

export const cycloneTracks = (now: number) =>
  CYCLONES.map((cyclone, index): EonetEvent => {
    const earlier = trackOf(cyclone, now);
    const latest = earlier.pop()!;
    const title = `${cyclone.kind} ${cyclone.name}`;
    return { id: `EONET_9010${index}`, title, category: 'severeStorms', unit: 'kts', ...latest, earlier };
  });
