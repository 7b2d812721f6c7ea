import { memo } from 'react';
import { IconButton } from '@components/ui/IconButton';
import { useRefresh, useSyncStatus } from '@hooks/useSyncStatus';
import { colors } from '@theme/tokens';

/** For those who cannot pull a list: in a browser, or with a screen reader. It spins while more may arrive. */
export const RefreshButton = memo(function RefreshButton() {
  const { refresh, refreshing } = useRefresh();
  const { loading, offline } = useSyncStatus();
  const busy = refreshing || (loading && !offline);
  return <IconButton icon="refresh" label="Refresh" color={colors.muted} busy={busy} onPress={refresh} />;
});
