import { useNavigation } from '@react-navigation/native';
import { Notice } from '@components/ui/Notice';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { nameList } from '@lib/format/words';
import { SOURCES, type SourceId } from '@lib/sources/profiles';
import { failureLabel, offlineLabel } from '@lib/sync/summary';
import { useNow } from '@stores/clock';

function OfflineNotice({ lastSyncMs }: { lastSyncMs?: number }) {
  return <Notice icon="cloud-off" text={offlineLabel(lastSyncMs, useNow())} />;
}

/** Says that a list may be incomplete, so that a gap is never read as calm. `among` narrows it to the list's own sources. */
export function SyncNotice({ among }: { among?: readonly SourceId[] }) {
  const navigation = useNavigation();
  const { offline, lastSyncMs, failed } = useSyncStatus(among);
  if (offline) return <OfflineNotice lastSyncMs={lastSyncMs} />;
  const [only, ...others] = failed;
  if (!only) return null;
  const cause =
    others.length === 0
      ? failureLabel(only)
      : `${nameList(failed.map(({ source }) => SOURCES[source].shortName))} are not updating`;
  return (
    <Notice
      icon="sync-problem"
      text={`${cause}. This list may be incomplete.`}
      onPress={() => navigation.navigate('Sources')}
    />
  );
}
