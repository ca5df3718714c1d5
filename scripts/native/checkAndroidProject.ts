import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';
import { buildSettings, EXPECTED_WIDGETS, LINK_HOST, MODULES_DIRECTORY } from './expoTools';

const { Manifest, Scheme } = AndroidConfig;

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_CALENDAR',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

function readLibraryManifests(linkedPackages: string[]): Promise<AndroidManifest[]> {
  const manifestPaths = linkedPackages
    .map((name) => path.join(MODULES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map(Manifest.readAndroidManifestAsync));
}

/** Merges as Gradle does: the union of all manifests, less those marked `tools:node="remove"`. */
function mergePermissions(manifests: AndroidManifest[]): string[] {
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions].sort();
}

function checkWidgets(manifest: AndroidManifest, mainDirectory: string): void {
  const receivers = Manifest.getMainApplicationOrThrow(manifest).receiver ?? [];
  assert.deepEqual(
    receivers.map(({ $ }) => $['android:name']).sort(),
    EXPECTED_WIDGETS.map((name) => `.widget.${name}`),
  );
  assert.ok(existsSync(path.join(mainDirectory, 'assets/fonts/MaterialCommunityIcons.ttf')));
}

function checkLinks(manifest: AndroidManifest): void {
  assert.ok(Scheme.hasScheme('hanekumi', manifest));
  const intentFilters = Manifest.getMainActivityOrThrow(manifest)['intent-filter'] ?? [];
  const verifiedHosts = intentFilters
    .filter(({ $ }) => $?.['android:autoVerify'] === 'true')
    .flatMap(({ data = [] }) => data.map(({ $ }) => $['android:host']));
  assert.deepEqual(new Set(verifiedHosts), new Set([LINK_HOST]));
}

function checkAsyncStorageSize(projectDirectory: string): void {
  const properties = readFileSync(path.join(projectDirectory, 'android/gradle.properties'), 'utf8');
  assert.match(properties, /^AsyncStorage_db_size_in_MB=64$/m);
}

export async function checkAndroidProject(
  projectDirectory: string,
  linkedPackages: string[],
): Promise<void> {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifest = await Manifest.readAndroidManifestAsync(
    path.join(mainDirectory, 'AndroidManifest.xml'),
  );
  const libraryManifests = await readLibraryManifests(linkedPackages);
  assert.deepEqual(mergePermissions([manifest, ...libraryManifests]), EXPECTED_PERMISSIONS);
  assert.equal(
    Manifest.getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY'),
    buildSettings.ANDROID_MAPS_API_KEY,
  );
  checkWidgets(manifest, mainDirectory);
  checkLinks(manifest);
  checkAsyncStorageSize(projectDirectory);
  console.log(
    `android: the project has ${EXPECTED_WIDGETS.length} widgets, ${EXPECTED_PERMISSIONS.length} permissions and its links`,
  );
}
