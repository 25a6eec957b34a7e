import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';
import type { NotificationPermission } from '../notificationPermission';

export const deviceNotificationPermission: NotificationPermission = {
  getStatus: async () => (await getPermissionsAsync()).status,
  request: async () => (await requestPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
};
