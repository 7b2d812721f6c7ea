import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TextButton } from '@components/ui/Button';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import type { DetailsState } from '@hooks/useEventDetails';
import { useTightFit } from '@hooks/useTightFit';
import { capitalised } from '@lib/util/text';
import { statusColors } from '@theme/severity';
import { colors, space } from '@theme/tokens';

const ICON_SIZE = 22;

/** Stands where a detail would be while it is loading, or says why it is not there. `what` is "forecast". */
export function DownloadRow({ what, download: { status, retry } }: { what: string; download: DetailsState }) {
  const { cramped } = useTightFit();
  if (status === 'loading') {
    return (
      <View accessible role="status" style={styles.row}>
        <ActivityIndicator color={colors.muted} aria-hidden style={styles.spinner} />
        <Text variant="meta" style={styles.words}>{`Loading the ${what}…`}</Text>
      </View>
    );
  }
  const offline = status === 'offline';
  const again = <TextButton title="Retry" label={`Retry the ${what}`} onPress={retry} style={!cramped && styles.end} />;
  return (
    <View style={styles.row}>
      {!cramped && (
        <Icon name={offline ? 'cloud-off' : 'error-outline'} size={ICON_SIZE} color={statusColors.caution} />
      )}
      <View style={styles.words}>
        <View accessible role="status">
          <Text variant="label">{`${capitalised(what)} unavailable`}</Text>
          <Text variant="caption">
            {offline ? 'You are offline. Connect to load it.' : 'It could not be downloaded.'}
          </Text>
        </View>
        {cramped && again}
      </View>
      {!cramped && again}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 52, paddingVertical: space.sm },
  spinner: { width: ICON_SIZE },
  words: { flex: 1 },
  end: { alignItems: 'flex-end' },
});
