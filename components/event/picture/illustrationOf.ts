import { illustrations } from '@assets/illustrations/images';
import { glyphKindOf, weatherKindOf } from '@lib/events/weatherKind';
import type { HazardEvent } from '@lib/model/event';

/** The bundled drawing of an event's hazard. Cyclones turn the other way south of the equator. */
export function illustrationOf(event: HazardEvent, variant: 'thumb' | 'hero'): number {
  if (weatherKindOf(event) !== 'cyclone') return illustrations[`${glyphKindOf(event)}_${variant}`];
  return illustrations[`cyclone_${event.lat < 0 ? 'south' : 'north'}_${variant}`];
}
