import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '@/hooks/useAppStore';
import { useContainer } from '@/hooks/useContainer';
import { hasErrorCode } from '@/lib/errors';
import { createGitOperations } from '@/stores/GitOperations';
import { createProjectsStore } from '@/stores/projectsStore';
import { showErrorToast, showToast } from '../ui/toast';

/** When a project opens, rolls back its interrupted checkout or pull, and tells the user. */
export function useUpdateRecovery(): void {
  const { t } = useTranslation();
  const operations = useContainer().get(createGitOperations);
  const projectId = useAppStore(createProjectsStore, (state) => state.activeProjectId);

  const recoverProject = useEffectEvent(async () => {
    try {
      if (await operations.rollBackInterruptedUpdate()) {
        showToast(t('errors.GIT_UPDATE_INTERRUPTED'), { tone: 'warning' });
      }
    } catch (error) {
      // The Workspace itself reports a server that does not start.
      if (!hasErrorCode(error, 'TOOLING_SERVER_STOPPED', 'RUNTIME_UNAVAILABLE'))
        showErrorToast(error);
    }
  });

  useEffect(() => {
    if (projectId !== null) void recoverProject();
  }, [projectId]);
}
