import { useQueries } from '@tanstack/react-query';
import { MINUTE, SECOND } from '@lib/format/duration';
import { monitor } from '@platform/monitor';
import { wiring } from '@platform/wiring';
import { useSetting } from '@stores/settings';

/** One query per enabled source: at launch, on return to the app, on its rhythm, and when the day range changes. */
export function useSourceQueries(): void {
  const dayRange = useSetting('dayRange');
  const enabledSources = useSetting('enabledSources');
  useQueries({
    queries: wiring.adapters
      .filter(({ id }) => enabledSources.includes(id))
      .map(({ id }) => ({
        queryKey: ['source', id, dayRange],
        queryFn: () => monitor.refreshSource(id, 'automatic'),
        // Looking in at least each minute costs no request, and notices a clock that has jumped.
        refetchInterval: ({ state }: { state: { data?: number } }) => Math.min(state.data ?? MINUTE, MINUTE) + SECOND,
        notifyOnChangeProps: [],
        gcTime: 0,
      })),
  });
}
