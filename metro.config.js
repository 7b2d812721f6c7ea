const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const WIRINGS = { live: '@platform/wiring', standins: path.join(__dirname, 'test/standins/wiring') };

const wiring = WIRINGS[process.env.TERRAWAKE_WIRING || 'live'];
if (!wiring) throw new Error(`TERRAWAKE_WIRING must be "live" or "standins", not "${process.env.TERRAWAKE_WIRING}".`);

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === WIRINGS.live ? wiring : name, platform);

// A module runs when it is first used, not when it is imported. What must run at launch is imported bare in index.ts.
// The price is a call at each use of an import, which is too much for code that runs once per event or per view.
const HOT_FOLDERS = ['lib', 'node_modules/react-native-web/dist'].map((folder) => path.join(__dirname, folder));

config.transformer.getTransformOptions = async () => {
  const hotFiles = HOT_FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)),
  );
  const blockList = Object.fromEntries(hotFiles.map((file) => [file, true]));
  return { transform: { experimentalImportSupport: true, inlineRequires: { blockList } } };
};

// Imports are resolved afresh in every build, but transformed files are cached, and a production
// transform inlines EXPO_PUBLIC_ values without counting them in its cache key.
if (process.env.NODE_ENV !== 'development') {
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  config.cacheVersion += JSON.stringify(inlined.sort());
}

module.exports = config;
