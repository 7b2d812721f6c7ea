import type { HazardEvent } from '@lib/events/model';
import { eruptingSince } from '@lib/events/when';

/** The time that a row's age is counted from. A lasting eruption has no age, as its subtitle says when it began. */
export const agedFrom = (event: HazardEvent) => (eruptingSince(event) ? undefined : event.activeMs);
