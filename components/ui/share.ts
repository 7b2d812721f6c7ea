import { shareText } from '@platform/share';
import { showToast } from './toast/showToast';

/** Offers the system's share sheet, and says what happened where there is none. */
export async function share(message: string): Promise<void> {
  const outcome = await shareText(message);
  if (outcome === 'copied') showToast({ icon: 'content-copy', title: 'Copied, ready to paste' });
  if (outcome === 'failed')
    showToast({
      icon: 'error-outline',
      title: 'Sharing did not work',
      detail: 'Open the source page and share that instead.',
    });
}
