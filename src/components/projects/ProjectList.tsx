import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '@/hooks/useAppStore';
import type { Project } from '@/lib/projects/project';
import { createProjectsStore } from '@/stores/projectsStore';
import { List } from '../ui/List';
import { SectionTitle } from '../ui/SectionTitle';
import { DeleteProjectDialog, ProjectMenu, RenameProjectDialog } from './ProjectPrompts';
import { ProjectRow } from './ProjectRow';

export function ProjectList(): ReactNode {
  const { t } = useTranslation();
  const projects = useAppStore(createProjectsStore, (state) => state.projects);
  const sortedProjects = useMemo(
    () =>
      [...projects].sort(
        (left, right) => Date.parse(right.lastOpenedAt) - Date.parse(left.lastOpenedAt),
      ),
    [projects],
  );
  const [prompt, setPrompt] = useState<{
    kind: 'menu' | 'rename' | 'delete';
    project: Project;
  } | null>(null);
  const closePrompt = (): void => setPrompt(null);

  return (
    <>
      <List
        data={sortedProjects}
        keyExtractor={(project) => project.id}
        ListHeaderComponent={<SectionTitle title={t('projects.title')} />}
        renderItem={({ item }) => (
          <ProjectRow
            project={item}
            onLongPress={() => setPrompt({ kind: 'menu', project: item })}
          />
        )}
      />
      {prompt?.kind === 'menu' && (
        <ProjectMenu
          project={prompt.project}
          onRename={() => setPrompt({ ...prompt, kind: 'rename' })}
          onDelete={() => setPrompt({ ...prompt, kind: 'delete' })}
          onDismiss={closePrompt}
        />
      )}
      {prompt?.kind === 'rename' && (
        <RenameProjectDialog project={prompt.project} onDismiss={closePrompt} />
      )}
      {prompt?.kind === 'delete' && (
        <DeleteProjectDialog project={prompt.project} onDismiss={closePrompt} />
      )}
    </>
  );
}
