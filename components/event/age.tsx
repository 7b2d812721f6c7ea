import { Tappable, type TappableProps } from '@components/ui/Tappable';
import { eruptingSince } from '@lib/events/describe';
import type { HazardEvent } from '@lib/model/event';
import { relativeTime } from '@lib/util/time';
import { useNow } from '@stores/clock';

/** The time that a row's age is counted from. A lasting eruption has no age, as its subtitle says when it began. */
export const agedFrom = (event: HazardEvent) => (eruptingSince(event) ? undefined : event.activeMs);

const NO_BREAK_SPACE = '\u00a0';

/** Goes inside a `Text`. It is a component of its own so that the minute tick redraws nothing else. */
export function TimeAgo({ ms }: { ms: number }) {
  return relativeTime(ms, useNow()).replace(' ', NO_BREAK_SPACE);
}

/** Ends a line of text with " · 2h ago". */
export function AndAge({ event }: { event: HazardEvent }) {
  const ms = agedFrom(event);
  if (ms === undefined) return null;
  return (
    <>
      {' · '}
      <TimeAgo ms={ms} />
    </>
  );
}

export interface TimedTappableProps extends TappableProps {
  ms: number | undefined;
}

/** Ends its spoken label with an age that stays current. The tick leaves its children undisturbed. */
export function TimedTappable({ ms, label, ...rest }: TimedTappableProps) {
  const now = useNow();
  return <Tappable {...rest} label={ms === undefined ? label : `${label}, ${relativeTime(ms, now)}`} />;
}
