import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionStatus } from '@/api/notificationPermission';
import type { AppContainer } from './container';

interface NotificationPermissionState {
  status: PermissionStatus;
  /** Hides the Workspace's warning until the next launch. */
  isWarningDismissed: boolean;
  dismissWarning(): void;
  refreshStatus(): Promise<void>;
  /** Shows the system's prompt, unless the user has answered it before. */
  requestIfUndetermined(): Promise<void>;
  /** Shows the system's prompt, or the app's system settings once Android withholds the prompt. */
  enableNotifications(): Promise<void>;
}

export function createNotificationPermissionStore(
  container: AppContainer,
): StoreApi<NotificationPermissionState> {
  const { notificationPermission } = container.services;

  return createStore<NotificationPermissionState>((set, get) => ({
    status: 'undetermined',
    isWarningDismissed: false,

    dismissWarning: () => set({ isWarningDismissed: true }),

    async refreshStatus() {
      set({ status: await notificationPermission.getStatus() });
    },

    async requestIfUndetermined() {
      await get().refreshStatus();
      if (get().status === 'undetermined') set({ status: await notificationPermission.request() });
    },

    async enableNotifications() {
      set({ status: await notificationPermission.request() });
      if (get().status !== 'granted') await notificationPermission.openSettings();
    },
  }));
}
