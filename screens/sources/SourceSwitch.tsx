import { StyleSheet, View } from 'react-native';
import { TimeAgo } from '@components/event/age';
import { ReliabilityTag } from '@components/event/ReliabilityTag';
import { CoastSwitchRow } from '@components/tsunami/CoastSwitchRow';
import { Card } from '@components/ui/Card';
import { SwitchRow } from '@components/ui/Rows';
import { Text } from '@components/ui/Text';
import { isTsunamiCenter, SOURCES } from '@lib/model/sources';
import { withMember } from '@lib/settings/settings';
import type { SourceState } from '@lib/sync/poller';
import { counted } from '@lib/util/text';
import { changeSettings, useSetting } from '@stores/settings';
import { statusColors } from '@theme/severity';
import { space } from '@theme/tokens';

interface Props {
  state: SourceState;
  eventCount: number;
}

function Progress({ state: { enabled, paused, status, lastSuccessAt }, eventCount }: Props) {
  if (!enabled) return 'Off';
  if (paused) return 'Paused while its hazard types are hidden';
  if (!lastSuccessAt) return status === 'failed' ? 'Never updated' : 'Updating…';
  return (
    <>
      {counted(eventCount, 'event')} · updated <TimeAgo ms={Date.parse(lastSuccessAt)} />
    </>
  );
}

export function SourceSwitch({ state, eventCount }: Props) {
  const enabledSources = useSetting('enabledSources');
  const { name, gives } = SOURCES[state.source];
  const row = {
    title: name,
    detail: gives,
    value: enabledSources.includes(state.source),
    onChange: (on: boolean) => changeSettings({ enabledSources: withMember(enabledSources, state.source, on) }),
  };
  return (
    <Card style={styles.card}>
      {isTsunamiCenter(state.source) ? (
        <CoastSwitchRow {...row} consequence={`You will not be told when the ${name} warns your coast.`} />
      ) : (
        <SwitchRow {...row} />
      )}
      <View style={styles.status}>
        <ReliabilityTag reliability={state.reliability} />
        <Text variant="caption">
          <Progress state={state} eventCount={eventCount} />
        </Text>
      </View>
      {state.lastError ? (
        <Text variant="meta" color={statusColors.caution}>
          {state.lastError} Terrawake will keep trying.
        </Text>
      ) : null}
      {state.enabled && state.skipped > 0 && (
        <Text variant="caption">{counted(state.skipped, 'unreadable record')} skipped</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, marginTop: -space.sm },
});
