import { PermissionsAndroid, Platform } from 'react-native';

import { requestBluetoothAccess } from '@/adapters/ble-permissions';

jest.mock('react-native', () => ({ PermissionsAndroid: {}, Platform: {} }));

const getLocationState = jest.fn();

/** Returns the list that collects the requested permissions. */
function mockPhone({ OS = 'android', apiLevel, result = 'granted', isLocationOn = true }) {
  const requestedPermissions = [];
  Object.assign(Platform, { OS, Version: apiLevel });
  getLocationState.mockResolvedValue(isLocationOn);
  PermissionsAndroid.requestMultiple = async (permissions) => {
    requestedPermissions.push(...permissions.map((name) => name.replace('android.permission.', '')));
    return Object.fromEntries(permissions.map((name) => [name, result]));
  };
  return requestedPermissions;
}

test.each([
  [28, 'scan', ['ACCESS_COARSE_LOCATION']],
  [29, 'scan', ['ACCESS_FINE_LOCATION']],
  [30, 'scan', ['ACCESS_FINE_LOCATION']],
  [30, 'connect', []],
  [31, 'scan', ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  [35, 'connect', ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('at API level %i, %s requests %j', async (apiLevel, operation, expectedPermissions) => {
  const requestedPermissions = mockPhone({ apiLevel });

  await requestBluetoothAccess(operation, getLocationState);

  expect(requestedPermissions).toEqual(expectedPermissions);
});

test.each(['denied', 'never_ask_again'])('the result %s is a denial', async (result) => {
  mockPhone({ apiLevel: 33, result });

  await expect(requestBluetoothAccess('scan', getLocationState)).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

test('a scan at API level 30 needs location services', async () => {
  mockPhone({ apiLevel: 30, isLocationOn: false });

  await expect(requestBluetoothAccess('scan', getLocationState)).rejects.toMatchObject({
    code: 'locationOff',
  });
});

test.each([
  [30, 'connect'],
  [31, 'scan'],
])('at API level %i, %s works without location services', async (apiLevel, operation) => {
  mockPhone({ apiLevel, isLocationOn: false });

  await expect(requestBluetoothAccess(operation, getLocationState)).resolves.toBeUndefined();
});

test('iOS requests no Android permission', async () => {
  const requestedPermissions = mockPhone({ OS: 'ios', apiLevel: '18.0' });

  await requestBluetoothAccess('scan', getLocationState);

  expect(requestedPermissions).toEqual([]);
});
