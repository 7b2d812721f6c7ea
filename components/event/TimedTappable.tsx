import { Tappable, type TappableProps } from '@components/ui/Tappable';
import { relativeTime } from '@lib/format/time';
import { useNow } from '@stores/clock';

export interface TimedTappableProps extends TappableProps {
  ms: number | undefined;
}

/** Ends its spoken label with an age that stays current. The tick leaves its children undisturbed. */
export function TimedTappable({ ms, label, ...rest }: TimedTappableProps) {
  const now = useNow();
  return <Tappable {...rest} label={ms === undefined ? label : `${label}, ${relativeTime(ms, now)}`} />;
}
