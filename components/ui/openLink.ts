import { openAppSettings, openWebPage } from '@platform/links';
import { showToast } from './toast/showToast';

export async function openLink(url: string): Promise<void> {
  if (!(await openWebPage(url)))
    showToast({
      icon: 'link-off',
      title: 'That page could not be opened',
      detail: 'Check that a web browser is installed.',
    });
}

export async function openSystemSettings(): Promise<void> {
  if (!(await openAppSettings()))
    showToast({
      icon: 'settings',
      title: 'Settings could not be opened from here',
      detail: 'Change the permission in your browser’s or device’s settings.',
    });
}
