import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRemedies } from '@components/alerts/useRemedies';
import { Notice } from '@components/ui/Notice';
import { showToast } from '@components/ui/toast/showToast';
import { useStorageTrouble } from '@stores/storageTrouble';
import { column, space } from '@theme/tokens';

/** Stays above the tab bar for as long as something of the user's is unsaved, unread, or lost and not yet acknowledged. */
export const StorageTrouble = memo(function StorageTrouble() {
  const trouble = useStorageTrouble();
  const remedies = useRemedies();
  // The tab bar may be under a page or the sheet at the moment that a save fails.
  useEffect(() => {
    if (trouble) showToast({ important: true, icon: 'sd-card-alert', title: 'Storage trouble', detail: trouble });
  }, [trouble]);
  if (!trouble) return null;
  return (
    <View style={styles.bar}>
      <Notice icon="sd-card-alert" text={trouble} onPress={remedies.storage} />
    </View>
  );
});

const styles = StyleSheet.create({ bar: { ...column, padding: space.sm } });
