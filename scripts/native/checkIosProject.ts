import assert from 'node:assert/strict';
import path from 'node:path';
import { EXPECTED_WIDGETS, LINK_HOST, readText } from './expoTools';

const EXPECTED_PERMISSIONS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const PERMISSION_FILES = [
  'Info.plist',
  'Supporting/en.lproj/InfoPlist.strings',
  'Supporting/ja.lproj/InfoPlist.strings',
];

// Expo applies expo-dev-client's plugin wherever the package is installed, even if it is not linked.
const DEBUG_ONLY_PERMISSION = 'NSLocalNetworkUsageDescription';

function checkWidgets(iosDirectory: string, xcodeProject: string): void {
  const widgetBundle = readText(iosDirectory, 'ExpoWidgetsTarget/index.swift');
  const widgets = widgetBundle.match(/(?<=^\s+)(?!WidgetLiveActivity)\w+(?=\(\)$)/gm);
  assert.deepEqual(widgets?.sort(), EXPECTED_WIDGETS);
  for (const widget of EXPECTED_WIDGETS) {
    assert.ok(xcodeProject.includes(`${widget}.swift in Sources`), `${widget} is not compiled`);
  }
}

function checkPermissions(appDirectory: string, xcodeProject: string): void {
  assert.ok(
    xcodeProject.includes(`Delete :${DEBUG_ONLY_PERMISSION}`),
    `no build phase removes ${DEBUG_ONLY_PERMISSION} from a release`,
  );
  for (const file of PERMISSION_FILES) {
    const permissions = readText(appDirectory, file)
      .match(/NS\w+UsageDescription/g)
      ?.filter((key) => key !== DEBUG_ONLY_PERMISSION);
    assert.deepEqual(permissions?.sort(), EXPECTED_PERMISSIONS);
  }
  assert.doesNotMatch(readText(appDirectory, 'Info.plist'), /Allow \$\(PRODUCT_NAME\)/);
}

function checkLinks(appDirectory: string): void {
  assert.match(readText(appDirectory, 'Info.plist'), /<string>hanekumi<\/string>/);
  assert.match(readText(appDirectory, 'Hanekumi.entitlements'), RegExp(`applinks:${LINK_HOST}`));
}

export function checkIosProject(projectDirectory: string): void {
  const iosDirectory = path.join(projectDirectory, 'ios');
  const appDirectory = path.join(iosDirectory, 'Hanekumi');
  const xcodeProject = readText(iosDirectory, 'Hanekumi.xcodeproj/project.pbxproj');
  checkWidgets(iosDirectory, xcodeProject);
  checkPermissions(appDirectory, xcodeProject);
  checkLinks(appDirectory);
  console.log(
    `ios: the project has ${EXPECTED_WIDGETS.length} widgets, ${EXPECTED_PERMISSIONS.length} permissions and its links`,
  );
}
