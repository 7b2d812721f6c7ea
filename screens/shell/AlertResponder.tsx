import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { followEvent } from '@components/event/followEvent';
import { showToast } from '@components/ui/toast/showToast';
import { glyphKindOf } from '@lib/events/weatherKind';
import type { HazardEvent } from '@lib/model/event';
import { presentAlertsWith } from '@platform/alerts/inApp';
import { onAlertResponse } from '@platform/alerts/responses';
import { monitor } from '@platform/monitor';
import { closeEvent, lookUpEvent, openEvent } from '@stores/openEvent';
import { hazardGlyphs } from '@theme/glyphs';
import { bandLook } from '@theme/severity';

/** Stars the event, and says so if that alone would bring no updates. */
function followUpdates(event: HazardEvent) {
  followEvent(event);
  if (monitor.settings.get().watchlistAlerts) return;
  showToast({
    icon: 'notifications-off',
    title: 'Watchlist updates are off',
    detail: 'You will not hear when this event changes.',
    action: { title: 'Turn on', run: () => void monitor.changeSettings({ watchlistAlerts: true }) },
  });
}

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
      if (follow) followUpdates(event);
      openEvent(event);
    }

    const stopPresenting = presentAlertsWith(({ title, body, severity, event, eventIds }) =>
      showToast({
        important: true,
        icon: event ? hazardGlyphs[glyphKindOf(event)] : 'notifications-active',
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
