const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** AsyncStorage on Android holds 6 MB unless told otherwise, which a busy day's cache outgrows. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== KEY);
    mod.modResults = [...others, { type: 'property', key: KEY, value: String(megabytes) }];
    return mod;
  });
};
