const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const WIRINGS = { live: '@platform/wiring', standins: path.join(__dirname, 'test/standins/wiring') };

const wiring = WIRINGS[process.env.TERRAWAKE_WIRING || 'live'];
if (!wiring) throw new Error(`TERRAWAKE_WIRING must be "live" or "standins", not "${process.env.TERRAWAKE_WIRING}".`);

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === WIRINGS.live ? wiring : name, platform);

// Imports are resolved afresh in every build, but transformed files are cached, and a production
// transform inlines EXPO_PUBLIC_ values without counting them in its cache key.
if (process.env.NODE_ENV !== 'development') {
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  config.cacheVersion += JSON.stringify(inlined.sort());
}

module.exports = config;
