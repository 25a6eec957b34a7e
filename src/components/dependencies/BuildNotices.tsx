import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '@/hooks/useAppStore';
import { createBuildModelStore } from '@/stores/buildModelStore';
import { createProjectsStore, selectActiveProject } from '@/stores/projectsStore';
import { ErrorBanner } from '../ui/ErrorBanner';
import { ProjectSettingNotice } from './ProjectSettingNotice';
import { ResolveNotice } from './ResolveNotice';

const NOTICE_CLASSES = 'mx-2 my-1';

/** The steps that the open project needs before it builds. */
export function BuildNotices(): ReactNode {
  const { t } = useTranslation();
  const project = useAppStore(createProjectsStore, selectActiveProject);
  const { model, loadError, reloadModel } = useAppStore(createBuildModelStore, (state) => state);

  // The Workspace reports a server that does not restart, and a restart reloads the model.
  if (loadError && loadError.code !== 'TOOLING_SERVER_STOPPED') {
    return (
      <ErrorBanner
        className={NOTICE_CLASSES}
        title={t('build.loadFailed')}
        error={loadError}
        onRetry={reloadModel}
      />
    );
  }
  if (!project || !model) return null;
  return (
    <>
      <ResolveNotice model={model} className={NOTICE_CLASSES} />
      <ProjectSettingNotice
        key={project.id}
        project={project}
        model={model}
        className={NOTICE_CLASSES}
      />
    </>
  );
}
