import assert from 'node:assert/strict';

import { z } from 'zod';

import { dependencies } from '../package.json';
import { getLinkedPackages, queryAutolinking } from './linked-packages';

const LOCAL_MODULES = ['paperlatch-ocr', 'paperlatch-pdf', 'paperlatch-system', 'paperlatch-zlib'];

/** Native peers that other libraries load at run time. */
const REQUIRED_PEERS = [
  'react-native-nitro-image',
  'react-native-nitro-modules',
  'react-native-quick-base64',
  'react-native-screens',
  'react-native-vision-camera-worklets',
  'react-native-worklets',
];

const EXPO_PACKAGE_PATTERN = /^(@expo\/|expo-)/;

const verificationSchema = z.object({ duplicates: z.array(z.object({ name: z.string() })) });

function isExpectedPackage(name: string): boolean {
  return name in dependencies || LOCAL_MODULES.includes(name) || EXPO_PACKAGE_PATTERN.test(name);
}

export function checkAutolinking(): void {
  const { duplicates } = verificationSchema.parse(queryAutolinking('verify'));
  assert.deepEqual({ duplicates }, { duplicates: [] });

  for (const platform of ['android', 'ios'] as const) {
    const linkedPackages = getLinkedPackages(platform);
    for (const name of [...LOCAL_MODULES, ...REQUIRED_PEERS]) {
      assert.ok(linkedPackages.has(name), `The ${platform} build does not link ${name}`);
    }
    for (const name of linkedPackages.keys()) {
      assert.ok(isExpectedPackage(name), `The ${platform} build links undeclared package ${name}`);
    }
  }
}
