import { isOffshore, nearestShore } from '@lib/geo/land';
import { COASTAL_KM, type Place, shoreAt, shoresOf } from './shores';

/** Whether either center writes for a shore within 50 km of the place. */
export function serviceAt(place: Place): 'served' | 'unserved' | 'inland' {
  if (shoresOf(place).length > 0) return 'served';
  const shore = nearestShore(place, COASTAL_KM);
  // A served shore that is not the place's own lies in another country, or far up a river.
  const isCoastal = shore ? !shoreAt(shore.point) : isOffshore(place);
  return isCoastal ? 'unserved' : 'inland';
}
