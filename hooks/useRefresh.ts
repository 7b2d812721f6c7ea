import { useMutation } from '@tanstack/react-query';
import { monitor } from '@platform/monitor';

/** A refresh by hand, which asks every enabled source. */
export function useRefresh() {
  const { mutate, isPending } = useMutation({ mutationFn: monitor.refreshAll });
  return { refresh: () => mutate(), refreshing: isPending };
}
