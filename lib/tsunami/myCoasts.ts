import type { Catalog } from '@lib/events/catalog';
import type { HazardEvent } from '@lib/events/model';
import type { Place } from '@lib/places/place';
import { coastStatus } from './coast/match';
import { dangerOf, type CoastStatus } from './coastStatus';
import { rankOf } from './levels';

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
      places.flatMap((place) => (event.dossier ? { place, event, status: coastStatus(event.dossier, place) } : [])),
    )
    .sort((a, b) => concernOf(b) - concernOf(a));

export const openTsunamis = ({ shelves }: Catalog) =>
  shelves.tsunami?.ranked.filter(({ status }) => status === 'open') ?? [];

/** The places for which a level is, or may be, in force. On a quiet day this loads no coast data. */
export const alertedCoasts = (catalog: Catalog, places: readonly Place[]) =>
  coastsOf(openTsunamis(catalog), places).filter(({ status }) => status.level !== 'none');
