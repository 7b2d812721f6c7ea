import { HERE, type Place } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { dangerOf, weightOf, type CoastStatus } from '@lib/tsunami/coast/status';
import type { Catalog } from './catalog';
import { coastAt } from './reach';

export interface MyCoast {
  place: Place;
  event: HazardEvent;
  status: CoastStatus;
}

const isCalm = ({ status }: MyCoast) => Number(status.level === 'none');

/**
 * What tsunamis mean for the user's places. Alerted coasts lead: where the user stands, then the others by how soon the
 * wave comes. A place under several tsunamis has its highest level first.
 */
export function coastsOf(events: readonly HazardEvent[], places: readonly Place[]): MyCoast[] {
  const worstFirst = events
    .flatMap((event) =>
      places.flatMap((place) => {
        const status = coastAt(event, place);
        return status ? { place, event, status } : [];
      }),
    )
    .sort((a, b) => weightOf(b.status) - weightOf(a.status));

  function dueMs({ place }: MyCoast): number {
    if (place.id === HERE) return 0;
    const { status } = worstFirst.find((coast) => coast.place === place)!;
    return (dangerOf(status) && status.nearestSite?.arrivalMs) ?? Number.MAX_SAFE_INTEGER;
  }
  return [...worstFirst].sort((a, b) => isCalm(a) - isCalm(b) || dueMs(a) - dueMs(b));
}

/** The newest bulletin for the user's coast, else the event's own page. A snapshot has no bulletins to choose from. */
export function bulletinUrlFor(event: HazardEvent, places: readonly Place[]): string {
  const own = coastsOf([event], places).find(({ status }) => status.level !== 'none' || status.why !== 'unnamed');
  const { newerUnread, relay, bulletin } = own?.status ?? {};
  return (newerUnread?.bulletin ?? relay ?? bulletin)?.url ?? event.sourceUrl;
}

export const openTsunamis = ({ groups }: Catalog) =>
  groups.tsunami?.ranked.filter(({ status }) => status === 'open') ?? [];

/** The places for which a level is, or may be, in force. On a quiet day this loads no coast data. */
export const alertedCoasts = (catalog: Catalog, places: readonly Place[]) =>
  coastsOf(openTsunamis(catalog), places).filter(({ status }) => status.level !== 'none');
