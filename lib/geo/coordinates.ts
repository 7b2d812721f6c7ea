import type { LatLon } from './distance';

const PROBLEMS = {
  unreadable: 'Give a latitude and a longitude, such as 21.3, -157.8 or 21°18′ N 157°48′ W.',
  commas: 'These commas can be read in two ways. Use points for decimals, such as 21.3, -157.8.',
  letterO: '“O” is east in some languages and west in others. Use E or W.',
  latitude: 'Latitude comes first, and runs from -90 to 90.',
  longitude: 'Longitude runs from -180 to 180.',
  minutes: 'Minutes and seconds run from 0 to 59.',
};

const NUMBER = '\\d+(?:\\.\\d*)?';
/** Degrees, or whole degrees and minutes, or those and seconds. */
const ANGLE = `[+-]?(?:\\d+ ){0,2}${NUMBER}`;

/** Each takes a text apart into its two angles: at the letters, at a comma, or in the middle. */
const LAYOUTS = [
  `(${ANGLE} [nsew]) (?:, )?(${ANGLE} [nsew])`,
  `([nsew] ${ANGLE}) (?:, )?([nsew] ${ANGLE})`,
  `(${ANGLE}(?: [nsew])?) , (${ANGLE}(?: [nsew])?)`,
  ...[0, 1, 2].map((wholes) => `([+-]?(?:\\d+ ){${wholes}}${NUMBER})`).map((angle) => `${angle} ${angle}`),
].map((layout) => new RegExp(`^${layout}$`));

/** Leaves numbers, signs, commas, degree marks and hemispheres' initials, and whatever is no part of a position. */
function simplified(text: string): string {
  const plain = text
    .replace(/[º˚]/g, '°')
    .replace(/['"`´‘’“”′″()[\]]/g, ' ')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[−‐-—]/g, '-')
    .replace(/[;/|、]/g, ' , ')
    .replace(/\bgeo:|[:=@\u200b-\u200f]/g, ' ')
    .replace(/deg(rees?)?/g, '°')
    .replace(/north|south|east|west/g, (hemisphere) => hemisphere.charAt(0));
  const label = /lat(?:itude)?\.?|(long?(?:itude)?|lng)\.?/g;
  const hasLetters = /[nsew]/.test(plain.replace(label, ''));
  return plain.replace(label, (_, isLongitude) => (hasLetters ? ' ' : isLongitude ? 'e' : 'n')).trim();
}

function anglesIn(text: string): string[] | undefined {
  // With nothing else between the two, the second begins at its degrees.
  const parted = /[,nsew]/.test(text) ? text : text.replace(/\s(?=[+-]?[\d.]+ ?°)/, ',');
  const spaced = (parted.replace(/([+-])\s+/g, '$1').match(/[+-]?[\d.]+|[^\s°]/g) ?? []).join(' ');
  return LAYOUTS.map((layout) => layout.exec(spaced.replace(/ [,.]$/, '')))
    .find(Boolean)
    ?.slice(1);
}

function readAngle(text: string) {
  const [degrees = 0, minutes = 0, seconds = 0] = text.match(/[\d.]+/g)!.map(Number);
  const size = Number((degrees + minutes / 60 + seconds / 3600).toFixed(6));
  return {
    value: size && /[-sw]/.test(text) ? -size : size,
    axis: /[ns]/.test(text) ? 'lat' : /[ew]/.test(text) ? 'lon' : undefined,
    overflows: minutes >= 60 || seconds >= 60,
  };
}

/** A position, or what is wrong with it. Nothing for a text that is not meant as one, such as a name or a postal code. */
export function readCoordinates(typed: string): LatLon | string | undefined {
  const text = simplified(typed);
  if (!/\d/.test(text) || /[^\d\s.,°+\-nsewo]|^\d+$|(^|[^\d.,])\d{4}/.test(text)) return undefined;
  if (text.includes('o')) return PROBLEMS.letterO;
  if (/^[+-]?\d+,\d+,\d+$/.test(text)) return PROBLEMS.commas;

  const withDecimalCommas = text.includes('.') ? undefined : anglesIn(text.replace(/(\d+),(\d+)/g, '$1.$2'));
  const [first, second] = (withDecimalCommas ?? anglesIn(text))?.map(readAngle) ?? [];
  if (!first || !second || (first.axis && first.axis === second.axis)) return PROBLEMS.unreadable;
  if (first.overflows || second.overflows) return PROBLEMS.minutes;

  const [lat, lon] = first.axis === 'lon' || second.axis === 'lat' ? [second, first] : [first, second];
  if (Math.abs(lat.value) > 90) return PROBLEMS.latitude;
  return Math.abs(lon.value) > 180 ? PROBLEMS.longitude : { lat: lat.value, lon: lon.value };
}

/** "21.30° N, 157.80° W" */
export function coordinatesLabel({ lat, lon }: LatLon): string {
  const angle = (degrees: number, hemisphere: string) => `${Math.abs(degrees).toFixed(2)}° ${hemisphere}`;
  return `${angle(lat, lat < 0 ? 'S' : 'N')}, ${angle(lon, lon < 0 ? 'W' : 'E')}`;
}
