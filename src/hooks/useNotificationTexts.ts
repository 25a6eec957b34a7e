import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { TFunction } from 'i18next';
import { MAX_RUNNING_PROCESSES, type NotificationTexts } from '@/api/javaRuntime';
import { useContainer } from './useContainer';

/** Keeps the foreground service's notification in the user's language. */
export function useNotificationTexts(): void {
  const { javaRuntime } = useContainer().services;
  const { t } = useTranslation();
  useEffect(() => {
    javaRuntime.setNotificationTexts(getNotificationTexts(t));
  }, [javaRuntime, t]);
}

function getNotificationTexts(t: TFunction): NotificationTexts {
  return {
    channelName: t('runtime.notification.channelName'),
    processCountTitles: Array.from({ length: MAX_RUNNING_PROCESSES }, (_, index) =>
      t('runtime.notification.processCount', { count: index + 1 }),
    ),
    processHint: t('runtime.notification.processHint'),
    taskTitles: {
      clone: t('runtime.notification.clone'),
      resolve: t('runtime.notification.resolve'),
    },
  };
}
