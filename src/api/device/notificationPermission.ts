import {
  getPermissionsAsync,
  requestPermissionsAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Linking } from 'react-native';
import type { NotificationPermission, PermissionStatus } from '../notificationPermission';

export function createDeviceNotificationPermission(): NotificationPermission {
  let wasRequested = false;

  /** Android 13 reports the status `denied` even before the first prompt, so `status` is not used. */
  function convertResponse({
    granted,
    canAskAgain,
  }: NotificationPermissionsStatus): PermissionStatus {
    if (granted) return 'granted';
    return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
  }

  return {
    getStatus: async () => convertResponse(await getPermissionsAsync()),
    async request() {
      const response = await requestPermissionsAsync();
      wasRequested = true;
      return convertResponse(response);
    },
    openSettings: () => Linking.openSettings(),
  };
}
