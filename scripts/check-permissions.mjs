// Fails if the app's configuration or a library's manifest declares a permission that is not listed here.
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { XMLParser } from 'fast-xml-parser';

const ALLOWED_PERMISSIONS = [
  // Sign-in and backup
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  // The printer. Up to Android 11 (API level 30), a Bluetooth scan needs location.
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'BLUETOOTH up to 30',
  'BLUETOOTH_ADMIN up to 30',
  'ACCESS_COARSE_LOCATION up to 30',
  'ACCESS_FINE_LOCATION up to 30',
  'NSBluetoothAlwaysUsageDescription',
  // The daily summary, and haptics
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  // The logo
  'NSPhotoLibraryUsageDescription',
  // expo-dev-client finds Metro with it, and removes it from a release build.
  'NSLocalNetworkUsageDescription',
];

const PERMISSION_TAGS = ['uses-permission', 'uses-permission-sdk-23'];

function listPermissionAttributes(manifest) {
  return PERMISSION_TAGS.flatMap((tag) => manifest[tag] ?? []).map((element) => element.$);
}

/** Gradle merges these into the app's manifest, so `expo config` does not show them. */
function listLibraryPermissions() {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    attributesGroupName: '$',
  });
  return Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter((path) => path.startsWith('node_modules/') && existsSync(path))
    .flatMap((path) => listPermissionAttributes(parser.parse(readFileSync(path, 'utf8')).manifest));
}

function listAndroidPermissions(manifest) {
  const appPermissions = listPermissionAttributes(manifest);
  const overriddenNames = appPermissions
    .filter((attributes) => ['remove', 'replace'].includes(attributes['tools:node']))
    .map((attributes) => attributes['android:name']);
  return [
    ...appPermissions.filter((attributes) => attributes['tools:node'] !== 'remove'),
    ...listLibraryPermissions().filter((attributes) => !overriddenNames.includes(attributes['android:name'])),
  ].map(({ 'android:name': name, 'android:maxSdkVersion': maxSdkVersion }) =>
    [name.replace('android.permission.', ''), maxSdkVersion].filter(Boolean).join(' up to '),
  );
}

const config = JSON.parse(execSync('npx expo config --type introspect --json', { encoding: 'utf8' }));
const { android, ios } = config._internal.modResults;
const permissions = new Set([
  ...listAndroidPermissions(android.manifest.manifest),
  ...Object.keys(ios.infoPlist).filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key)),
  ...Object.keys(ios.entitlements),
]);

const unexpectedPermissions = [...permissions].filter((name) => !ALLOWED_PERMISSIONS.includes(name));
if (unexpectedPermissions.length > 0) {
  console.error(`The app declares permissions that it does not need: ${unexpectedPermissions.join(', ')}`);
  process.exit(1);
}
console.log(`The app declares ${permissions.size} permissions, and needs each of them.`);
