import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, space } from '@theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  /** The button that goes ahead. */
  action: string;
  onConfirm: () => void;
  /** Called after either button. */
  onClose: () => void;
}

/** Asks before something that could cost the user an alert or their data. */
export function Confirm({ title, message, action, onConfirm, onClose }: Props) {
  function confirm() {
    onConfirm();
    onClose();
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centred}>
        <Card style={styles.card}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text style={styles.message}>{message}</Text>
          <Button title={action} kind="danger" onPress={confirm} />
          <Button title="Cancel" kind="quiet" onPress={onClose} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  card: { width: '100%', maxWidth: 400, paddingHorizontal: 20, paddingVertical: 20 },
  message: { marginBottom: space.sm },
});
