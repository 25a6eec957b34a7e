import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/i18n/describeError';
import type { AppError } from '@/lib/errors';
import { Banner, type BannerProps } from './Banner';

interface ErrorBannerProps extends Pick<BannerProps, 'title' | 'onDismiss' | 'className'> {
  error: AppError;
  onRetry: () => void;
}

export function ErrorBanner({ error, onRetry, ...props }: ErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="error"
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
      {...props}
    />
  );
}
