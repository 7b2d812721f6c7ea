import { openWebPage } from '@platform/links';
import { showToast } from './toast/showToast';

export async function openLink(url: string): Promise<void> {
  if (!(await openWebPage(url)))
    showToast({
      icon: 'link-off',
      title: 'That page could not be opened',
      detail: 'Check that a web browser is installed.',
    });
}
