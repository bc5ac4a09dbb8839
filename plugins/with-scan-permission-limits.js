const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// From API level 31, BLUETOOTH_SCAN and BLUETOOTH_CONNECT replace these.
const MAX_SDK_VERSION = '30';
const LEGACY_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.BLUETOOTH',
  'android.permission.BLUETOOTH_ADMIN',
];

/**
 * Limits the location and legacy Bluetooth permissions to the Android versions that need them for a scan.
 * List this plugin first: manifest mods run in reverse order, so it then sees what the others have added.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withScanPermissionLimits(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const isRetained = (permission) => !LEGACY_PERMISSIONS.includes(permission.$['android:name']);
    manifest['uses-permission-sdk-23'] = (manifest['uses-permission-sdk-23'] ?? []).filter(isRetained);
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(isRetained),
      // "replace" overrides the unlimited declarations in the libraries' own manifests.
      ...LEGACY_PERMISSIONS.map((name) => ({
        $: { 'android:name': name, 'android:maxSdkVersion': MAX_SDK_VERSION, 'tools:node': 'replace' },
      })),
    ];
    return modConfig;
  });
};
