import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { detectLayoutRequest } from '@/api/tooling/layout';
import { useAppStore } from '@/hooks/useAppStore';
import { useContainer } from '@/hooks/useContainer';
import { describeError } from '@/i18n/describeError';
import type { BuildChoice } from '@/lib/build/layout';
import type { Project } from '@/lib/projects/project';
import { createProjectsStore } from '@/stores/projectsStore';
import { createToolingClient } from '@/stores/toolingClient';
import { Dialog } from '../ui/Dialog';
import { Skeleton } from '../ui/Skeleton';
import { showErrorToast } from '../ui/toast';
import { BuildRootDialog } from './BuildRootDialog';
import { useAbortableQuery } from '@/hooks/useAbortableQuery';

interface ChangeBuildRootDialogProps {
  project: Project;
  onDismiss: () => void;
}

/** Detects the builds in an existing project, and records the one that the user chooses. */
export function ChangeBuildRootDialog({
  project: { id, rootPath },
  onDismiss,
}: ChangeBuildRootDialogProps): ReactNode {
  const { t } = useTranslation();
  const tooling = useContainer().get(createToolingClient);
  const updateProject = useAppStore(createProjectsStore, (state) => state.updateProject);
  const { data: layout, error } = useAbortableQuery(
    useCallback(
      (signal) => tooling.request(detectLayoutRequest, { directory: rootPath }, { signal }),
      [tooling, rootPath],
    ),
  );

  function chooseBuild(choice: BuildChoice): void {
    updateProject(id, choice).catch(showErrorToast);
    onDismiss();
  }

  if (layout)
    return (
      <BuildRootDialog choices={layout.buildRoots} onChoose={chooseBuild} onDismiss={onDismiss} />
    );
  return (
    <Dialog
      title={t('build.root.title')}
      message={error && describeError(error)}
      actions={[{ label: t('common.cancel'), onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      {!error && <Skeleton rowCount={2} />}
    </Dialog>
  );
}
