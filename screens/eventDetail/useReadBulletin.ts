import { useNavigation } from '@react-navigation/native';
import { coverSheet } from '@stores/openEvent';

/** Opens a bulletin in the reader. The sheet steps aside until the reader is closed. */
export function useReadBulletin() {
  const navigation = useNavigation();
  return (id: string) => {
    coverSheet(true);
    navigation.navigate('Reader', { id });
  };
}
