import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { countryNames } from '@lib/events/describe';
import type { HazardEvent } from '@lib/model/event';
import { nameList } from '@lib/util/text';
import { space } from '@theme/tokens';
import { ExpandRow } from './ExpandRow';

const MOST_IN_A_TITLE = 3;

/** Spells out a title's "and 24 more". */
export function CountriesCard({ event }: { event: HazardEvent }) {
  const [open, setOpen] = useState(false);
  const names = countryNames(event.footprint?.countries);
  if (names.length <= MOST_IN_A_TITLE) return null;
  const title = `${names.length} countries affected`;
  return (
    <Card style={styles.card}>
      <ExpandRow label={title} icon="public" open={open} onChange={setOpen}>
        <Text variant="label">{title}</Text>
      </ExpandRow>
      {open && (
        <Text selectable style={styles.names}>
          {nameList(names, Infinity)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: space.xs }, names: { marginBottom: space.md } });
