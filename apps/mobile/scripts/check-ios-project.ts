import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';
import { z } from 'zod';

const dictionarySchema = z.record(z.string(), z.unknown());

const EXPECTED_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  // expo-dev-client adds this key, and its build phase removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** These would expose the vault's directory in the Files app or let the app run in the background. */
const FORBIDDEN_KEYS = [
  'LSSupportsOpeningDocumentsInPlace',
  'UIBackgroundModes',
  'UIFileSharingEnabled',
  'UISupportsDocumentBrowser',
];

function readPlist(path: string): Record<string, unknown> {
  return dictionarySchema.parse(plist.parse(readFileSync(path, 'utf8')));
}

function checkInfoPlist(infoPlist: Record<string, unknown>): void {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.toSorted(), EXPECTED_USAGE_DESCRIPTIONS);
  for (const key of FORBIDDEN_KEYS)
    assert.ok(!(key in infoPlist), `Info.plist must not set ${key}`);
  const transportSecurity = dictionarySchema.parse(infoPlist.NSAppTransportSecurity);
  assert.equal(
    transportSecurity.NSAllowsArbitraryLoads,
    false,
    'NSAllowsArbitraryLoads must be false',
  );
}

export function checkIosProject(projectDirectory: string): void {
  const targetDirectory = join(projectDirectory, 'Paperlatch');
  checkInfoPlist(readPlist(join(targetDirectory, 'Info.plist')));

  const entitlements = readPlist(join(targetDirectory, 'Paperlatch.entitlements'));
  assert.deepEqual({ entitlements }, { entitlements: {} });

  const privacyManifest = readPlist(join(targetDirectory, 'PrivacyInfo.xcprivacy'));
  assert.equal(privacyManifest.NSPrivacyTracking, false, 'NSPrivacyTracking must be false');

  const podfileProperties = dictionarySchema.parse(
    JSON.parse(readFileSync(join(projectDirectory, 'Podfile.properties.json'), 'utf8')),
  );
  for (const key of ['expo.sqlite.useSQLCipher', 'expo.sqlite.enableFTS']) {
    assert.equal(podfileProperties[key], 'true', `Podfile property ${key} must be true`);
  }
}
