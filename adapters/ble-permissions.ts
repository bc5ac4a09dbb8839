import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import { PrinterError } from '@/core/printing/printer-transport';

function listPermissions(apiLevel: number, operation: 'scan' | 'connect'): Permission[] {
  if (apiLevel >= 31) return ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
  if (operation === 'connect') return [];
  // On API levels 29 and 30, a scan with only coarse location finds nothing.
  return [
    apiLevel >= 29 ? 'android.permission.ACCESS_FINE_LOCATION' : 'android.permission.ACCESS_COARSE_LOCATION',
  ];
}

/** iOS asks by itself when the BleManager is created, and reports a refusal as the adapter's state. */
export async function requestBluetoothAccess(
  operation: 'scan' | 'connect',
  isLocationOn: () => Promise<boolean>,
): Promise<void> {
  if (Platform.OS !== 'android') return;

  const apiLevel = Platform.Version;
  const permissions = listPermissions(apiLevel, operation);
  // requestMultiple shows no prompt for a permission that is already granted.
  const results = permissions.length > 0 ? await PermissionsAndroid.requestMultiple(permissions) : null;
  const deniedPermission = permissions.find((permission) => results?.[permission] !== 'granted');
  if (deniedPermission) throw new PrinterError('permissionDenied', `${deniedPermission} was denied`);

  const needsLocation = operation === 'scan' && (apiLevel === 29 || apiLevel === 30);
  if (needsLocation && !(await isLocationOn())) {
    throw new PrinterError('locationOff', `a scan at apiLevel ${apiLevel} requires location services`);
  }
}
