import type { AlertedCoast, Bulletin } from '@lib/tsunami/bulletin';
import { highest, rankOf } from '@lib/tsunami/levels';
import type { Reading } from './reading';

export type Coverage = Pick<Bulletin, 'kind' | 'coasts' | 'cancelled' | 'sites'>;

const zonesOf = ({ stretch }: AlertedCoast) => stretch?.zones ?? [];
const reachOf = ({ withinKm }: AlertedCoast) => withinKm ?? Infinity;

/** What is left of a coast once those that hold it at the same level or higher are taken away. */
function beyond(coast: AlertedCoast, held: readonly AlertedCoast[]): AlertedCoast[] {
  const peers = held.filter((other) => rankOf(other) >= rankOf(coast) && reachOf(other) >= reachOf(coast));
  if (coast.places?.length) {
    const named = new Set(peers.flatMap(({ places = [] }) => places));
    const places = coast.places.filter((place) => !named.has(place));
    return places.length > 0 ? [{ ...coast, places, partial: true }] : [];
  }
  const zones = new Set(peers.flatMap(zonesOf));
  const isHeld =
    zonesOf(coast).length > 0
      ? zonesOf(coast).every((zone) => zones.has(zone))
      : peers.some(({ stretch }) => stretch?.name === coast.stretch?.name);
  return isHeld ? [] : [{ ...coast, partial: true }];
}

/** Forms word the same coast differently, so without zones on both sides only their levels can be compared. */
function missedBy(held: readonly AlertedCoast[], coast: AlertedCoast): AlertedCoast[] {
  const canCompareZones = [coast, ...held].every((each) => zonesOf(each).length > 0);
  const hasLevel = held.some(({ level, band }) => level === coast.level && (!coast.band || band === coast.band));
  return !canCompareZones && hasLevel ? [] : beyond(coast, held);
}

/**
 * What is in force by the best form, with whatever another form adds. When the best is in doubt, or the forms disagree,
 * the coasts in force before stay at no less than their level.
 */
export function coverageOf(best: Reading, forms: readonly Reading[], before: readonly AlertedCoast[]): Coverage {
  const { kind = 'unread', coasts: read = [], cancelled = [], sites = [] } = best.content ?? {};
  const coasts = [...read];
  for (const { content } of forms) coasts.push(...(content?.coasts ?? []).flatMap((coast) => missedBy(coasts, coast)));
  if (!best.doubtful && coasts.length === read.length) return { kind, coasts, cancelled, sites };

  coasts.push(...before.flatMap((coast) => beyond(coast, coasts)));
  // The nearest site decides a place's level, so none stays that could speak for an added coast.
  const floor = rankOf(highest(coasts.slice(read.length)));
  const sure = sites.filter(({ coast }) => coast !== undefined && rankOf(coasts[coast]) >= floor);
  return { kind, coasts, cancelled: [], sites: sure };
}
