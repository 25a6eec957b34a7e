import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import FolderWarningLine from 'react-native-remix-icon/src/icons/FolderWarningLine';
import { useAppStore } from '@/hooks/useAppStore';
import { useProjectSession } from '@/hooks/useProjectSession';
import type { Project } from '@/lib/projects/project';
import { createDocumentsStore } from '@/stores/documentsStore';
import { createProjectsStore } from '@/stores/projectsStore';
import { createWorkspaceStore } from '@/stores/workspaceStore';
import { ErrorState } from '../ui/ErrorState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { DeletedFileNotice } from './FileNotices';
import { WorkspaceContent } from './WorkspaceContent';
import { WorkspaceDrawer } from './WorkspaceDrawer';

export function WorkspaceScreen(): ReactNode {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useAppStore(createProjectsStore, (state) =>
    state.projects.find(({ id }) => id === projectId),
  );
  const isActive = useAppStore(createProjectsStore, (state) => state.activeProjectId === projectId);
  const projectError = useAppStore(createWorkspaceStore, (state) => state.projectError);
  const openProject = useAppStore(createWorkspaceStore, (state) => state.openProject);
  useProjectSession(projectId);

  if (project && isActive && !projectError) return <OpenWorkspace project={project} />;
  return (
    <Screen>
      <Header title={project?.name ?? t('common.appName')} />
      <DeletedFileNotice />
      {projectError ? (
        <ErrorState
          icon={FolderWarningLine}
          title={t('workspace.cannotOpenProject')}
          error={projectError}
          onRetry={() => void openProject(projectId)}
        />
      ) : (
        <Skeleton rowCount={8} />
      )}
    </Screen>
  );
}

function OpenWorkspace({ project }: { project: Project }): ReactNode {
  const hasTabs = useAppStore(createDocumentsStore, (state) => state.tabs.length > 0);
  const [isDrawerOpen, setIsDrawerOpen] = useState(!hasTabs);
  return (
    <WorkspaceDrawer project={project} isOpen={isDrawerOpen} onOpenChange={setIsDrawerOpen}>
      <WorkspaceContent project={project} onOpenDrawer={() => setIsDrawerOpen(true)} />
    </WorkspaceDrawer>
  );
}
