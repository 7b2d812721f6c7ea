import { distanceKm, KM_PER_DEGREE } from '@lib/geo/distance';
import type { HazardEvent } from '@lib/model/event';
import { isHotspot } from '@lib/model/sources';
import { forEachSliced } from '@lib/util/async';
import { compareText, foldText } from '@lib/util/text';
import { DAY, HOUR, SECOND } from '@lib/util/time';
import { shareAnId } from './identity';

type Reports = readonly HazardEvent[];

/** Two sources' reports that may be one event. */
export interface Pair {
  a: HazardEvent;
  b: HazardEvent;
  /** Lower is surer. */
  doubt: number;
  km: number;
  gapMs: number;
}

const DOUBT = { citation: 0, sureSign: 1, nearness: 2 };
export const SAME_QUAKE = { km: 100, ms: 15 * SECOND, magnitudes: Infinity, doubt: DOUBT.sureSign };
/** Agencies do not differ by a whole magnitude, so such a pair is a quake and its aftershock. */
const NEAR = { km: 25, ms: 6 * HOUR, magnitudes: 1, doubt: DOUBT.nearness };
/** Sources put a summit a few kilometres apart, and Bezymianny is under 10 from Klyuchevskoy. */
const SAME_VOLCANO_KM = 8;

/** Storms cross the agreed borders of basins, so "the same basin" is a distance. */
const BASIN_KM = 4000;
/** Agencies start and stop tracking an event at different times. */
const TRACKING_SLACK_MS = 2 * DAY;

const pairOf = (a: HazardEvent, b: HazardEvent, doubt: number): Pair => ({
  a,
  b,
  doubt,
  km: distanceKm(a, b),
  gapMs: Math.abs(a.startedMs - b.startedMs),
});

const activeUntil = ({ ongoing, activeMs }: HazardEvent) => (ongoing ? Infinity : activeMs + TRACKING_SLACK_MS);

const activeTogether = (a: HazardEvent, b: HazardEvent) =>
  a.startedMs <= activeUntil(b) && b.startedMs <= activeUntil(a);

const sameStorm = (a: HazardEvent, b: HazardEvent) => distanceKm(a, b) <= BASIN_KM && activeTogether(a, b);

const sameVolcano = (a: HazardEvent, b: HazardEvent) =>
  a.placement === 'point' && b.placement === 'point' && distanceKm(a, b) <= SAME_VOLCANO_KM && activeTogether(a, b);

const magnitudeGap = (a: HazardEvent, b: HazardEvent) =>
  a.magnitude === undefined || b.magnitude === undefined ? 0 : Number(Math.abs(a.magnitude - b.magnitude).toFixed(2));

const sameCountry = (a: HazardEvent, b: HazardEvent) =>
  shareAnId(a.footprint?.countries ?? [], b.footprint?.countries ?? []) ||
  (a.country !== undefined && a.country === b.country);

function indexBy<Key>(reports: Reports, keysOf: (report: HazardEvent) => readonly Key[] | undefined) {
  const index = new Map<Key, HazardEvent[]>();
  for (const report of reports) {
    for (const key of keysOf(report) ?? []) {
      if (index.get(key)?.push(report) === undefined) index.set(key, [report]);
    }
  }
  return index;
}

type Keys = (report: HazardEvent) => readonly string[] | undefined;
const cited: Keys = (report) => report.cites;
const ids: Keys = (report) => report.ids;
const glide: Keys = (report) => (report.glide ? [report.glide] : undefined);
const stormName: Keys = (report) => (report.stormName ? [foldText(report.stormName).replaceAll(' ', '')] : undefined);

const KEY_MATCHES = [
  { ofFew: cited, ofMany: ids, doubt: DOUBT.citation, confirm: () => true },
  { ofFew: ids, ofMany: cited, doubt: DOUBT.citation, confirm: () => true },
  { ofFew: glide, ofMany: glide, doubt: DOUBT.sureSign, confirm: sameCountry },
  { ofFew: stormName, ofMany: stormName, doubt: DOUBT.sureSign, confirm: sameStorm },
];

async function addKeyedPairs(few: Reports, many: Reports, pairs: Pair[]) {
  // Nothing cites or names a hotspot, and there are tens of thousands.
  if (isHotspot(many[0]!)) return;
  for (const { ofFew, ofMany, doubt, confirm } of KEY_MATCHES) {
    const index = indexBy(few, ofFew);
    if (index.size === 0) continue;
    await forEachSliced(many, (b) =>
      ofMany(b)?.forEach((key) => index.get(key)?.forEach((a) => confirm(a, b) && pairs.push(pairOf(a, b, doubt)))),
    );
  }
}

const AROUND = [-1, 0, 1].flatMap((step) => [-1, 0, 1].map((band) => step * 1000 + band));

async function addClosePairs(few: Reports, many: Reports, limit: typeof NEAR, pairs: Pair[]) {
  // Slots are by time and latitude alone, so the poles and the 180th meridian are no special case.
  const bandsPerDegree = KM_PER_DEGREE / limit.km;
  const placed = few.filter(({ placement }) => placement === 'point');
  const earliest = placed.reduce((least, { startedMs }) => Math.min(least, startedMs), Infinity) - limit.ms;
  const latest = placed.reduce((most, { startedMs }) => Math.max(most, startedMs), -Infinity) + limit.ms;
  const slotOf = ({ startedMs, lat }: HazardEvent) =>
    (((startedMs - earliest) / limit.ms) | 0) * 1000 + (((lat + 90) * bandsPerDegree) | 0);
  const index = indexBy(placed, (report) => AROUND.map((step) => slotOf(report) + step));

  await forEachSliced(many, (b) => {
    if (b.startedMs < earliest || b.startedMs > latest) return;
    const candidates = index.get(slotOf(b));
    if (!candidates || b.placement !== 'point') return;
    for (const a of candidates) {
      const isClose = Math.abs(a.startedMs - b.startedMs) <= limit.ms && distanceKm(a, b) <= limit.km;
      if (isClose && magnitudeGap(a, b) <= limit.magnitudes) pairs.push(pairOf(a, b, limit.doubt));
    }
  });
}

/** A long eruption can have had several alerts, and the one still open goes first. */
const addVolcanoPairs = (few: Reports, many: Reports, pairs: Pair[]) =>
  forEachSliced(many, (b) => {
    for (const a of few) {
      if (sameVolcano(a, b)) pairs.push(pairOf(a, b, a.status === b.status ? DOUBT.sureSign : DOUBT.nearness));
    }
  });

const pairName = ({ a, b }: Pair) => (a.id < b.id ? a.id + b.id : b.id + a.id);

const closestFirst = (x: Pair, y: Pair) =>
  x.doubt - y.doubt ||
  (x.a.type === 'earthquake' ? x.gapMs - y.gapMs || x.km - y.km : x.km - y.km || x.gapMs - y.gapMs) ||
  compareText(pairName(x), pairName(y));

async function pairsAcross(
  lists: readonly Reports[],
  add: (few: Reports, many: Reports, pairs: Pair[]) => Promise<void>,
) {
  const pairs: Pair[] = [];
  const bySize = [...lists].sort((a, b) => a.length - b.length);
  for (const [index, few] of bySize.entries()) {
    for (const many of bySize.slice(index + 1)) await add(few, many, pairs);
  }
  return pairs.sort(closestFirst);
}

/** Pairs that are surely one event, surest first. Each list is one source's reports of one type. */
export const surePairs = (lists: readonly Reports[]) =>
  pairsAcross(lists, async (few, many, pairs) => {
    await addKeyedPairs(few, many, pairs);
    if (few[0]!.type === 'earthquake') await addClosePairs(few, many, SAME_QUAKE, pairs);
    if (few[0]!.type === 'volcano') await addVolcanoPairs(few, many, pairs);
  });

/** Pairs within 25 km and 6 h, closest first. Leaving out reports already matched keeps a swarm from pairing all with all. */
export const nearPairs = (lists: readonly Reports[], isMatched: (report: HazardEvent, other: HazardEvent) => boolean) =>
  pairsAcross(lists, async (few, many, pairs) => {
    const unmatched = few.filter((report) => !isMatched(report, many[0]!));
    if (unmatched.length > 0) await addClosePairs(unmatched, many, NEAR, pairs);
  });
