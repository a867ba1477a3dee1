import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { beforeAll, expect, test } from 'vitest';

import { createTemporaryDirectory } from '../test/node/temporary-directory';
import { WORKSPACE_DIRECTORY } from './project-files';

/** Import specifiers, by the importing directory in `apps/mobile`. */
const FORBIDDEN_IMPORTS = {
  'modules/a': ['../../test/a', 'node:fs'],
  src: ['./platform/a', '../modules/a', '../test/a', '../../../dev/src/a', '@paperlatch/dev'],
  'src/core/a': [
    ...listLayerPaths('../..', 'locales ui state components features navigation platform'),
    '../../app',
    '../../../modules/a',
    '../../../test/a',
    'node:fs',
    'react',
    'react-native',
    'react-native/Libraries/a',
    'expo/fetch',
    'expo-file-system/legacy',
    '@gorhom/portal',
    '@shopify/react-native-skia',
    'zustand/vanilla',
  ],
  'src/locales': listLayerPaths('..', 'ui state components features navigation platform'),
  'src/ui': listLayerPaths('..', 'state components features navigation platform'),
  'src/state/a': listLayerPaths('../..', 'ui components features navigation platform'),
  'src/components/a': listLayerPaths('../..', 'features navigation platform'),
  'src/features/a': [
    ...listLayerPaths('../..', 'features navigation platform'),
    '../b/c',
    '../../app',
    '../../../modules/a',
    '../../../test/a',
    '../../../../server/src/a',
  ],
  'src/features/a/nested': ['../../b/c', '../../b/nested/c', '../../../navigation/a'],
  'src/navigation': ['../platform/a', '../../modules/a', '../../test/a'],
  'src/platform/a': listLayerPaths('../..', 'ui state components features navigation'),
};

const ALLOWED_IMPORTS = {
  '.': ['./src/platform/a'],
  'src/core/a': ['../b/c', 'zod', '@paperlatch/backup-protocol'],
  'src/features/a': [...listLayerPaths('../..', 'core locales ui state components'), './nested/b'],
  'src/features/a/nested': ['../b', '../../../core/a/b'],
  'src/navigation': ['../features/a/b'],
  'src/platform': ['../core/a', '../../modules/a'],
};

function listLayerPaths(sourceDirectory: string, layerNames: string) {
  return layerNames.split(' ').map((name) => `${sourceDirectory}/${name}/a`);
}

function listImports(importsByDirectory: Record<string, string[]>, filePrefix: string) {
  return Object.entries(importsByDirectory).flatMap(([directory, specifiers]) =>
    specifiers.map((specifier, index) => ({
      path: join('apps/mobile', directory, `${filePrefix}-${index}.ts`),
      specifier,
    })),
  );
}

const forbiddenImports = listImports(FORBIDDEN_IMPORTS, 'forbidden');
const allowedImports = listImports(ALLOWED_IMPORTS, 'allowed');
let rejectedPaths: string[];

beforeAll(() => {
  const directory = createTemporaryDirectory();
  cpSync(join(WORKSPACE_DIRECTORY, '.oxlintrc.json'), join(directory, '.oxlintrc.json'));
  for (const { path, specifier } of [...forbiddenImports, ...allowedImports]) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), `export { value } from '${specifier}';\n`);
  }
  const linterPath = join(WORKSPACE_DIRECTORY, 'node_modules/oxlint/bin/oxlint');
  const { stdout } = spawnSync(process.execPath, [linterPath, '--format=json'], {
    cwd: directory,
    encoding: 'utf8',
  });
  rejectedPaths = JSON.parse(stdout)
    .diagnostics.filter(({ code }) => code === 'eslint(no-restricted-imports)')
    .map(({ filename }) => join(filename));
});

test('the linter rejects every import against the layer order', () => {
  expect(forbiddenImports.filter(({ path }) => !rejectedPaths.includes(path))).toEqual([]);
});

test('the linter accepts imports along the layer order', () => {
  expect(allowedImports.filter(({ path }) => rejectedPaths.includes(path))).toEqual([]);
});
