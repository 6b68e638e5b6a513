import { AndroidConfig, withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * expo-notifications always prepares for push, and reminders are local. List this plugin before it:
 * the mods of an earlier plugin run later.
 */
const withoutPushService: ConfigPlugin = (config) => {
  const androidConfig = AndroidConfig.Permissions.withBlockedPermissions(config, [
    'com.google.android.c2dm.permission.RECEIVE',
  ]);
  return withEntitlementsPlist(androidConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};

export default withoutPushService;
