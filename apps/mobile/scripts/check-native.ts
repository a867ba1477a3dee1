import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkAndroidProject } from './check-android-project';
import { checkAutolinking } from './check-autolinking';
import { checkBundle } from './check-bundle';
import { checkIosProject } from './check-ios-project';
import { checkNativeSources } from './check-native-sources';
import { prebuildProject } from './prebuild-project';

async function runCheck(title: string, check: () => void | Promise<void>): Promise<void> {
  const startMs = performance.now();
  try {
    await check();
    console.log(`PASS ${title} (${Math.round((performance.now() - startMs) / 1000)} s)`);
  } catch (error) {
    console.error(`FAIL ${title}\n${String(error)}\n`);
    process.exitCode = 1;
  }
}

async function checkNativeBuilds(): Promise<void> {
  const outputDirectory = realpathSync(mkdtempSync(join(tmpdir(), 'paperlatch-native-')));
  try {
    await runCheck('Swift and Kotlin syntax', checkNativeSources);
    await runCheck('Autolinking', checkAutolinking);
    const projectDirectory = prebuildProject(join(outputDirectory, 'workspace'));
    await runCheck('Android project', () => checkAndroidProject(join(projectDirectory, 'android')));
    await runCheck('iOS project', () => checkIosProject(join(projectDirectory, 'ios')));
    await runCheck('Android bundle', () =>
      checkBundle('android', join(outputDirectory, 'android')),
    );
    await runCheck('iOS bundle', () => checkBundle('ios', join(outputDirectory, 'ios')));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

void checkNativeBuilds();
