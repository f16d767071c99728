const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always adds the push entitlement. The app's notifications are all local. */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
