// The Expo dev server on live feeds, with the relay that a browser needs. Flags go to `expo start`.
import { runExpo } from './expoCli';
import { listenOnLoopback } from './loopback';
import { createRelay } from './relay/server';

async function start(flags: string[]): Promise<number> {
  const relayOrigin = await listenOnLoopback(createRelay(fetch));
  console.log(`Browsers on this computer reach the providers through ${relayOrigin}`);
  return runExpo(['start', ...flags], { EXPO_PUBLIC_RELAY_ORIGIN: relayOrigin });
}

start(process.argv.slice(2)).then(process.exit);
