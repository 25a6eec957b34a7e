import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import GitRepositoryLine from 'react-native-remix-icon/src/icons/GitRepositoryLine';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContainer } from '@/hooks/useContainer';
import type { AppError } from '@/lib/errors';
import { createGitOperations } from '@/stores/GitOperations';
import { createGitStore } from '@/stores/gitStore';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { showErrorToast } from '../ui/toast';
import { GitDialogs } from './GitDialogs';
import { RepositoryView } from './RepositoryView';
import { useGitController } from './useGitController';
import { useUpdateRecovery } from './useUpdateRecovery';

const SHEET_HEIGHT = 680;

interface GitSheetProps {
  visible: boolean;
  onDismiss: () => void;
}

/** Keep it mounted while hidden: a fetch or push then continues, and a failure shows as a toast. */
export function GitSheet({ visible, onDismiss }: GitSheetProps): ReactNode {
  const { t } = useTranslation();
  const operations = useContainer().get(createGitOperations);
  const status = useAppStore(createGitStore, (state) => state.status);
  const controller = useGitController();
  useUpdateRecovery();

  const reportHiddenFailure = useEffectEvent((error: AppError) => {
    if (!visible) showErrorToast(error);
  });
  useEffect(() => {
    if (controller.error) reportHiddenFailure(controller.error);
  }, [controller.error]);

  useEffect(() => {
    if (visible) void operations.refreshRepository();
  }, [visible, operations]);

  return (
    <>
      <Sheet visible={visible} label={t('git.title')} height={SHEET_HEIGHT} onDismiss={onDismiss}>
        {status ? (
          <RepositoryView status={status} controller={controller} onDismiss={onDismiss} />
        ) : (
          <UnloadedRepository />
        )}
      </Sheet>
      {status && <GitDialogs status={status} controller={controller} />}
    </>
  );
}

function UnloadedRepository(): ReactNode {
  const { t } = useTranslation();
  const operations = useContainer().get(createGitOperations);
  const loadError = useAppStore(createGitStore, (state) => state.loadError);
  const initialization = useAsyncAction(() => operations.initRepository(), showErrorToast);
  const refresh = useAsyncAction(() => operations.refreshRepository());

  if (loadError === null || refresh.isPending) return <Skeleton rowCount={6} />;
  if (loadError.code === 'GIT_NOT_A_REPOSITORY') {
    return (
      <EmptyState
        icon={GitRepositoryLine}
        title={t('git.init.title')}
        message={t('git.init.message')}
        action={{
          label: t('git.init.action'),
          loading: initialization.isPending,
          onPress: initialization.run,
        }}
      />
    );
  }
  return <ErrorState title={t('git.loadFailed')} error={loadError} onRetry={refresh.run} />;
}
