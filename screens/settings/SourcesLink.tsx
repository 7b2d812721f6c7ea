import { useNavigation } from '@react-navigation/native';
import { LinkRow } from '@components/ui/Rows';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { dotted } from '@lib/format/words';
import { useSituation } from '@stores/situation';
import { statusColors } from '@theme/severity';

export function SourcesLink() {
  const navigation = useNavigation();
  const { enabledCount, failed } = useSyncStatus();
  const total = useSituation(({ sources }) => sources.length);
  return (
    <LinkRow
      icon="satellite-alt"
      title="Sources"
      detail={dotted(`${enabledCount} of ${total} on`, failed.length > 0 && `${failed.length} not updating`)}
      detailColor={failed.length > 0 ? statusColors.caution : undefined}
      onPress={() => navigation.navigate('Sources')}
    />
  );
}
