import { countyAt } from '@lib/geo/usAreas';
import { MINUTE, SECOND } from '@lib/util/time';
import { report } from '../../support/events';

/** Latitudes on one meridian, each in a county of its own. Neighbours are within 500 km, and no others are. */
export const SPOTS = [32, 35, 38, 41, 44];
const LON = -100.2;
export const placeAt = (lat) => ({ name: `Latitude ${lat}`, lat, lon: LON });
const COUNTIES = Object.fromEntries(SPOTS.map((lat) => [lat, countyAt(placeAt(lat))]));

export const SOURCES = ['usgs', 'nws', 'gdacs', 'eonet'];
const LATITUDES = [...SPOTS, 41, 20];
const SCORES = [40, 59, 60, 75, 90];
/** `twins` is a quake that two networks list. `shapes` and `zones` are weather alerts whose areas change. */
const REPORTERS = {
  quake: ['usgs', 'gdacs'],
  storm: ['gdacs', 'eonet'],
  twins: ['usgs'],
  shapes: ['nws'],
  zones: ['nws'],
};

export function createDice(seed) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  const below = (limit) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
  return { below, oneIn: (odds) => below(odds) === 0, pick: (options) => options[below(options.length)] };
}

/** Every id of a hazard holds its number, which is how the oracle knows it without the app's matching. */
export const hazardOf = (id) => Number(id.match(/:(\d+)/)[1]);

const squareAt = (lat) => [-1, 1, 1, -1, -1].map((x, corner) => [LON + x / 5, lat + (corner & 2 ? 0.2 : -0.2)]);

/** A zone's code begins with its latitude. A message is for one county's zones, or for all. */
function zoneArea(latitudes, inOneMessage) {
  const zones = latitudes.map((lat, index) => ({ code: `${lat}Z${index}`, name: `Zone ${index}` }));
  const spots = [...new Set(latitudes)];
  const segments = (inOneMessage ? [spots] : spots.map((lat) => [lat])).map((listed) => ({
    counties: listed.map((lat) => COUNTIES[lat]),
    zones: zones.filter(({ code }) => listed.includes(parseInt(code))),
  }));
  return { segments, footprint: { counties: spots.map((lat) => COUNTIES[lat]) } };
}

function shapeArea(latitudes) {
  const polygons = [...new Set(latitudes)].map(squareAt);
  return { segments: polygons.map((polygon) => ({ polygons: [polygon] })), footprint: { polygons } };
}

/** Hazards and what each source says of them. */
export function createRandomWorld({ below, oneIn, pick }) {
  const hazards = [];

  function publish(hazard, source, now) {
    const { number, kind, startedMs, lat, status, renames, parts } = hazard;
    const [lead] = REPORTERS[kind];
    const isQuake = lead === 'usgs';
    const row = kind === 'twins' ? pick(['v', 'w']) : 'v';
    const version = source === 'usgs' ? renames : 0;
    const area = kind === 'zones' ? zoneArea(parts, oneIn(3)) : kind === 'shapes' && shapeArea(parts.slice(-3));
    hazard.reports[source + row] = report(`${source}:${number}${row}${version}`, {
      ...{ type: isQuake ? 'earthquake' : area ? 'flood' : 'storm', status, country: 'Land', region: 'Land' },
      ...{ lat, lon: LON + 0.4 * number, at: startedMs + (row === 'w' ? 3 * SECOND : 0) },
      ...(area && { placement: 'area', ...area }),
      score: pick(area ? SCORES.slice(1) : SCORES),
      activeMs: isQuake ? startedMs : now,
      formerSourceIds: Array.from({ length: version }, (_, former) => `${number}${row}${former}`),
      cites: source === lead ? undefined : [`${lead}:${number}v0`],
    });
  }

  function change(now) {
    const number = Math.min(below(7), hazards.length);
    const hazard = (hazards[number] ??= {
      ...{ number, kind: pick(Object.keys(REPORTERS)), lat: pick(LATITUDES), parts: [] },
      ...{ startedMs: now - (number + 1) * MINUTE, status: 'open', renames: 0, reports: {} },
    });
    const source = pick(REPORTERS[hazard.kind]);
    // Only the log remembers that two reports were one event, so none is withdrawn before the pair is in it.
    if (hazard.toldMerged && !hazard.starred && oneIn(3)) {
      hazard.withdrawn = true;
      return void delete hazard.reports[`${source}v`];
    }
    if (oneIn(3)) hazard.renames++;
    if (hazard.kind === 'storm' && oneIn(2)) hazard.lat = pick(LATITUDES);
    if (hazard.parts.length === 0 || !oneIn(3)) hazard.parts.push(pick(SPOTS));
    hazard.status = oneIn(8) ? 'closed' : 'open';
    publish(hazard, source, now);
  }

  const listedBy = (id) =>
    hazards.flatMap(({ reports }) => Object.values(reports)).filter(({ source }) => source === id);
  return { hazards, change, listedBy };
}
