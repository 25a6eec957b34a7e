import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { NetworkErrorBanner } from './NetworkErrorBanner';
import type { Query } from '@/hooks/useAbortableQuery';

/** Says why a finished query for `versions` gave none. Renders nothing otherwise. */
export function VersionsFailure({ versions }: { versions: Query<string[]> }): ReactNode {
  const { t } = useTranslation();
  if (versions.error) {
    return (
      <NetworkErrorBanner
        error={versions.error}
        offlineMessage={t('dependencies.offline.versions')}
        onRetry={versions.retry}
      />
    );
  }
  return (
    versions.data?.length === 0 && <Banner tone="warning" message={t('dependencies.noVersions')} />
  );
}
