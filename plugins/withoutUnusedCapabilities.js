const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** Every alert is raised on the device, yet expo-notifications always claims the push entitlement. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** The background check runs in the "processing" mode, yet expo-task-manager always adds "fetch". */
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });

module.exports = (config) => withoutPush(withoutBackgroundFetch(config));
