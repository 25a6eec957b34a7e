import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import DownloadCloud2Line from 'react-native-remix-icon/src/icons/DownloadCloud2Line';
import { useAppStore } from '@/hooks/useAppStore';
import { listMissingArtifacts } from '@/lib/build/buildFailures';
import type { BuildModel } from '@/lib/build/buildModel';
import { isTestSource } from '@/lib/build/modelQueries';
import { createDocumentsStore } from '@/stores/documentsStore';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { NetworkErrorBanner } from './NetworkErrorBanner';
import { ResolveProgress } from './ResolveProgress';
import { useResolve } from './useResolve';

interface ResolveNoticeProps {
  model: BuildModel;
  className: string;
}

/** Offers Resolve while libraries are missing. Test libraries count only while a test is shown. */
export function ResolveNotice({ model, className }: ResolveNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { progress, error, startResolve, cancelResolve, clearError } = useResolve();
  const isTestShown = useAppStore(
    createDocumentsStore,
    ({ activePath }) => activePath !== null && isTestSource(model, activePath),
  );
  // A build that fails for missing libraries reloads the model, which brings the notice back.
  const [dismissedModel, setDismissedModel] = useState<BuildModel | null>(null);
  const count = listMissingArtifacts(model, isTestShown).length;

  if (progress) {
    return (
      <View className={`flex-row items-center gap-1 ${className}`}>
        <View className="flex-1">
          <ResolveProgress progress={progress} />
        </View>
        <IconButton icon={CloseLine} label={t('common.cancel')} onPress={cancelResolve} />
      </View>
    );
  }
  if (error) {
    return (
      <NetworkErrorBanner
        className={className}
        error={error}
        offlineMessage={t('dependencies.offline.download')}
        onRetry={startResolve}
        onDismiss={clearError}
      />
    );
  }
  if (count === 0 || model === dismissedModel) return null;
  return (
    <Banner
      tone="warning"
      icon={DownloadCloud2Line}
      className={className}
      message={t('build.notices.missing', { count })}
      action={{ label: t('dependencies.resolve'), onPress: startResolve }}
      onDismiss={() => setDismissedModel(model)}
    />
  );
}
