import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type LaunchOptions } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const DESKTOP_INSTALLS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];
const QUIET_NETWORK = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

/** How to launch the Chromium that CHROMIUM_PATH names, or else the first one found on this computer. */
export function chromiumLaunchOptions(): LaunchOptions {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = PATH.split(path.delimiter).flatMap((folder) => COMMANDS.map((name) => path.join(folder, name)));
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : [...onPath, ...DESKTOP_INSTALLS, chromium.executablePath()];
  const executablePath = candidates.find((file) => existsSync(file));
  if (!executablePath) {
    throw new Error(
      `No Chromium was found ${CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH'}. Install it ` +
        '("apt-get install chromium" or "npx playwright install chromium"), or set CHROMIUM_PATH to a Chrome or Chromium program.',
    );
  }
  return { executablePath, args: QUIET_NETWORK };
}
