import { DAY, MINUTE } from '@lib/util/time';
import { report } from '../../support/events';

/** On one meridian, 667 km apart. A hazard is within 500 km of a place exactly when within three degrees of latitude. */
export const PLACES = [0, 6, 12].map((lat) => ({ name: `Latitude ${lat}`, lat, lon: 100 }));
export const SOURCES = ['usgs', 'gdacs', 'eonet'];
const LATITUDES = [0, 3, 3, 6, 9, 12, 30];
const SCORES = [40, 59, 60, 75, 90];
const REPORTERS = { earthquake: ['usgs', 'gdacs'], storm: ['gdacs', 'eonet'] };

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

/** Hazards and what each source says of them. */
export function createRandomWorld({ below, oneIn, pick }) {
  const hazards = [];

  function publish(hazard, source, now) {
    const { number, type, startedMs, lat, status, renames } = hazard;
    const [lead] = REPORTERS[type];
    const version = source === 'usgs' ? renames : 0;
    hazard.reports[source] = report(`${source}:${number}v${version}`, {
      ...{ type, lat, status, lon: 100 + 0.3 * number, at: startedMs, country: 'Sea', region: 'Sea' },
      score: pick(SCORES),
      activeMs: type === 'storm' ? now : startedMs,
      formerSourceIds: Array.from({ length: version }, (_, former) => `${number}v${former}`),
      cites: source === lead ? undefined : [`${lead}:${number}v0`],
    });
  }

  function change(now) {
    const number = Math.min(below(7), hazards.length);
    const hazard = (hazards[number] ??= {
      ...{ number, type: pick(['earthquake', 'storm']), lat: pick(LATITUDES) },
      ...{ startedMs: now - number * MINUTE, status: 'open', renames: 0, reports: {} },
    });
    const source = pick(REPORTERS[hazard.type]);
    // Only the log remembers that two reports were one event, so none is withdrawn before the pair is in it.
    if (hazard.toldMerged && oneIn(3)) return void delete hazard.reports[source];
    if (oneIn(3)) hazard.renames++;
    if (hazard.type === 'storm' && oneIn(2)) hazard.lat = pick(LATITUDES);
    hazard.status = oneIn(8) ? 'closed' : 'open';
    publish(hazard, source, now);
  }

  return { hazards, change, listedBy: (source) => hazards.flatMap(({ reports }) => reports[source] ?? []) };
}

/** The oracle: each "hazard @ place" that these reports, most reliable first, call for at severe and 500 km. */
export function owed(reports, now) {
  return [...new Set(reports.map(({ id }) => hazardOf(id)))].flatMap((number) => {
    const own = reports.filter(({ id }) => hazardOf(id) === number);
    const [lead] = own;
    const isOpen = own.some((each) => each.status === 'open' && (each === lead || each.activeMs > lead.activeMs));
    const isRecent =
      lead.type === 'storm' ? own.some(({ activeMs }) => now - activeMs <= 7 * DAY) : now - lead.activeMs <= DAY;
    if (!isOpen || !isRecent || own.every(({ severityScore }) => severityScore < 60)) return [];
    return PLACES.filter(({ lat }) => Math.abs(lat - lead.lat) <= 3).map(({ name }) => `${number} @ ${name}`);
  });
}
