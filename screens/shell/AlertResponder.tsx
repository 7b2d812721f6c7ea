import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { followEvent } from '@components/event/followEvent';
import { showToast } from '@components/ui/toast/showToast';
import { presentAlertsWith } from '@platform/alerts/inApp';
import { onAlertResponse } from '@platform/alerts/responses';
import { closeEvent, lookUpEvent, openEvent } from '@stores/openEvent';
import { hazardGlyphs } from '@theme/glyphs';
import { bandLook } from '@theme/severity';

/** Shows alerts as toasts, and opens the event behind a tapped toast or notification. */
export function AlertResponder() {
  const navigation = useNavigation();

  useEffect(() => {
    async function respond({ ids, follow }: { ids: readonly string[]; follow?: boolean }) {
      const event = await lookUpEvent(ids);
      if (!event) {
        closeEvent();
        return navigation.navigate('AlertHistory');
      }
      if (follow) followEvent(event);
      openEvent(event);
    }

    const stopPresenting = presentAlertsWith(({ title, body, severity, event, eventIds }) =>
      showToast({
        important: true,
        icon: event ? hazardGlyphs[event.type] : 'notifications-active',
        color: bandLook[severity].text,
        title,
        detail: body,
        action: eventIds.length > 0 ? { title: 'View', run: () => respond({ ids: event?.ids ?? [] }) } : undefined,
      }),
    );
    const stopResponding = onAlertResponse(respond);
    return () => {
      stopPresenting();
      stopResponding();
    };
  }, [navigation]);

  return null;
}
