import { DAY, HOUR, MINUTE } from '@lib/util/time';
import type { TsunamiBulletin, TsunamiQuake, TsunamiSegment, TsunamiSite } from './tsunamiBulletin';

const ATTU = { name: 'Attu, Alaska', lat: 52.85, lon: 173.22 };
const UNIMAK_PASS = { name: 'Unimak Pass, Alaska', lat: 54.33, lon: -164.83 };
const KENNEDY_ENTRANCE = { name: 'Kennedy Entrance, Alaska', lat: 59.05, lon: -151.95 };
const CAPE_FLATTERY = { name: 'The Wash./BC Border', lat: 48.5, lon: -124.73 };
const MEXICO_BORDER = { name: 'The Cal./Mexico Border', lat: 32.52, lon: -117.13 };

const WESTERN_COASTS: TsunamiSegment[] = [
  { level: 'Warning', coast: [KENNEDY_ENTRANCE, UNIMAK_PASS], zones: 'AKZ771>773-781' },
  { level: 'Advisory', coast: [UNIMAK_PASS, ATTU], zones: 'AKZ785-787-791-795' },
  {
    level: 'Advisory',
    coast: [CAPE_FLATTERY, KENNEDY_ENTRANCE],
    zones: 'BCZ096>099-AKZ317>332-721>723-725-728-729-731-735',
  },
  {
    level: 'Watch',
    coast: [MEXICO_BORDER, CAPE_FLATTERY],
    zones: 'CAZ006-043-101-103-104-109-340>342-354-362-366-505-509-529-530-552-ORZ021-022-101>103-WAZ001-201',
  },
];

export const hawaiiUnder = (level: TsunamiSegment['level']): TsunamiSegment[] => [
  { level, coast: 'Hawaii', zones: 'HIZ001-003-006-007-009-016>018-023-026-029>035-037>054' },
];

type Row = [name: string, lat: number, lon: number, travelMinutes: number, forecastM?: number, observedM?: number];

/** One list for each of the western coasts. */
const WESTERN_SITES: Row[][] = [
  [
    ['Sand Point', 55.337, -160.502, 45, 3.4, 2.9],
    ['King Cove', 55.06, -162.327, 55, 2.6, 2.1],
    ['Chignik Bay', 56.3, -158.4, 65, 2.3, 1.7],
    ['Alitak', 56.897, -154.248, 100, 1.6],
    ['Cold Bay', 55.208, -162.698, 110, 1.4],
    ['Kodiak', 57.731, -152.512, 120, 1.8],
  ],
  [
    ['Nikolski', 52.941, -168.872, 60, 0.8, 0.55],
    ['Unalaska', 53.88, -166.537, 80, 0.6],
    ['Adak', 51.863, -176.632, 110, 0.5],
    ['Shemya', 52.73, 174.06, 150, 0.35],
  ],
  [
    ['Seward', 60.12, -149.427, 135, 0.9],
    ['Yakutat', 59.548, -139.733, 145, 0.7],
    ['Sitka', 57.052, -135.342, 150, 0.7],
    ['Valdez', 61.125, -146.362, 160, 0.45],
    ['Craig', 55.488, -133.142, 205, 0.4],
    ['Tofino', 49.154, -125.913, 235, 0.6],
  ],
  [
    ['Neah Bay', 48.368, -124.612, 240],
    ['Port Orford', 42.739, -124.498, 245],
    ['Westport', 46.904, -124.105, 255],
    ['Newport', 44.625, -124.043, 255],
    ['Crescent City', 41.745, -124.183, 260],
    ['Monterey', 36.605, -121.888, 295],
    ['San Francisco', 37.807, -122.465, 315],
    ['Santa Barbara', 34.408, -119.685, 335],
    ['Los Angeles Harbor', 33.72, -118.272, 350],
    ['La Jolla', 32.867, -117.257, 360],
  ],
];

const HAWAIIAN_SITES: [island: string, ...Row][] = [
  ['Kauai', 'Nawiliwili', 22, -159.4, 272],
  ['Oahu', 'Haleiwa', 21.6, -158.1, 276],
  ['Oahu', 'Honolulu', 21.3, -157.9, 287],
  ['Maui', 'Kahului', 20.9, -156.5, 291],
  ['Hawaii', 'Hilo', 19.7, -155.1, 300],
  ['Hawaii', 'Kailua Kona', 19.6, -156, 304],
];

const PACIFIC_SITES: [region: string, ...Row][] = [
  ['Russia', 'Ust Kamchatsk', 56.1, 162.6, 215],
  ['Russia', 'Petropavlovsk', 53.2, 159.6, 230],
  ['Midway Island', 'Midway Island', 28.2, -177.4, 245],
  ['Japan', 'Kushiro', 42.9, 144.3, 330],
  ['Japan', 'Hachinohe', 40.5, 141.5, 365],
  ['Johnston Atoll', 'Johnston Island', 16.7, -169.5, 335],
  ['Japan', 'Katsuura', 35.1, 140.3, 375],
  ['Marshall Islands', 'Majuro', 7.1, 171.4, 435],
  ['Kiribati', 'Christmas Island', 2, -157.5, 445],
  ['Mexico', 'Ensenada', 31.8, -116.8, 370],
  ['Mexico', 'Cabo San Lucas', 22.8, -110, 445],
  ['Mexico', 'Acapulco', 16.9, -99.9, 550],
  ['Samoa', 'Apia', -13.8, -171.8, 585],
  ['French Polynesia', 'Hiva Oa', -10, -139, 580],
  ['French Polynesia', 'Papeete', -17.5, -149.6, 630],
  ['New Zealand', 'Gisborne', -38.7, 178, 830],
  ['Ecuador', 'La Libertad', -2.2, -81.2, 815],
  ['Peru', 'La Punta', -12.1, -77.2, 890],
  ['Chile', 'Antofagasta', -23.3, -70.4, 975],
  ['Chile', 'Valparaiso', -33, -71.6, 1035],
];

export const sandPointQuake = (now: number): TsunamiQuake => ({
  lat: 54.3,
  lon: -160.6,
  timeMs: now - 95 * MINUTE,
  location: '70 miles S of Sand Point, Alaska',
  magnitude: 8.6,
  depthKm: 25,
});

function statement(eventId: string, product: string, quake: TsunamiQuake): TsunamiBulletin {
  return { eventId, product, number: 1, issuedMs: quake.timeMs + 8 * MINUTE, quake };
}

export function sampleBulletins(now: number): TsunamiBulletin[] {
  const quake = sandPointQuake(now);
  const after = (minutes: number) => quake.timeMs + minutes * MINUTE;
  const siteOf = ([region, name, lat, lon, minutes, forecastM, heightM]: [string, ...Row]): TsunamiSite => ({
    region,
    name,
    lat,
    lon,
    forecastM,
    arrivalMs: after(minutes),
    ...(heightM && { observed: { heightM, timeMs: after(minutes + 14) } }),
  });
  const thread =
    (eventId: string, product: string, location: string) =>
    (number: number, minutes: number, content: Partial<TsunamiBulletin>): TsunamiBulletin => ({
      ...content,
      eventId,
      product,
      number,
      issuedMs: after(minutes),
      quake: { ...quake, location, magnitude: number === 1 ? 8.2 : quake.magnitude },
    });
  const western = thread('u4sand', 'WEAK51', quake.location);
  const hawaii = thread('26900001', 'WEHW40', 'ALASKA PENINSULA');
  const pacific = thread('26900001', 'WEPA40', 'ALASKA PENINSULA');

  const sites = WESTERN_SITES.flatMap((rows, segment) =>
    rows.map((row) => ({ ...siteOf([row[0] === 'Tofino' ? 'Canada' : 'United States', ...row]), segment })),
  );
  const nearest = (coasts: number) => ({
    segments: WESTERN_COASTS.slice(0, coasts),
    sites: sites.filter(({ segment }) => segment < coasts).map((site) => ({ ...site, observed: undefined })),
  });
  const buoy = {
    name: 'DART 46403',
    region: '',
    lat: 52.7,
    lon: -156.9,
    observed: { heightM: 0.42, timeMs: after(24) },
  };

  return [
    statement('u4fern', 'WEAK53', {
      lat: 40.4,
      lon: -125.1,
      timeMs: now - 3 * DAY,
      location: '55 miles SW of Eureka, California',
      magnitude: 4.6,
      depthKm: 12,
    }),
    statement('26900000', 'WEPA42', {
      lat: 39.6,
      lon: 142.9,
      timeMs: now - 5 * HOUR,
      location: 'OFF THE EAST COAST OF HONSHU  JAPAN',
      magnitude: 7,
      depthKm: 20,
    }),
    western(1, 5, nearest(2)),
    western(2, 34, nearest(3)),
    western(3, 89, { segments: [...WESTERN_COASTS], sites }),
    hawaii(1, 9, { segments: hawaiiUnder('Watch') }),
    hawaii(2, 83, { segments: hawaiiUnder('Warning'), sites: HAWAIIAN_SITES.map(siteOf) }),
    pacific(1, 10, {
      threats: [{ places: ['Midway Island', 'Russia'] }],
      sites: PACIFIC_SITES.slice(0, 3).map(siteOf),
    }),
    pacific(2, 72, {
      threats: [
        { band: '1-3', places: ['Chile', 'French Polynesia', 'Hawaii'] },
        {
          band: '0.3-1',
          places: [
            'Ecuador',
            'Japan',
            'Johnston Atoll',
            'Kiribati',
            'Marshall Islands',
            'Mexico',
            'Midway Island',
            'New Zealand',
            'Peru',
            'Russia',
            'Samoa',
          ],
        },
      ],
      sites: [...PACIFIC_SITES.map(siteOf), buoy],
    }),
  ];
}
