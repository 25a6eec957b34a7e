import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import DeleteBinLine from 'react-native-remix-icon/src/icons/DeleteBinLine';
import EditLine from 'react-native-remix-icon/src/icons/EditLine';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useContainer } from '@/hooks/useContainer';
import { validateProjectName } from '@/lib/projects/names';
import type { Project } from '@/lib/projects/project';
import { createProjectOperations } from '@/stores/projectOperations';
import { createProjectsStore } from '@/stores/projectsStore';
import { useArchiveMenuItems } from '../archive/useArchiveMenuItems';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Menu } from '../ui/Menu';
import { PromptDialog } from '../ui/PromptDialog';
import { showErrorToast } from '../ui/toast';

interface ProjectPromptProps {
  project: Project;
  onDismiss: () => void;
}

interface ProjectMenuProps extends ProjectPromptProps {
  onRename: () => void;
  onDelete: () => void;
}

export function ProjectMenu({
  project,
  onRename,
  onDelete,
  onDismiss,
}: ProjectMenuProps): ReactNode {
  const { t } = useTranslation();
  const archiveItems = useArchiveMenuItems(project);
  return (
    <Menu
      title={project.name}
      items={[
        { label: t('common.rename'), icon: EditLine, onPress: onRename },
        ...archiveItems,
        { label: t('common.delete'), icon: DeleteBinLine, isDestructive: true, onPress: onDelete },
      ]}
      onDismiss={onDismiss}
    />
  );
}

export function RenameProjectDialog({ project, onDismiss }: ProjectPromptProps): ReactNode {
  const { t } = useTranslation();
  const { renameProject } = useContainer().get(createProjectOperations);
  const projects = useAppStore(createProjectsStore, (state) => state.projects);
  const otherNames = projects.filter(({ id }) => id !== project.id).map(({ name }) => name);

  return (
    <PromptDialog
      title={t('projects.renameTitle')}
      label={t('projects.form.name')}
      initialValue={project.name}
      confirmLabel={t('common.rename')}
      validate={(name) => validateProjectName(name, otherNames)}
      onSubmit={(name) => renameProject(project, name)}
      onDismiss={onDismiss}
    />
  );
}

export function DeleteProjectDialog({ project, onDismiss }: ProjectPromptProps): ReactNode {
  const { t } = useTranslation();
  const { deleteProject } = useContainer().get(createProjectOperations);
  const deletion = useAsyncAction(() => deleteProject(project).then(onDismiss), showErrorToast);

  return (
    <ConfirmDialog
      isDestructive
      title={t('projects.deleteTitle', { name: project.name })}
      message={t('projects.deleteMessage')}
      confirmLabel={t('common.delete')}
      isBusy={deletion.isPending}
      onConfirm={deletion.run}
      onDismiss={onDismiss}
    />
  );
}
