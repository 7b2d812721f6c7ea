import type { LatLon } from '@lib/geo/distance';
import { regionOf } from '@lib/model/tsunamiProducts';
import { HOUR } from '@lib/util/time';
import {
  coastOf,
  dayAndTimeOf,
  headlineOf,
  NO_DANGER,
  officeOf,
  senderOf,
  stampOf,
  zoneLineOf,
  type TsunamiBulletin,
} from './tsunamiBulletin';

const VTEC = { Warning: 'NEW.@.TS.W', Advisory: 'NEW.@.TS.Y', Watch: 'NEW.@.TS.A', Cancellation: 'CAN.@.TS.Y' };
const BANDS = { '0.3-1': '0.3 to 1', '1-3': '1 to 3', 'over-3': 'more than 3' };

/** Regional products give local time. */
const ZONES: Record<string, [zone: string, hours: number]> = {
  hawaii: ['HST', -10],
  'us-pacific': ['AKST', -9],
  'puerto-rico': ['AST', -4],
};

function clockOf({ product }: TsunamiBulletin) {
  const [zone, hours] = ZONES[regionOf(product) ?? ''] ?? ['UTC', 0];
  const local = (ms: number) => new Date(ms + hours * HOUR);
  function time(ms: number) {
    const hour = local(ms).getUTCHours();
    return zone === 'UTC'
      ? dayAndTimeOf(ms).slice(2)
      : `${hour % 12 || 12}${dayAndTimeOf(ms).slice(4)} ${hour < 12 ? 'AM' : 'PM'}`;
  }
  return {
    zone,
    short: (ms: number) => `${time(ms)} ${stampOf(local(ms).getTime()).slice(5, 10).replace('-', '/')}`,
    long(ms: number, withWeekday = false) {
      const [weekday, day, month, year] = local(ms).toUTCString().split(/,? /);
      return `${time(ms)} ${zone} ${withWeekday ? `${weekday} ` : ''}${month} ${Number(day)} ${year}`;
    },
  };
}

const degrees = (value: number, positive: string, negative: string) =>
  Math.abs(value).toFixed(1) + (value < 0 ? negative : positive);
const position = ({ lat, lon }: LatLon) =>
  `${degrees(lat, 'N', 'S').padStart(5)} ${degrees(lon, 'E', 'W').padStart(6)}`;
const column = (text: string, width: number) => text.slice(0, width).padEnd(width + 2);
const wrapped = (text: string, indent: string) => text.replace(/(.{1,58})(?: |$)/g, `$1\n${indent}`).trimEnd();
const bullet = (text: string) => `  * ${wrapped(text, '    ')}`;
const section = (title: string, paragraphs: string[]) =>
  paragraphs.length > 0 ? [`${title}\n${'-'.repeat(title.length)}`, ...paragraphs] : [];
const table = (heading: string, rows: string[]) =>
  rows.length > 0 ? [[heading, '-'.repeat(61), ...rows].map((row) => `    ${row}`).join('\n')] : [];

function wordingOf({
  segments,
  threats,
  final,
}: TsunamiBulletin): [headlines: string[], evaluation: string, action: string] {
  const headlines = segments?.map(headlineOf) ?? [`PTWC ${final ? 'final ' : ''}tsunami threat message`];
  if (final || segments?.every(({ level }) => level === 'Cancellation')) {
    return [
      headlines,
      'Based on all available data, the tsunami threat from this earthquake has now passed.',
      'Go back to the shore only when local officials say that it is safe.',
    ];
  }
  if (!segments && !threats) return [['Tsunami information statement'], NO_DANGER, 'No action is needed.'];
  return [
    headlines,
    'Based on all available data, hazardous tsunami waves are possible along the coasts named in this message.',
    'Stay away from beaches and harbors, and follow the instructions of local officials. The first wave may not be the largest.',
  ];
}

function forecastOf({ threats = [] }: TsunamiBulletin): string[] {
  return threats.flatMap(({ band, places }) => [
    bullet(
      band
        ? `Tsunami waves reaching ${BANDS[band]} meters above the tide level are possible along some coasts of`
        : 'Hazardous tsunami waves from this earthquake are possible within the next three hours along some coasts of',
    ),
    `      ${wrapped(places.map((place, at) => (at > 0 && at === places.length - 1 ? `and ${place}` : place)).join('... '), '      ')}.`,
  ]);
}

export function renderText(bulletin: TsunamiBulletin): string {
  const { product, number, issuedMs, quake, segments = [], sites = [] } = bulletin;
  const office = officeOf(bulletin);
  const clock = clockOf(bulletin);
  const [headlines, evaluation, action] = wordingOf(bulletin);
  const title = `Tsunami ${evaluation === NO_DANGER ? 'Information Statement' : 'Message'} Number ${number}`;
  const start = stampOf(issuedMs).slice(2, 16).replace(/[-:]/g, '');
  const codes = segments.map(
    (segment) =>
      `${zoneLineOf(bulletin, segment)}\n/${bulletin.test ? 'T' : 'O'}.${VTEC[segment.level].replace('@', office)}.0001.${start}Z-000000T0000Z/`,
  );
  const arrivals = sites.flatMap((site) =>
    site.arrivalMs
      ? `${column(site.name, 15)}${column(site.region, 16)}${position(site)}   ${clock.short(site.arrivalMs)}`
      : [],
  );
  const waves = sites.flatMap(({ observed, ...site }) =>
    observed
      ? `${column(site.name, 19)}${position(site)}    ${dayAndTimeOf(observed.timeMs).slice(2)}   ${observed.heightM.toFixed(2)}M/${(observed.heightM / 0.3048).toFixed(1).padStart(4)}FT  24`
      : [],
  );
  const parameters = [
    `Magnitude      ${quake.magnitude.toFixed(1)}`,
    `Origin Time    ${clock.long(quake.timeMs)}`,
    `Coordinates    ${degrees(quake.lat, ' North', ' South')}  ${degrees(quake.lon, ' East', ' West')}`,
    `Depth          ${quake.depthKm} km / ${Math.round(quake.depthKm / 1.609)} miles`,
    `Location       ${quake.location}`,
  ];
  // NTWC's public message carries no zone codes, and lists its coasts in words.
  const coasts = segments.map((segment) =>
    segment.level === 'Cancellation'
      ? bullet(headlineOf(segment))
      : `Tsunami ${segment.level} in Effect for;\n\n${bullet(`The coast from ${coastOf(segment)}`)}`,
  );
  const listsLevels = office === 'PAAQ' && segments.some(({ level }) => level !== 'Cancellation');
  const text = [
    [
      `${product} ${office} ${dayAndTimeOf(issuedMs)}`,
      `TSU${product.slice(2, 5)}`,
      ...(office === 'PHEB' ? codes : []),
    ].join('\n'),
    [bulletin.test ? `TEST...${title}...TEST` : title, senderOf(bulletin), clock.long(issuedMs, true)].join('\n'),
    ...(listsLevels ? [] : headlines.map((headline) => `...${headline.toUpperCase()}...`)),
    ...(office === 'PAAQ' ? coasts : []),
    ...section('PRELIMINARY EARTHQUAKE PARAMETERS', [parameters.map((line) => `  * ${line}`).join('\n')]),
    ...section('EVALUATION', [bullet(evaluation)]),
    ...section('TSUNAMI THREAT FORECAST', forecastOf(bulletin)),
    ...section('RECOMMENDED ACTIONS', [bullet(action)]),
    ...section(
      'ESTIMATED TIMES OF ARRIVAL',
      table(`LOCATION         REGION             COORDINATES    ETA(${clock.zone})`, arrivals),
    ),
    ...section('TSUNAMI OBSERVATIONS', table('GAUGE LOCATION        LAT   LON     (UTC)     HEIGHT    (MIN)', waves)),
    '$$\n',
  ].join('\n\n');
  return office === 'PHEB' ? text.toUpperCase() : text;
}
