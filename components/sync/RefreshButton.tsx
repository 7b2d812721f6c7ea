import { IconButton } from '@components/ui/IconButton';
import { useRefresh } from '@hooks/useRefresh';
import { colors } from '@theme/tokens';

/** For those who cannot pull a list: in a browser, or with a screen reader. */
export function RefreshButton() {
  const { refresh, refreshing } = useRefresh();
  return <IconButton icon="refresh" label="Refresh" color={colors.muted} busy={refreshing} onPress={refresh} />;
}
