import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig, XML, type AndroidManifest } from 'expo/config-plugins';

import { getLinkedPackages } from './linked-packages';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

/** docs/phone-builds.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

interface ManifestElement {
  $: { 'android:name': string; 'tools:node'?: string };
}

function listRemovedNames(elements: readonly ManifestElement[] = []): string[] {
  return elements.filter(({ $ }) => $['tools:node'] === 'remove').map(({ $ }) => $['android:name']);
}

/** Merges as Gradle does, but without the manifests of Maven artifacts, which only a build downloads. */
async function listMergedPermissions(appManifest: AndroidManifest): Promise<string[]> {
  const libraryManifests = await Promise.all(
    [...getLinkedPackages('android').values()]
      .map((directory) => join(directory, 'android', MANIFEST_PATH))
      .filter((path) => existsSync(path))
      .map((path) => readAndroidManifestAsync(path)),
  );
  const names = [appManifest, ...libraryManifests]
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $['android:name']);
  const removedNames = listRemovedNames(appManifest.manifest['uses-permission']);
  return [...new Set(names)].filter((name) => !removedNames.includes(name)).toSorted();
}

async function checkBackupIsDisabled(
  manifest: AndroidManifest,
  appDirectory: string,
): Promise<void> {
  const attributes = getMainApplicationOrThrow(manifest).$;
  assert.equal(attributes['android:allowBackup'], 'false', 'allowBackup must be false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');

  const path = join(appDirectory, 'src/main/res/xml/data_extraction_rules.xml');
  const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  }));
  // The parser's objects have no prototype, which the clone restores.
  assert.deepEqual(structuredClone(await XML.readXMLAsync({ path })), {
    'data-extraction-rules': { 'cloud-backup': [{ exclude }], 'device-transfer': [{ exclude }] },
  });
}

function checkTelemetryIsDisabled(manifest: AndroidManifest): void {
  const { service, receiver } = getMainApplicationOrThrow(manifest);
  assert.deepEqual(
    [...listRemovedNames(service), ...listRemovedNames(receiver)],
    [
      'backends.TransportBackendDiscovery',
      'scheduling.jobscheduling.JobInfoSchedulerService',
      'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
    ].map((name) => `com.google.android.datatransport.runtime.${name}`),
  );
  const flag = 'firebase_messaging_auto_init_enabled';
  assert.equal(getMainApplicationMetaDataValue(manifest, flag), 'false', `${flag} must be false`);
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appDirectory = join(projectDirectory, 'app');
  const manifest = await readAndroidManifestAsync(join(appDirectory, MANIFEST_PATH));
  assert.deepEqual(await listMergedPermissions(manifest), EXPECTED_PERMISSIONS);
  await checkBackupIsDisabled(manifest, appDirectory);
  checkTelemetryIsDisabled(manifest);
  assert.notEqual(
    getMainApplicationOrThrow(manifest).$['android:usesCleartextTraffic'],
    'true',
    'usesCleartextTraffic must not be true',
  );

  const properties = readFileSync(join(projectDirectory, 'gradle.properties'), 'utf8').split('\n');
  for (const property of [
    'expo.sqlite.useSQLCipher=true',
    'expo.sqlite.enableFTS=true',
    'hermesEnabled=true',
    'android.minSdkVersion=28',
  ]) {
    assert.ok(properties.includes(property), `gradle.properties must contain ${property}`);
  }
}
