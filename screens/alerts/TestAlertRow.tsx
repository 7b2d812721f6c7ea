import { LinkRow } from '@components/ui/Rows';
import { showToast } from '@components/ui/toast/showToast';
import { sendTestAlert } from '@stores/alerts';

async function send() {
  if (await sendTestAlert()) return;
  showToast({
    icon: 'notifications-off',
    title: 'The test alert could not be sent',
    detail: 'Allow notifications for Terrawake in system settings.',
  });
}

export const TestAlertRow = () => <LinkRow icon="send" title="Send a test alert" trailingIcon={null} onPress={send} />;
