const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds. Local notifications do not need it.
 * List this plugin before expo-notifications: mods run in reverse order.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLocalNotificationsOnly(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
