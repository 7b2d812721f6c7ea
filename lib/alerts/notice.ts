import * as v from 'valibot';
import type { Reach } from '@lib/catalog/reach';
import { StoredSnapshot } from '@lib/events/snapshot';
import { NamedPoint, type Place } from '@lib/geo/place';
import { WIND_SPEEDS_KMH } from '@lib/model/details';
import { BANDS, SEVERITIES, type Severity } from '@lib/model/severity';
import { SOURCE_IDS } from '@lib/model/sources';
import { Danger } from '@lib/model/tsunamiLevels';
import { EpochMs, lenient, readonlyArray } from '@lib/util/fields';
import { changesBetween, WatchStatus } from '@lib/watchlist/changes';

const Band = v.picklist(SEVERITIES);
const Period = v.object({ onsetMs: lenient(EpochMs), endsMs: lenient(EpochMs) });

/** As much of a reach as its words need: no outlines and no prose. */
const StoredReach = v.variant('kind', [
  v.object({ kind: v.literal('inside'), severity: Band, segment: lenient(Period), timeZone: lenient(v.string()) }),
  v.object({
    kind: v.literal('partly'),
    severity: Band,
    county: v.string(),
    timeZone: lenient(v.string()),
    segment: v.object({
      ...Period.entries,
      counties: lenient(v.array(v.string())),
      zones: lenient(readonlyArray(v.object({ code: v.string(), name: v.string() }))),
    }),
  }),
  v.object({
    kind: v.literal('shaking'),
    severity: Band,
    intensity: v.number(),
    basis: v.picklist(['shakemap', 'estimate']),
  }),
  v.object({
    kind: v.literal('wind'),
    severity: Band,
    windKmh: v.picklist([0, ...WIND_SPEEDS_KMH]),
    inCone: v.boolean(),
    dueMs: lenient(EpochMs),
    closestKm: v.number(),
    closestMs: EpochMs,
    advisoryMs: EpochMs,
    timeZone: v.string(),
  }),
]);

/** What a coast is told has a record of its own. */
export const storedReach = (reach: Reach) =>
  reach.kind === 'coast' ? undefined : v.parse(lenient(StoredReach), reach satisfies v.InferOutput<typeof StoredReach>);

/** Shaking and wind are an event's effect at one place, where the other kinds are its own area. */
export const isEffect = <Kind extends { kind: string }>(reach?: Kind): reach is Kind & { kind: 'shaking' | 'wind' } =>
  reach?.kind === 'shaking' || reach?.kind === 'wind';

/**
 * How an event concerns a place, least first: it is known to miss it, is forecast to reach it days ahead, lies within
 * its radius, or reaches it.
 */
export const CONCERNS = ['mention', 'ahead', 'near', 'reach'] as const;
export type Concern = (typeof CONCERNS)[number];

export const sounds = ({ concern, followUp }: { concern?: Concern; followUp?: boolean }) =>
  !followUp && concern !== 'mention' && concern !== 'ahead';

/** Format 1 kept only `ids`. */
const PlaceTold = v.object({
  /** Every place that counts as told by this. */
  ids: readonlyArray(v.string()),
  /** Its name and position then. */
  point: lenient(NamedPoint),
  /** To the event's nearest part. */
  km: lenient(v.number()),
  direction: lenient(v.string()),
  concern: lenient(v.picklist(CONCERNS)),
  reach: lenient(StoredReach),
  /** A cyclone's forecast was at hand, and left the place out. */
  outsideForecast: lenient(v.boolean()),
  /** A cyclone's wind, told quietly to a place that had its sound by the radius. */
  followUp: lenient(v.boolean()),
  /** For an alert in parts of the place's county: the codes of the zones that are no news any more. */
  zones: lenient(readonlyArray(v.string())),
  /** For a coast told to "Where I am": where on it the user has gone since, or that they have left it. */
  movedTo: lenient(NamedPoint),
  left: lenient(v.boolean()),
});
export type PlaceTold = v.InferOutput<typeof PlaceTold>;

export const placeTold = ({ ids, name, lat, lon }: Place, km: number) => ({
  ids,
  point: { name, lat, lon },
  km: Math.round(km * 100) / 100,
});

const CoastTold = v.object({
  news: v.picklist(['raised', 'lowered', 'below', 'ended', 'lapsed', 'unread', 'unknown', 'unnamed']),
  danger: lenient(Danger),
  /** The level that had been told until then. */
  before: lenient(Danger),
  /** A higher level that another tsunami kept the coast under. */
  stillInForce: lenient(Danger),
  /** The bulletin that it came from. */
  source: lenient(v.picklist(SOURCE_IDS)),
  threadId: lenient(v.string()),
  issuedMs: EpochMs,
  /** A newer bulletin that was listed and could not be read. */
  unread: lenient(v.object({ url: v.string(), issuedMs: EpochMs })),
});
export type CoastTold = v.InferOutput<typeof CoastTold>;

/** What is told about an event, and on what grounds. It is kept as facts, and worded whenever it is shown. */
export const Facts = v.object({
  places: readonlyArray(PlaceTold),
  /** The settings that let it through to those places. `override` means that its type had a threshold of its own. */
  rule: lenient(v.object({ threshold: Band, override: v.boolean(), radiusKm: v.number() })),
  /** Set in place of `rule` where a watched event's band rose at those places. */
  risen: lenient(v.boolean()),
  /** What those places were told about their coast. */
  coast: lenient(CoastTold),
  /** How a watched event changed, and which starring of it that was. `standing` is its new status, by format 1's key. */
  watched: lenient(v.object({ savedAt: v.string(), before: lenient(WatchStatus), standing: WatchStatus })),
});
export type Facts = v.InferOutput<typeof Facts>;

export const Notice = v.object({ ...Facts.entries, event: StoredSnapshot });
export type Notice = v.InferOutput<typeof Notice>;

/** What a summary says of all its notices, which can be more than are kept. */
export const Summary = v.object({
  count: v.number(),
  /** The first few kinds of event: a plural name, or the title of one that is alone. */
  kinds: v.array(v.object({ name: v.string(), count: v.number() })),
  places: v.array(v.string()),
  watchlist: v.boolean(),
  severity: Band,
});
export type Summary = v.InferOutput<typeof Summary>;

/** Beyond this there is time to read the bulletin, so a doubt need not wake anyone. */
const LOUD_DOUBT_KM = 1000;

function soundsForPlaces({ places, coast }: Facts): boolean {
  if (!coast) return places.some(sounds);
  // Under any level but the highest, a bulletin that cannot be read may be a rise.
  if (coast.news === 'unread') return coast.danger?.level !== 'warning';
  return coast.news === 'raised' || (coast.news === 'unknown' && places.some(({ km = 0 }) => km <= LOUD_DOUBT_KM));
}

export const changesIn = ({ watched }: Facts) =>
  watched?.before ? changesBetween(watched.before, watched.standing) : [];

export const isQuiet = (facts: Facts) => !soundsForPlaces(facts) && !changesIn(facts).some(({ worse }) => worse);

/** News for a place already gives the event's status, so a watched change leads only if it alone would sound. */
export const leadsWithChange = (facts: Facts) =>
  facts.places.length === 0 || (!soundsForPlaces(facts) && !isQuiet(facts));

export const isMention = (facts: Facts) => !leadsWithChange(facts) && !facts.places.some(sounds);

export const worstBand = (bands: readonly Severity[]) =>
  bands.reduce((worst, band) => (BANDS[band].from > BANDS[worst].from ? band : worst));

/** The band at the places that it concerns most, which is the event's own where it is only near. */
export function bandOf({ event, places }: Notice): Severity {
  const [first] = places;
  if (!first?.reach || first.concern === 'near') return event.severity;
  return worstBand(places.flatMap(({ concern, reach }) => (reach && concern === first.concern ? reach.severity : [])));
}
