import type { ReactNode } from 'react';
import WifiOffLine from 'react-native-remix-icon/src/icons/WifiOffLine';
import { describeErrorCode } from '@/i18n/describeError';
import type { AppError } from '@/lib/errors';
import { Banner } from '../ui/Banner';
import { ErrorBanner } from '../ui/ErrorBanner';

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
  if (error.code === 'OFFLINE') return <OfflineBanner offlineMessage={offlineMessage} {...props} />;
  return <ErrorBanner error={error} onRetry={onRetry} {...props} />;
}

export function OfflineBanner({ offlineMessage, ...props }: OfflineBannerProps): ReactNode {
  const title = describeErrorCode('OFFLINE');
  return (
    <Banner tone="warning" icon={WifiOffLine} title={title} message={offlineMessage} {...props} />
  );
}
