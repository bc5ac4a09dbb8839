import type { DeviceIdentity } from '@/core/database/account-context';
import type { SecureStore } from '@/core/platform/secure-store';

// An iPhone backup can copy the database file to another phone, but not the secure store. Both phones would
// otherwise sign in as one device, and issue the same bill numbers.

function getMarkerKey({ phoneNumber }: DeviceIdentity): string {
  return `device.${phoneNumber}`;
}

export function setDeviceMarker(secureStore: SecureStore, identity: DeviceIdentity): void {
  secureStore.setItem(getMarkerKey(identity), identity.deviceId);
}

/** Whether `identity` was registered on this phone. */
export function hasDeviceMarker(secureStore: SecureStore, identity: DeviceIdentity): boolean {
  return secureStore.getItem(getMarkerKey(identity)) === identity.deviceId;
}

export function deleteDeviceMarker(secureStore: SecureStore, identity: DeviceIdentity): Promise<void> {
  return secureStore.deleteItem(getMarkerKey(identity));
}
