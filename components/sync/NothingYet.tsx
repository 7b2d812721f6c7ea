import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { SkeletonRows } from '@components/ui/SkeletonRows';
import { useRefresh, useSyncStatus } from '@hooks/useSyncStatus';
import { SOURCE_IDS, type SourceId } from '@lib/model/sources';
import { HOUR } from '@lib/util/time';
import { useNow } from '@stores/clock';
import { useHazards } from '@stores/hazards';

interface Props {
  /** What the list holds: "events". */
  subject: string;
  sources?: readonly SourceId[];
  /** What to show when the sources have answered and there really is nothing. */
  children: ReactNode;
}

/** True when some source has neither failed nor answered lately, so that its silence says nothing. */
function useIsAnyUnheard(among: readonly SourceId[] = SOURCE_IDS) {
  const lately = useNow() - HOUR;
  return useHazards(({ sources }) =>
    sources.some(
      ({ source, enabled, paused, status, lastError, lastSuccessAt }) =>
        enabled &&
        !paused &&
        status !== 'ok' &&
        among.includes(source) &&
        !lastError &&
        (!lastSuccessAt || Date.parse(lastSuccessAt) < lately),
    ),
  );
}

/** Tells an empty list apart from one that is loading, switched off or could not be loaded. */
export function NothingYet({ subject, sources, children }: Props) {
  const navigation = useNavigation();
  const { refresh } = useRefresh();
  const { loading, offline, lastSyncMs, enabledCount, askedCount } = useSyncStatus(sources);
  const waiting = useIsAnyUnheard(sources) && !offline;

  if (enabledCount === 0) {
    return (
      <EmptyState
        icon="toggle-off"
        title="The sources are switched off"
        advice={`Switch a source on to see ${subject}.`}
      >
        <Button title="Choose sources" onPress={() => navigation.navigate('Sources')} />
      </EmptyState>
    );
  }
  if (askedCount === 0 || (lastSyncMs !== undefined && !waiting)) return children;
  if (loading) return <SkeletonRows label={`Loading ${subject}`} pictures={subject === 'events'} />;
  return (
    <EmptyState
      icon="cloud-off"
      title={`Could not load ${subject}`}
      advice={
        offline ? 'Connect to the internet, then try again.' : 'The sources are not answering. Try again in a moment.'
      }
    >
      <Button title="Try again" onPress={refresh} />
    </EmptyState>
  );
}
