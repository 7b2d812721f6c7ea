import { useMemo } from 'react';
import { RefreshButton } from '@components/sync/RefreshButton';
import { StackPage } from '@components/ui/StackPage';
import { countBySource } from '@lib/events/identity';
import { useHazards } from '@stores/hazards';
import { SourceSwitch } from './sources/SourceSwitch';

export function SourcesScreen() {
  const sources = useHazards((hazards) => hazards.sources);
  const events = useHazards((hazards) => hazards.events);
  const counts = useMemo(() => countBySource(events), [events]);
  return (
    <StackPage title="Sources" action={<RefreshButton />}>
      {sources.map((state) => (
        <SourceSwitch key={state.source} state={state} eventCount={counts[state.source] ?? 0} />
      ))}
    </StackPage>
  );
}
