import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { NO_SUBSTITUTE } from '@lib/model/tsunamiWording';
import { space } from '@theme/tokens';

export function TsunamiCaveat() {
  return (
    <View style={styles.row}>
      <Icon name="info" size={16} />
      <Text variant="caption" style={styles.words}>
        {NO_SUBSTITUTE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.sm }, words: { flex: 1 } });
