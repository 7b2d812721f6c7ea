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
    return places.length > 0 ? [{ ...coast, places }] : [];
  }
  const zones = new Set(peers.flatMap(zonesOf));
  const isHeld =
    zonesOf(coast).length > 0
      ? zonesOf(coast).every((zone) => zones.has(zone))
      : peers.some(({ stretch }) => stretch?.name === coast.stretch?.name);
  return isHeld ? [] : [coast];
}

/** Forms word the same coast differently, so without zones on both sides only their levels can be compared. */
function missedBy(held: readonly AlertedCoast[], coast: AlertedCoast, isWholeList: boolean): AlertedCoast[] {
  if (coast.places?.length && !isWholeList) return beyond(coast, held);
  const canCompareZones = [coast, ...held].every((each) => zonesOf(each).length > 0);
  const hasLevel = held.some(({ level, band }) => level === coast.level && (!coast.band || band === coast.band));
  return !canCompareZones && hasLevel ? [] : beyond(coast, held);
}

/** Added places join the list that has their forecast. The coasts that were read keep their positions. */
function joined(read: readonly AlertedCoast[], added: readonly AlertedCoast[]): AlertedCoast[] {
  const coasts = read.map((coast) => ({ ...coast, partial: true }));
  for (const coast of added) {
    const list = coasts.find(
      ({ places, band, withinKm }) => places && band === coast.band && withinKm === coast.withinKm,
    );
    if (list?.places && coast.places) list.places = [...list.places, ...coast.places].sort();
    else coasts.push({ ...coast, partial: true });
  }
  return coasts;
}

/**
 * What is in force by the best form, with whatever another form adds. When the best is in doubt, or the forms disagree,
 * the coasts in force before stay at no less than their level.
 */
export function coverageOf(best: Reading, forms: readonly Reading[], before: readonly AlertedCoast[]): Coverage {
  const { kind = 'unread', coasts: read = [], cancelled = [], sites = [] } = best.content ?? {};
  if (kind !== 'alert') return { kind, coasts: [], cancelled, sites };

  const coasts = [...read];
  const isWholeList = !best.doubtful && best.content?.text !== undefined;
  for (const { content } of forms)
    coasts.push(...(content?.coasts ?? []).flatMap((coast) => missedBy(coasts, coast, isWholeList)));
  if (!best.doubtful && coasts.length === read.length) {
    // CAP has no sites. With a single coast, another form's can only be on it.
    const table = forms.find(({ content }) => content?.coasts?.length === 1 && content.sites?.length)?.content?.sites;
    return { kind, coasts, cancelled, sites: sites.length === 0 && coasts.length === 1 ? (table ?? []) : sites };
  }

  coasts.push(...before.flatMap((coast) => beyond(coast, coasts)));
  // The nearest site decides a place's level, so none stays that could speak for an added coast.
  const floor = rankOf(highest(coasts.slice(read.length)));
  const sure = sites.filter(({ coast }) => coast !== undefined && rankOf(coasts[coast]) >= floor);
  return { kind, coasts: joined(read, coasts.slice(read.length)), cancelled: [], sites: sure };
}
