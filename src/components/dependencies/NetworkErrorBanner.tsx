import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import WifiOffLine from 'react-native-remix-icon/src/icons/WifiOffLine';
import { describeError, describeErrorCode } from '@/i18n/describeError';
import type { AppError } from '@/lib/errors';
import { Banner } from '../ui/Banner';

interface OfflineBannerProps {
  /** Says what a connection is needed for. */
  offlineMessage: string;
  onDismiss?: () => void;
  className?: string;
}

interface NetworkErrorBannerProps extends OfflineBannerProps {
  error: AppError;
  onRetry: () => void;
}

export function NetworkErrorBanner({
  error,
  onRetry,
  offlineMessage,
  ...props
}: NetworkErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  if (error.code === 'OFFLINE') return <OfflineBanner offlineMessage={offlineMessage} {...props} />;
  return (
    <Banner
      tone="error"
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
      {...props}
    />
  );
}

export function OfflineBanner({ offlineMessage, ...props }: OfflineBannerProps): ReactNode {
  const title = describeErrorCode('OFFLINE');
  return (
    <Banner tone="warning" icon={WifiOffLine} title={title} message={offlineMessage} {...props} />
  );
}
