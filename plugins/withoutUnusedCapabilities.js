const { withEntitlementsPlist } = require('expo/config-plugins');

/** Every alert is raised on the device, yet expo-notifications always claims the push entitlement. */
module.exports = function withoutUnusedCapabilities(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
