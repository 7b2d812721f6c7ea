import { HERE, isAtPlace, placesOf, type Place } from '@lib/geo/place';
import type { Settings } from '@lib/settings/settings';
import { serviceAt } from '@lib/tsunami/coast/shores';

const isUnserved = (place: Place) => serviceAt(place) === 'unserved';

/** The places that no tsunami alert can come for, among those that a change of settings leads the user to rely on. */
export function newlyUnserved(before: Settings, after: Settings): Place[] {
  const known = after.alertsOn && !before.alertsOn ? [] : placesOf(before);
  // Someone who travels along such a coast is not told again in each town.
  const hasMovedAlong = (from: Place, to: Place) =>
    from.id === HERE &&
    to.id === HERE &&
    !after.manualLocation &&
    from.countryCode === to.countryCode &&
    isUnserved(from);
  return placesOf(after).filter(
    (place) => !known.some((old) => isAtPlace(old, place) || hasMovedAlong(old, place)) && isUnserved(place),
  );
}
