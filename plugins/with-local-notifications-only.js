const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the push entitlement that expo-notifications adds. List it first: mods run in reverse. */
module.exports = function withLocalNotificationsOnly(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
