import { StyleSheet, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { useSyncStatus } from '@hooks/useSyncStatus';
import type { Place } from '@lib/geo/place';
import { checkPlace, type Finding } from '@lib/sync/placeCheck';
import { useHazards } from '@stores/hazards';
import { useSetting } from '@stores/settings';
import { statusColors } from '@theme/severity';
import { colors, space } from '@theme/tokens';

// None is green, which would read as an all-clear.
const OUTCOME_COLORS: Record<Finding['outcome'], string> = {
  checked: colors.body,
  waiting: colors.muted,
  gap: statusColors.caution,
};

/** Stands in for the cards when nothing is known to reach the place: what was checked, when, and what was not. */
export function PlaceCheckCard({ place, ...facts }: { place: Place; now: number; lacksDetails: boolean }) {
  const sources = useHazards((hazards) => hazards.sources);
  const enabledTypes = useSetting('enabledTypes');
  const { offline } = useSyncStatus();
  const { headline, advice, findings } = checkPlace(place, { ...facts, sources, offline, enabledTypes });
  return (
    <Card testID="place-check">
      <View>
        <Text variant="heading" role="heading">
          {headline}
        </Text>
        <Text variant="meta">{advice}</Text>
      </View>
      <View style={styles.findings}>
        {findings.map((finding) => (
          <View key={finding.topic} accessible style={styles.finding}>
            <Text variant="control" style={styles.words}>
              {finding.topic} <Text variant="caption">{finding.sources}</Text>
            </Text>
            <Text variant="meta" color={OUTCOME_COLORS[finding.outcome]} style={styles.words}>
              {finding.words}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption">Fires, floods and volcanoes close by are listed below.</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  findings: { gap: 6, paddingTop: 10, borderTopWidth: 1, borderColor: colors.border },
  finding: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  words: { flexShrink: 1 },
});
