import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withoutFirebaseAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flag of FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return modConfig;
  });

/** expo-notifications configures remote push, but the app has only local notifications. */
const withoutPushNotifications: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutFirebaseAutoInit]);

export default withoutPushNotifications;
