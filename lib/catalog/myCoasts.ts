import type { Place } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { rankOf } from '@lib/model/tsunamiLevels';
import { coastStatus } from '@lib/tsunami/coast/match';
import { dangerOf, type CoastStatus } from '@lib/tsunami/coast/status';
import type { Catalog } from './catalog';

export interface MyCoast {
  place: Place;
  event: HazardEvent;
  status: CoastStatus;
}

const concernOf = ({ status }: MyCoast) => (status.level === 'unknown' ? 0.5 : rankOf(dangerOf(status)));

/** What tsunamis mean for the user's places, most pressing first. */
export const coastsOf = (events: readonly HazardEvent[], places: readonly Place[]): MyCoast[] =>
  events
    .flatMap((event) =>
      places.flatMap((place) => (event.messages ? { place, event, status: coastStatus(event.messages, place) } : [])),
    )
    .sort((a, b) => concernOf(b) - concernOf(a));

export const openTsunamis = ({ groups }: Catalog) =>
  groups.tsunami?.ranked.filter(({ status }) => status === 'open') ?? [];

/** The places for which a level is, or may be, in force. On a quiet day this loads no coast data. */
export const alertedCoasts = (catalog: Catalog, places: readonly Place[]) =>
  coastsOf(openTsunamis(catalog), places).filter(({ status }) => status.level !== 'none');
