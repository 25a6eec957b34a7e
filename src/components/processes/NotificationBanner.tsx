import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import NotificationOffLine from 'react-native-remix-icon/src/icons/NotificationOffLine';
import { useAppStore } from '@/hooks/useAppStore';
import { createNotificationPermissionStore } from '@/stores/notificationPermissionStore';
import { Banner } from '../ui/Banner';
import { showErrorToast } from '../ui/toast';

interface NotificationBannerProps {
  /** For the Run panel, where the banner takes room from the output. */
  isDismissible?: boolean;
  className: string;
}

/** Warns while the notification permission is denied. */
export function NotificationBanner({
  isDismissible = false,
  className,
}: NotificationBannerProps): ReactNode {
  const { t } = useTranslation();
  const permission = useAppStore(createNotificationPermissionStore, (state) => state);
  if (permission.status !== 'denied' || (isDismissible && permission.isWarningDismissed))
    return null;

  return (
    <Banner
      tone="warning"
      icon={NotificationOffLine}
      message={t('processes.permission.denied')}
      className={className}
      action={{
        label: t('processes.permission.turnOn'),
        onPress: () => permission.enableNotifications().catch(showErrorToast),
      }}
      onDismiss={isDismissible ? permission.dismissWarning : undefined}
    />
  );
}
