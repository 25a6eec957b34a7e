import { filesDidChangeNotification } from '@/api/tooling/files';
import { hasErrorCode } from '@/lib/errors';
import { joinPath } from '@/lib/paths';
import type { Project } from '@/lib/projects/project';
import type { AppContainer } from './container';
import { createGitStore } from './gitStore';
import { createProjectsStore, onActiveProjectChange, selectActiveProject } from './projectsStore';
import { createToolingClient } from './toolingClient';

const BRANCH_PREFIX = 'ref: refs/heads/';
/** The HEAD file of a repository whose refs are in a reftable, which only JGit can read. */
const REFTABLE_HEAD = `${BRANCH_PREFIX}.invalid`;

interface CurrentRefTracker {
  /** Never rejects. */
  refreshAllProjects(): Promise<void>;
}

/**
 * Updates each project's `currentRef` after another app has moved HEAD. It reads `.git/HEAD`
 * itself, because a closed project has no tooling server.
 */
export function createCurrentRefTracker(container: AppContainer): CurrentRefTracker {
  const projectsStore = container.get(createProjectsStore);
  let activeHeadText: string | null = null;

  async function readHeadText({ rootPath }: Project): Promise<string | null> {
    try {
      const { fileSystem } = container.services;
      return (await fileSystem.readTextFile(joinPath(rootPath, '.git/HEAD'))).text.trim();
    } catch (error) {
      if (hasErrorCode(error, 'FILE_NOT_FOUND')) return null;
      throw error;
    }
  }

  async function refreshProject(project: Project): Promise<void> {
    const headText = await readHeadText(project);
    const { activeProjectId, updateProject } = projectsStore.getState();
    const isActive = project.id === activeProjectId;
    const hasActiveHeadMoved = isActive && headText !== activeHeadText;
    if (isActive) activeHeadText = headText;

    if (headText === null || (headText.startsWith(BRANCH_PREFIX) && headText !== REFTABLE_HEAD)) {
      const currentRef = headText?.slice(BRANCH_PREFIX.length) ?? null;
      if (currentRef !== project.currentRef) await updateProject(project.id, { currentRef });
    } else if (hasActiveHeadMoved) {
      // The server finds the tag of a detached HEAD.
      await container.get(createGitStore).getState().loadRepository();
    }
  }

  async function refreshProjects(projects: Project[]): Promise<void> {
    await Promise.allSettled(projects.map(refreshProject));
  }

  function refreshActiveProject(): void {
    const project = selectActiveProject(projectsStore.getState());
    if (project) void refreshProjects([project]);
  }

  onActiveProjectChange(container, () => {
    activeHeadText = null;
    refreshActiveProject();
  });
  container
    .get(createToolingClient)
    .onNotification(filesDidChangeNotification, refreshActiveProject);
  return { refreshAllProjects: () => refreshProjects(projectsStore.getState().projects) };
}
