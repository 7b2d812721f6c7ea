import { openSettings } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { isWebLink } from '@lib/util/fields';
import { colors } from '@theme/tokens';

/** Resolves to whether the page opened. */
export async function openWebPage(url: string): Promise<boolean> {
  if (!isWebLink(url)) return false;
  return openBrowserAsync(url, { toolbarColor: colors.page, controlsColor: colors.accentText }).then(
    () => true,
    () => false,
  );
}

/** Resolves to whether they opened, which in a browser they cannot. */
export const openAppSettings = () =>
  openSettings().then(
    () => true,
    () => false,
  );
