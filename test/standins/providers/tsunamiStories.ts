// Whole tsunamis, from first bulletin to ending. The provider publishes each bulletin as the clock passes its time.
import { MINUTE } from '@lib/util/time';
import type { TsunamiBulletin, TsunamiQuake, TsunamiSegment, TsunamiSite } from './tsunamiBulletin';
import { hawaiiUnder } from './tsunamiSample';

/** Each product's bulletins, by the minute of the story at which they are issued. */
type Script = Record<string, Record<number, Partial<TsunamiBulletin>>>;

const bulletinsOf = (startMs: number, eventId: string, quake: TsunamiQuake, script: Script): TsunamiBulletin[] =>
  Object.entries(script).flatMap(([product, byMinute]) =>
    Object.entries(byMinute).map(([minute, content], index) => ({
      ...content,
      eventId,
      product,
      quake,
      number: index + 1,
      issuedMs: startMs + Number(minute) * MINUTE,
    })),
  );

type Arrival = [region: string, name: string, lat: number, lon: number, minute: number];

const sitesOf = (startMs: number, ...arrivals: Arrival[]): TsunamiSite[] =>
  arrivals.map(([region, name, lat, lon, minute]) => ({
    region,
    name,
    lat,
    lon,
    arrivalMs: startMs + minute * MINUTE,
  }));

const puertoRicoUnder = (level: TsunamiSegment['level']): TsunamiSegment[] => [
  { level, coast: 'Puerto Rico and the Virgin Islands', zones: 'PRZ001>003-005-007-008-010>013-VIZ001-002' },
];

/** North of the Mona Passage: a threat for Hispaniola, and Puerto Rico's own levels, which end first. */
export function caribbeanTsunami(startMs: number): TsunamiBulletin[] {
  const quake = { lat: 19.4, lon: -67.6, timeMs: startMs, location: 'MONA PASSAGE', magnitude: 8, depthKm: 18 };
  const sites = sitesOf(
    startMs,
    ['Puerto Rico', 'Mayaguez', 18.2, -67.2, 22],
    ['Puerto Rico', 'San Juan', 18.5, -66.1, 26],
    ['Dominican Rep', 'Puerto Plata', 19.8, -70.7, 34],
    ['Haiti', 'Cap Haitien', 19.8, -72.2, 48],
    ['Dominican Rep', 'Santo Domingo', 18.5, -69.9, 62],
  );
  return bulletinsOf(startMs, '26900010', quake, {
    WECA40: {
      4: { segments: puertoRicoUnder('Warning'), sites: sites.slice(0, 2) },
      95: { segments: puertoRicoUnder('Advisory') },
      155: { segments: puertoRicoUnder('Cancellation') },
    },
    WECA41: {
      7: { threats: [{ places: ['Dominican Republic', 'Haiti', 'Puerto Rico'] }], sites },
      35: {
        threats: [
          { band: '1-3', places: ['Dominican Republic', 'Puerto Rico'] },
          { band: '0.3-1', places: ['Haiti'] },
        ],
        sites,
      },
      215: { final: true },
    },
  });
}

/** One from the Aleutians for Hawaii, and twenty minutes later one off Chile, which reaches Hawaii too and outlasts it. */
export function twoTsunamis(startMs: number): TsunamiBulletin[] {
  const aleutians = {
    lat: 51.1,
    lon: -175.4,
    timeMs: startMs,
    location: 'ANDREANOF ISLANDS',
    magnitude: 8.5,
    depthKm: 22,
  };
  const chile = {
    lat: -32.4,
    lon: -72.6,
    timeMs: startMs + 20 * MINUTE,
    location: 'OFF THE COAST OF CENTRAL CHILE',
    magnitude: 8.4,
    depthKm: 28,
  };
  return [
    ...bulletinsOf(startMs, '26900020', aleutians, {
      WEHW40: {
        8: { segments: hawaiiUnder('Warning'), sites: sitesOf(startMs, ['Oahu', 'Honolulu', 21.3, -157.9, 265]) },
        395: { segments: hawaiiUnder('Cancellation') },
      },
    }),
    ...bulletinsOf(startMs, '26900021', chile, {
      WEPA40: {
        27: {
          threats: [{ band: '1-3', places: ['Chile'] }],
          sites: sitesOf(startMs, ['Chile', 'Valparaiso', -33, -71.6, 48]),
        },
        455: { final: true },
      },
      WEHW40: {
        55: { segments: hawaiiUnder('Watch') },
        425: { segments: hawaiiUnder('Advisory'), without: ['cap', 'text', 'json'] },
        515: { segments: hawaiiUnder('Cancellation') },
      },
    }),
  ];
}
