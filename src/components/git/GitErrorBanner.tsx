import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import WifiOffLine from 'react-native-remix-icon/src/icons/WifiOffLine';
import { describeError } from '@/i18n/describeError';
import type { AppError } from '@/lib/errors';
import { Banner, type BannerProps } from '../ui/Banner';

interface GitErrorBannerProps extends Pick<
  BannerProps,
  'action' | 'secondaryAction' | 'onDismiss'
> {
  error: AppError;
}

export function GitErrorBanner({ error, ...props }: GitErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  const description = describeError(error);
  return error.code === 'OFFLINE' ? (
    <Banner
      tone="warning"
      icon={WifiOffLine}
      title={description}
      message={t('git.offlineHint')}
      {...props}
    />
  ) : (
    <Banner tone="error" message={description} {...props} />
  );
}
