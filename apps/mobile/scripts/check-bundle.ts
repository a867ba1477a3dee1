import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import type { SourceMapPayload } from 'node:module';

import { isAllowedUse } from './allowed-api-uses';
import { findFiles } from './project-files';
import { runExpoTool } from './run-expo-tool';
import { findUnsupportedApiUses } from './unsupported-apis';

const WORKSPACE_SOURCE_PATTERN = /^\/(?:apps|bench|dev|e2e|packages)\/(?!.*node_modules\/)/;
const SHIPPED_SOURCE_PATTERN =
  /^\/(?:apps\/mobile\/(?:index\.ts$|src\/|modules\/)|packages\/[^/]+\/src\/)(?!.*\.test\.)/;

const HERMES_COMPILER_PATHS: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** Returns those of `sourcePaths` that are in the workspace but are not production code. */
export function findDevelopmentSources(sourcePaths: readonly string[]): string[] {
  return sourcePaths.filter(
    (path) => WORKSPACE_SOURCE_PATTERN.test(path) && !SHIPPED_SOURCE_PATTERN.test(path),
  );
}

function compileBytecode(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const compilerPath = HERMES_COMPILER_PATHS[host];
  if (compilerPath === undefined) {
    console.warn(`Bytecode was not compiled: hermes-compiler has no executable for ${host}`);
    return;
  }
  execFileSync(
    require.resolve(`hermes-compiler/hermesc/${compilerPath}`),
    ['-emit-binary', '-O0', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'pipe' },
  );
}

export function checkBundle(platform: 'android' | 'ios', outputDirectory: string): void {
  const exportOptions = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  runExpoTool('cli', ['export', '--platform', platform, ...exportOptions]);
  const [bundlePath] = findFiles(outputDirectory, '.js');
  assert.ok(bundlePath, `The export wrote no bundle to ${outputDirectory}`);
  const sourceMap: SourceMapPayload = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  assert.ok(
    sourceMap.sources.includes('/apps/mobile/index.ts'),
    'The source map must list the entry point relative to the workspace',
  );
  const developmentSources = findDevelopmentSources(sourceMap.sources);
  assert.deepEqual({ developmentSources }, { developmentSources: [] });

  const messages = findUnsupportedApiUses(readFileSync(bundlePath, 'utf8'), sourceMap)
    .filter((use) => !isAllowedUse(use))
    .map(({ apiName, sourcePath }) => `Hermes lacks ${apiName}, used in ${sourcePath}`);
  assert.ok(messages.length === 0, [...new Set(messages)].join('\n'));

  compileBytecode(bundlePath);
}
