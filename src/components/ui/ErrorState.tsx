import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import { describeError } from '@/i18n/describeError';
import type { AppError } from '@/lib/errors';
import { EmptyState } from './EmptyState';
import type { IconComponent } from './Icon';

interface ErrorStateProps {
  icon?: IconComponent;
  title: string;
  error: AppError;
  onRetry: () => void;
}

/** Replaces content that failed to load with the cause and a Retry button. */
export function ErrorState({
  icon = ErrorWarningLine,
  title,
  error,
  onRetry,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
