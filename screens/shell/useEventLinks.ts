import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { showToast } from '@components/ui/toast/showToast';
import { eventIdInLink, sourceOfId } from '@lib/events/identity';
import { SOURCE_IDS } from '@lib/model/sources';
import { monitor } from '@platform/monitor';
import { lookUpEvent, openEvent } from '@stores/openEvent';

async function follow(url: string | null) {
  const id = url && eventIdInLink(url);
  if (!id) return;
  // The link may be newer than anything that the device holds.
  if (!(await lookUpEvent([id])) && SOURCE_IDS.includes(sourceOfId(id)))
    await monitor.refreshSource(sourceOfId(id), 'manual');
  const event = await lookUpEvent([id]);
  if (event) openEvent(event);
  else
    showToast({
      icon: 'link-off',
      title: 'That event could not be found',
      detail: 'It may be older than your day range or of a hidden type, or its source may be off or failing.',
    });
}

export function useEventLinks(): void {
  useEffect(() => {
    void getInitialURL().then(follow);
    const subscription = addEventListener('url', ({ url }) => follow(url));
    return () => subscription.remove();
  }, []);
}
