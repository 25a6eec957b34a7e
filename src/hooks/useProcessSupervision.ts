import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { MAX_RUNNING_PROCESSES } from '@/api/javaRuntime';
import { createNotificationPermissionStore } from '@/stores/notificationPermissionStore';
import { createProcessStore } from '@/stores/processStore';
import { useAppStore } from './useAppStore';
import { useContainer } from './useContainer';

/** Reattaches to running processes, and keeps their notification in the user's language. */
export function useProcessSupervision(): void {
  const { t } = useTranslation();
  const container = useContainer();
  const permissionStatus = useAppStore(createNotificationPermissionStore, (state) => state.status);

  useEffect(() => {
    const { refreshStatus } = container.get(createNotificationPermissionStore).getState();
    void container.get(createProcessStore).getState().loadProcesses();
    void refreshStatus();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshStatus();
    });
    return () => subscription.remove();
  }, [container]);

  // Setting the texts also posts a notification that Android dropped before it was permitted.
  useEffect(() => {
    container.services.javaRuntime.setNotificationTexts({
      channelName: t('processes.notification.channelName'),
      processCountTitles: Array.from({ length: MAX_RUNNING_PROCESSES }, (_, index) =>
        t('processes.notification.title', { count: index + 1 }),
      ),
      processHint: t('processes.notification.hint'),
      taskTitles: {
        clone: t('processes.notification.clone'),
        resolve: t('processes.notification.resolve'),
      },
    });
  }, [container, t, permissionStatus]);
}
