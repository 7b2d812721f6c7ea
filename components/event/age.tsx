import { Tappable, type TappableProps } from '@components/ui/Tappable';
import { eruptingSince, onsetLabel } from '@lib/events/describe';
import type { HazardEvent } from '@lib/model/event';
import { relativeTime } from '@lib/util/time';
import { useNow } from '@stores/clock';

/** The time that a row's age is counted from. A lasting eruption has no age, as its subtitle says when it began. */
export const agedFrom = (event: HazardEvent) => (eruptingSince(event) ? undefined : event.activeMs);

const NO_BREAK_SPACE = '\u00a0';

const timeAgo = (ms: number, now: number) => relativeTime(ms, now).replace(' ', NO_BREAK_SPACE);
const eventTime = (event: HazardEvent, now: number) => onsetLabel(event, now) ?? timeAgo(event.activeMs, now);

/** Goes inside a `Text`. It is a component of its own so that the minute tick redraws nothing else. */
export function TimeAgo({ ms }: { ms: number }) {
  return timeAgo(ms, useNow());
}

/** "2h ago", or "From 6:00 PM" while its onset lies ahead. */
export function EventTime({ event }: { event: HazardEvent }) {
  return eventTime(event, useNow());
}

/** Ends a line of text with " · 2h ago". */
export function AndAge({ event }: { event: HazardEvent }) {
  const now = useNow();
  return agedFrom(event) === undefined ? null : ` · ${eventTime(event, now)}`;
}

export interface TimedTappableProps extends TappableProps {
  ms: number | undefined;
  /** Its onset, while that lies ahead, is spoken in place of the age. */
  about?: HazardEvent;
}

/** Ends its spoken label with an age that stays current. The tick leaves its children undisturbed. */
export function TimedTappable({ ms, about, label, ...rest }: TimedTappableProps) {
  const now = useNow();
  return (
    <Tappable
      {...rest}
      label={ms === undefined ? label : `${label}, ${(about && onsetLabel(about, now)) ?? relativeTime(ms, now)}`}
    />
  );
}
