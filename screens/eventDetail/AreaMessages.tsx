import { Divider } from '@rneui/themed';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Prose } from '@components/news/Prose';
import { ShowMore } from '@components/ui/ShowMore';
import { Text } from '@components/ui/Text';
import { periodWords } from '@lib/catalog/reachWords';
import type { Segment } from '@lib/model/event';
import { BANDS } from '@lib/model/severity';
import { commaJoined, dotted, nameList } from '@lib/util/text';
import { space } from '@theme/tokens';
import { ExpandRow } from './ExpandRow';

interface Timing {
  now: number;
  /** Whether the alert as a whole is in force. An area's own message can run out sooner. */
  inForce: boolean;
}

const stillApplies = ({ endsMs = Infinity }: Segment, { now, inForce }: Timing) => inForce && endsMs > now;

export function Section({ title, text }: { title: string; text: string | undefined }) {
  if (!text) return null;
  return (
    <View style={styles.section}>
      <Text variant="overline" role="heading">
        {title}
      </Text>
      <Prose text={text} />
    </View>
  );
}

/** One area's own words, and the area that they are for. */
export function AreaMessage({ segment, ...timing }: Timing & { segment: Segment }) {
  const { instruction, description, areaNames = [] } = segment;
  return (
    <View style={styles.message}>
      {stillApplies(segment, timing) && <Section title="Official instructions" text={instruction} />}
      <Section title="Details" text={description} />
      {areaNames.length > 0 && <Text variant="meta">{`Issued for ${areaNames.join('; ')}.`}</Text>}
    </View>
  );
}

function AreaRow({ segment, startsOpen, ...timing }: Timing & { segment: Segment; startsOpen: boolean }) {
  const [open, setOpen] = useState(startsOpen);
  const area = nameList(segment.areaNames ?? []) || 'Area on the map';
  const state = stillApplies(segment, timing)
    ? dotted(segment.severity && BANDS[segment.severity].label, periodWords(segment, timing.now))
    : 'No longer in force';
  return (
    <View style={open && styles.openRow}>
      <ExpandRow label={commaJoined(area, state)} open={open} onChange={setOpen}>
        <Text variant="label">{area}</Text>
        {state ? <Text variant="meta">{state}</Text> : null}
      </ExpandRow>
      {open && <AreaMessage segment={segment} {...timing} />}
    </View>
  );
}

/** A row for each area, which opens to its message. */
export function AreaMessages({ segments, ...row }: Timing & { segments: readonly Segment[]; startsOpen: boolean }) {
  return (
    <ShowMore items={segments}>
      {(segment, isLast) => (
        <Fragment key={segments.indexOf(segment)}>
          <AreaRow segment={segment} {...row} />
          {!isLast && <Divider />}
        </Fragment>
      )}
    </ShowMore>
  );
}

const styles = StyleSheet.create({
  message: { gap: space.lg },
  section: { gap: space.xs },
  openRow: { gap: space.xs, paddingBottom: space.sm },
});
