import { parseArgs } from 'node:util';
import { SAVED_PLACE_LIMIT } from '@lib/geo/place';
import { searchPlaces } from '@lib/geo/placeSearch';
import { DAY_RANGES } from '@lib/model/event';
import { SEVERITIES } from '@lib/model/severity';
import { SOURCE_IDS } from '@lib/model/sources';
import { RADII_KM } from '@lib/settings/settings';
import { isWebLink, parseUtc } from '@lib/util/fields';

const CONNECTIONS = ['wifi', 'mobile'] as const;

export const USAGE = `Usage: npm run -s sync -- [flags]
  --origin URL           Ask URL/HOST/PATH in place of https://HOST/PATH
  --now ISO              The clock
  --state DIR            Storage kept between runs; without it, a fresh install
  --days N               ${DAY_RANGES.join(', ')}
  --sources a,b          ${SOURCE_IDS.join(', ')}
  --radius KM            ${RADII_KM.join(', ')}
  --place NAME=LAT,LON   Repeatable: first where the user is, then saved places
  --place TEXT           The same, taking the place search's first answer
  --search TEXT          Keep only the events that Explore's search finds
  --alerts BAND          Alerts on, from ${SEVERITIES.join(', ')}
  --background           Run the background check in place of a pull
  --connection TYPE      ${CONNECTIONS.join(', ')}; by default a pull is on wifi and a background check on mobile
  --watch ID             Star this event after the refresh
  --json                 Print only the result, as JSON`;

const text = { type: 'string' } as const;
const texts = { type: 'string', multiple: true } as const;
const toggle = { type: 'boolean', default: false } as const;

function refuse(flag: string, given: string, expected: string): never {
  throw new Error(`--${flag} takes ${expected}, not "${given}".`);
}

function oneOf<Option extends string | number>(flag: string, given: string, options: readonly Option[]): Option {
  return (
    options.find((option) => String(option) === given.trim().toLowerCase()) ??
    refuse(flag, given, `one of ${options.join(', ')}`)
  );
}

const ifGiven = <Value>(given: string | undefined, read: (given: string) => Value) =>
  given === undefined ? undefined : read(given.trim());

const readSources = (given: string) =>
  (given.match(/[^\s,;]+/g) ?? [given]).map((name) => oneOf('sources', name, SOURCE_IDS));

function findPlace(given: string) {
  const { places, problem = 'No region found.' } = searchPlaces(given);
  if (!places[0]) throw new Error(`--place "${given}": ${problem}`);
  return places[0];
}

function readPlace(given: string) {
  if (!given.includes('=')) return findPlace(given);
  const [, name, lat, lon] =
    /^\s*(\S.*?)\s*=\s*([+-]?[\d.]+)\s*[,; ]\s*([+-]?[\d.]+)\s*$/.exec(given.replaceAll('−', '-')) ?? [];
  const place = { name: name!, lat: Number(lat), lon: Number(lon) };
  return Math.abs(place.lat) <= 90 && Math.abs(place.lon) <= 180
    ? place
    : refuse('place', given, 'NAME=LAT,LON, such as Hilo=19.73,-155.09');
}

/** `parseArgs` would take a southern latitude for a flag. */
function withLatitudesAttached(args: string[]) {
  const isSouthern = (at: number) => args[at - 1] === '--place' && /^-\d/.test(args[at] ?? '');
  return args.flatMap((arg, at) => (isSouthern(at + 1) ? [] : isSouthern(at) ? `--place=${arg}` : arg));
}

/** Throws an error that names the flag and what it takes. */
export function readFlags(args: string[]) {
  const { values } = parseArgs({
    args: withLatitudesAttached(args),
    options: {
      origin: text,
      now: text,
      state: text,
      days: text,
      sources: text,
      radius: text,
      place: texts,
      alerts: text,
      background: toggle,
      connection: text,
      watch: texts,
      search: text,
      json: toggle,
      help: toggle,
    },
  });
  const [manualLocation, ...savedPlaces] = values.place?.map(readPlace) ?? [];
  if (savedPlaces.length > SAVED_PLACE_LIMIT)
    throw new Error(`--place can be given ${SAVED_PLACE_LIMIT + 1} times at most.`);
  return {
    origin: ifGiven(values.origin, (url) =>
      isWebLink(url) && URL.canParse(url) ? url : refuse('origin', url, 'an http or https address'),
    ),
    nowMs: ifGiven(
      values.now,
      (time) => parseUtc(time.toUpperCase()) || refuse('now', time, 'an ISO time such as 2026-07-20T14:20Z'),
    ),
    stateFolder: ifGiven(values.state, (folder) => folder || refuse('state', folder, 'a folder')),
    settings: {
      dayRange: ifGiven(values.days, (days) => oneOf('days', days, DAY_RANGES)),
      enabledSources: ifGiven(values.sources, readSources),
      nearbyRadiusKm: ifGiven(values.radius, (km) => oneOf('radius', km, RADII_KM)),
      alertsOn: values.alerts !== undefined,
      alertMinSeverity: ifGiven(values.alerts, (band) => oneOf('alerts', band, SEVERITIES)),
      manualLocation,
      savedPlaces,
    },
    watchIds: values.watch?.map((id) => id.trim()) ?? [],
    search: values.search?.trim(),
    background: values.background,
    connection:
      ifGiven(values.connection, (type) => oneOf('connection', type.replace(/^wi-fi$/i, 'wifi'), CONNECTIONS)) ??
      (values.background ? 'mobile' : 'wifi'),
    json: values.json,
    help: values.help,
  };
}

export type Flags = ReturnType<typeof readFlags>;
