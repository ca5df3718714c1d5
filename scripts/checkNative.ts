import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './native/checkAndroidProject';
import { checkAutolinking, listLinkedPackages } from './native/checkAutolinking';
import { checkBundle, exportBundles, readBundle } from './native/checkBundle';
import { checkIosProject } from './native/checkIosProject';
import { prebuildProject } from './native/prebuildProject';

async function checkNative(temporaryDirectory: string): Promise<void> {
  const [exportDirectory, projectDirectory, ios, android] = await Promise.all([
    exportBundles(temporaryDirectory),
    prebuildProject(temporaryDirectory),
    listLinkedPackages('ios'),
    listLinkedPackages('android'),
  ]);
  const linkedPackages = { ios, android };

  for (const platform of ['ios', 'android'] as const) {
    const bundle = readBundle(exportDirectory, platform);
    checkBundle(platform, bundle);
    checkAutolinking(platform, bundle.sources, linkedPackages[platform]);
  }
  checkIosProject(projectDirectory);
  await checkAndroidProject(projectDirectory, linkedPackages.android);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'hanekumi-native-'));
process.on('exit', () => rmSync(temporaryDirectory, { recursive: true, force: true }));
void checkNative(temporaryDirectory);
