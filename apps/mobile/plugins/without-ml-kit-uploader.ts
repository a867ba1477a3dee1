import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PACKAGE_NAME = 'com.google.android.datatransport.runtime';
const SERVICE_NAMES = [
  `${PACKAGE_NAME}.backends.TransportBackendDiscovery`,
  `${PACKAGE_NAME}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const RECEIVER_NAMES = [
  `${PACKAGE_NAME}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

interface ManifestComponent {
  $: { 'android:name': string };
}

/** Returns `components` with one marker for each of `names`, which the manifest merger then removes. */
function addRemovalMarkers(
  components: readonly ManifestComponent[],
  names: readonly string[],
): ManifestComponent[] {
  return [
    ...components.filter((component) => !names.includes(component.$['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
}

/** ML Kit sends usage metrics through Google's data transport, which has no opt-out setting. */
const withoutMlKitUploader: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = addRemovalMarkers(application.service ?? [], SERVICE_NAMES);
    application.receiver = addRemovalMarkers(application.receiver ?? [], RECEIVER_NAMES);
    return modConfig;
  });

export default withoutMlKitUploader;
