import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContainer } from '@/hooks/useContainer';
import type { Dependency } from '@/lib/build/buildModel';
import { createDependencyActions } from '@/stores/dependencyActions';
import { Dialog } from '../ui/Dialog';
import { Skeleton } from '../ui/Skeleton';
import { showErrorToast } from '../ui/toast';
import { useVersions } from './useVersions';
import { VersionMenu } from './VersionMenu';
import { VersionsFailure } from './VersionsFailure';

interface ChangeVersionDialogProps {
  dependency: Dependency;
  onDismiss: () => void;
}

export function ChangeVersionDialog({
  dependency,
  onDismiss,
}: ChangeVersionDialogProps): ReactNode {
  const { t } = useTranslation();
  const actions = useContainer().get(createDependencyActions);
  const versions = useVersions(dependency);
  const change = useAsyncAction(
    (version: string) => actions.changeVersion(dependency, version),
    showErrorToast,
  );

  if (versions.data?.length) {
    return (
      <VersionMenu
        versions={versions.data}
        selectedVersion={dependency.version}
        onSelect={change.run}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Dialog
      title={t('dependencies.changeVersion')}
      actions={[{ label: t('common.cancel'), onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      {versions.data || versions.error ? (
        <VersionsFailure versions={versions} />
      ) : (
        <Skeleton rowCount={3} />
      )}
    </Dialog>
  );
}
