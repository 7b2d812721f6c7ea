import { useState } from 'react';
import { Confirm } from '@components/ui/Confirm';
import { LinkRow } from '@components/ui/Rows';
import { clearToasts, showToast } from '@components/ui/toast/showToast';
import { monitor } from '@platform/monitor';
import { resetScreens } from '@stores/screenState';
import { statusColors } from '@theme/severity';

export function EraseRow() {
  const [asking, setAsking] = useState(false);

  async function erase() {
    try {
      await monitor.eraseAll();
      resetScreens();
      clearToasts();
      showToast({ icon: 'delete', title: 'All data erased', detail: 'Alerts are now off.' });
    } catch {
      showToast({
        icon: 'error-outline',
        title: 'Not everything could be erased',
        detail: 'Try again, or remove the app to erase the rest.',
      });
    }
  }
  return (
    <>
      <LinkRow
        icon="delete-forever"
        iconColor={statusColors.bad}
        title="Erase all data"
        titleColor={statusColors.bad}
        trailingIcon={null}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          title="Erase all data?"
          message="Your watchlist, places, settings and alert history are removed from this device, and alerts stop. This cannot be undone."
          action="Erase everything"
          onConfirm={erase}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
