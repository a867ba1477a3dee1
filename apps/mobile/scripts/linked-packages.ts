import { z } from 'zod';

import { runExpoTool } from './run-expo-tool';

const expoModulesSchema = z.record(z.string(), z.object({ path: z.string() }));
const reactNativeConfigSchema = z.object({
  dependencies: z.record(z.string(), z.object({ root: z.string() })),
});

export function queryAutolinking(...toolArguments: string[]): unknown {
  return JSON.parse(runExpoTool('autolinking', [...toolArguments, '--json']));
}

/** Returns the directory of each package that the build for `platform` links, by package name. */
export function getLinkedPackages(platform: 'android' | 'ios'): Map<string, string> {
  const expoModules = expoModulesSchema.parse(
    queryAutolinking('search', '--platform', platform === 'ios' ? 'apple' : platform),
  );
  const { dependencies } = reactNativeConfigSchema.parse(
    queryAutolinking('react-native-config', '--platform', platform),
  );
  return new Map([
    ...Object.entries(expoModules).map(([name, { path }]) => [name, path] as const),
    ...Object.entries(dependencies).map(([name, { root }]) => [name, root] as const),
  ]);
}
