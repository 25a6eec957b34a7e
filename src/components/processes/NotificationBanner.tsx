import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import NotificationOffLine from 'react-native-remix-icon/src/icons/NotificationOffLine';
import { useAppStore } from '@/hooks/useAppStore';
import { createNotificationPermissionStore } from '@/stores/notificationPermissionStore';
import { createProcessStore, selectRunningCount } from '@/stores/processStore';
import { Banner } from '../ui/Banner';
import { showErrorToast } from '../ui/toast';

interface NotificationBannerProps {
  className: string;
  onDismiss?: () => void;
}

/** Warns while the notification permission is denied. */
export function NotificationBanner(props: NotificationBannerProps): ReactNode {
  const { t } = useTranslation();
  const { status, enableNotifications } = useAppStore(
    createNotificationPermissionStore,
    (state) => state,
  );
  if (status !== 'denied') return null;

  return (
    <Banner
      {...props}
      tone="warning"
      icon={NotificationOffLine}
      message={t('processes.permission.denied')}
      action={{
        label: t('processes.permission.turnOn'),
        onPress: () => enableNotifications().catch(showErrorToast),
      }}
    />
  );
}

/** The same warning above the editor: only while a program runs, and until it is dismissed. */
export function WorkspaceNotificationBanner(): ReactNode {
  const { isWarningDismissed, dismissWarning } = useAppStore(
    createNotificationPermissionStore,
    (state) => state,
  );
  const hasRunningProcess = useAppStore(
    createProcessStore,
    (state) => selectRunningCount(state) > 0,
  );
  if (isWarningDismissed || !hasRunningProcess) return null;
  return <NotificationBanner className="mx-2 my-1" onDismiss={dismissWarning} />;
}
