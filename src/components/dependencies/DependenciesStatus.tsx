import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/useIsOnline';
import { findBuildFileError } from '@/lib/build/buildFailures';
import type { BuildModel } from '@/lib/build/buildModel';
import { Banner } from '../ui/Banner';
import { NetworkErrorBanner, OfflineBanner } from './NetworkErrorBanner';
import { useResolve } from './useResolve';
import { useShowDeclaration } from './useShowDeclaration';

const BANNER_CLASSES = 'mx-4 mt-3';

/** Says what keeps the dependencies from being resolved, if anything does. */
export function DependenciesStatus({ model }: { model: BuildModel }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { error, startResolve } = useResolve();
  const showDeclaration = useShowDeclaration();
  const buildFileError = findBuildFileError(model);
  const count = model.missingArtifacts.length;
  const offlineMessage =
    count > 0 ? t('dependencies.offline.missing', { count }) : t('dependencies.offline.download');

  if (buildFileError) {
    const { path, line } = buildFileError;
    return (
      <Banner
        tone="error"
        className={BANNER_CLASSES}
        message={t('errors.BUILD_FILE_INVALID', { path, line })}
        action={{
          label: t('dependencies.showError'),
          onPress: () => showDeclaration(buildFileError),
        }}
      />
    );
  }
  if (!isOnline)
    return <OfflineBanner className={BANNER_CLASSES} offlineMessage={offlineMessage} />;
  return (
    error && (
      <NetworkErrorBanner
        className={BANNER_CLASSES}
        error={error}
        offlineMessage={offlineMessage}
        onRetry={startResolve}
      />
    )
  );
}
