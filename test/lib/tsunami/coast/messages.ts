import type { AlertedCoast, Bulletin, TsunamiMessages, Relay, Thread } from '@lib/model/bulletin';
import type { Level } from '@lib/model/tsunamiLevels';
import { coastStatus } from '@lib/tsunami/coast/match';

// prettier-ignore
const POSITIONS: Record<string, [lat: number, lon: number]> = {
  Acapulco: [16.85, -99.82], Adak: [51.87, -176.64], Anchorage: [61.22, -149.9], Bermuda: [32.29, -64.78],
  Boston: [42.36, -71.06], Brookings: [42.05, -124.28], Cartagena: [10.4, -75.51], Cayenne: [4.93, -52.33],
  Chilibre: [9.15, -79.62], CrescentCity: [41.76, -124.2], Denver: [39.74, -104.99], Dillingham: [59.04, -158.46],
  Fakaofo: [-9.38, -171.25], Funafuti: [-8.52, 179.2], Galapagos: [-0.74, -90.31], Guayaquil: [-2.19, -79.89],
  Hagatna: [13.48, 144.75], Halifax: [44.65, -63.57], HangaRoa: [-27.15, -109.43], Honolulu: [21.31, -157.86],
  KeyWest: [24.56, -81.78], Kodiak: [57.79, -152.41], Kralendijk: [12.15, -68.27], Kushiro: [42.98, 144.38],
  Limon: [9.99, -83.03], Lisbon: [38.72, -9.14], Majuro: [7.09, 171.38], Miami: [25.77, -80.19],
  Montreal: [45.5, -73.57], Murmansk: [68.97, 33.08], Padang: [-0.95, 100.35], Perth: [-31.95, 115.86],
  Petropavlovsk: [53.04, 158.65], Philipsburg: [18.03, -63.05], Phuket: [7.89, 98.4], Pohnpei: [6.92, 158.16],
  PortVila: [-17.73, 168.32], Quito: [-0.22, -78.51], Redding: [40.59, -122.39], Saba: [17.63, -63.25],
  Sacramento: [38.58, -121.49], SaintPaul: [57.12, -170.28], SanAndres: [12.58, -81.7], SanDiego: [32.72, -117.16],
  SanFrancisco: [37.77, -122.42], SanJuan: [18.47, -66.11], SantaCruz: [36.97, -122.03], Seattle: [47.61, -122.33],
  Shemya: [52.72, 174.11], Sitka: [57.05, -135.33], StPetersburg: [59.94, 30.31], Sydney: [-33.87, 151.21],
  Tampa: [27.95, -82.46], Tarawa: [1.33, 172.98], Tijuana: [32.5, -117], Tumaco: [1.8, -78.76],
  Unalaska: [53.87, -166.54], Valparaiso: [-33.05, -71.62], Vancouver: [49.25, -123.12], Veracruz: [19.18, -96.14],
  Wake: [19.28, 166.65], Yap: [9.51, 138.12],
  Astoria: [46.19, -123.83], Bellingham: [48.75, -122.48], NeahBay: [48.37, -124.62], PortAlberni: [49.23, -124.8],
  PortAngeles: [48.12, -123.43], PortHardy: [50.72, -127.5], PrinceRupert: [54.31, -130.32], RoadTown: [18.43, -64.62],
  Saipan: [15.21, 145.75], Tofino: [49.15, -125.91], Victoria: [48.43, -123.37], Westport: [46.89, -124.1],
  Hilo: [19.72, -155.09],
};

export const at = (name: string) => ({ lat: POSITIONS[name]![0], lon: POSITIONS[name]![1] });

/** What each of the places, given as "Adak Kodiak", is told: its band, its level or why it has none. */
export const told = (messages: TsunamiMessages, names: string) =>
  names
    .split(' ')
    .map((name) => coastStatus(messages, at(name)))
    .map((status) => (status.level === 'none' ? status.why : ('band' in status && status.band) || status.level))
    .join(' ');

/** Bulletins are issued at 1000, 2000 and so on. */
export const thread = (product: string, ...bulletins: Partial<Bulletin>[]): Thread => ({
  id: product,
  center: 'ptwc',
  eventId: '1',
  product,
  lapsed: false,
  bulletins: bulletins.map((bulletin, index) => ({
    number: index + 1,
    issuedMs: (index + 1) * 1000,
    url: 'https://example.org/',
    kind: 'alert',
    origin: { lat: 0.4, lon: -80, timeMs: 0, place: 'Ecuador' },
    coasts: [],
    cancelled: [],
    sites: [],
    waves: [],
    ...bulletin,
  })),
});

export const messages = (...parts: (Thread | Relay)[]): TsunamiMessages => ({
  threads: parts.filter((part) => 'product' in part),
  relays: parts.filter((part) => 'counties' in part),
});

export const threat = (places: string[], more: Partial<AlertedCoast> = {}): Partial<Bulletin> => ({
  coasts: [{ level: 'threat', places, ...more }],
});

export const alert = (level: Level, name: string, zones: string[] = []): Partial<Bulletin> => ({
  coasts: [{ level, stretch: { name, zones } }],
});
