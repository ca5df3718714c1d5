import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '@hanekumi/mobile/package.json';
import { MODULES_DIRECTORY, runExpoTool, type Platform } from './expoTools';

/** The packages that CocoaPods or Gradle would link, as Expo modules or React Native modules. */
export async function listLinkedPackages(platform: Platform): Promise<string[]> {
  const runAutolinking = async (command: string): Promise<unknown> =>
    JSON.parse(
      await runExpoTool(['expo-modules-autolinking', command, '--platform', platform, '--json']),
    );
  const expo = (await runAutolinking('resolve')) as { modules: { packageName: string }[] };
  const reactNative = (await runAutolinking('react-native-config')) as { dependencies: object };
  return [
    ...expo.modules.map(({ packageName }) => packageName),
    ...Object.keys(reactNative.dependencies),
  ];
}

function hasFile(directory: string, fileName: RegExp): boolean {
  return existsSync(directory) && readdirSync(directory).some((name) => fileName.test(name));
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const directory = path.join(MODULES_DIRECTORY, packageName);
  if (platform === 'android') return hasFile(path.join(directory, 'android'), /^build\.gradle/);
  return hasFile(directory, /\.podspec$/) || hasFile(path.join(directory, 'ios'), /\.podspec$/);
}

/** Covers the declared dependencies and every package that the bundle imports indirectly. */
export function checkAutolinking(
  platform: Platform,
  sources: string[],
  linkedPackages: string[],
): void {
  const bundledPackages = sources.flatMap(
    (source) => /^\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
  );
  const nativePackages = [...new Set([...Object.keys(dependencies), ...bundledPackages])].filter(
    (name) => name !== 'react-native' && hasNativeCode(name, platform),
  );
  const unlinkedPackages = nativePackages.filter((name) => !linkedPackages.includes(name));
  assert.deepEqual(unlinkedPackages, []);
  assert.ok(!linkedPackages.includes('expo-dev-client'), `${platform} links expo-dev-client`);
  console.log(`${platform}: all ${nativePackages.length} native packages are autolinked`);
}
