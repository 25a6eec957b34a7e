import { createUuid } from '@/lib/createUuid';
import { AppError } from '@/lib/errors';
import { joinPath } from '@/lib/paths';
import { getProjectCacheDirectory } from '@/lib/projects/cacheDirectory';
import { validateProjectName } from '@/lib/projects/names';
import type { Project } from '@/lib/projects/project';
import {
  getMainClass,
  listEmptyDirectories,
  renderProjectFiles,
  type ProjectTemplate,
} from '@/lib/projects/templates';
import type { AppContainer } from './container';
import { createProcessStore, selectRunningCount } from './processStore';
import { createProjectQueue } from './projectQueue';
import { createProjectsStore } from './projectsStore';
import { createSettingsStore } from './settingsStore';
import { createWorkspaceStore } from './workspaceStore';

/** The operations on a project's directory. Each completes or leaves everything as it was. */
interface ProjectOperations {
  createProject(template: ProjectTemplate): Promise<Project>;
  renameProject(project: Project, name: string): Promise<void>;
  deleteProject(project: Project): Promise<void>;
}

export function createProjectOperations(container: AppContainer): ProjectOperations {
  const { fileSystem } = container.services;
  const { directories } = container.services.javaRuntime;
  const projectsStore = container.get(createProjectsStore);
  const processStore = container.get(createProcessStore);
  const queue = container.get(createProjectQueue);

  function assertNameIsAvailable(name: string, ownProjectId?: string): void {
    const otherProjects = projectsStore.getState().projects.filter(({ id }) => id !== ownProjectId);
    const errorCode = validateProjectName(
      name,
      otherProjects.map((project) => project.name),
    );
    if (errorCode) throw new AppError(errorCode, `Project name "${name}" is not available`);
  }

  return {
    async createProject(template) {
      const { name, buildType } = template;
      assertNameIsAvailable(name);
      const { tabWidth } = container.get(createSettingsStore).getState().settings;
      const stagingDirectory = joinPath(directories.staging, createUuid());
      try {
        for (const file of renderProjectFiles(template, tabWidth)) {
          await fileSystem.createFile(joinPath(stagingDirectory, file.path), file.text);
        }
        for (const directory of listEmptyDirectories(template)) {
          await fileSystem.createDirectory(joinPath(stagingDirectory, directory));
        }
        await fileSystem.move(stagingDirectory, joinPath(directories.projects, name));
      } catch (error) {
        await fileSystem.deleteTree(stagingDirectory);
        throw error;
      }
      return projectsStore
        .getState()
        .addProject({ name, buildType, mainClass: getMainClass(template) });
    },

    renameProject: (project, name) =>
      queue.enqueue(project.id, async () => {
        if (name === project.name) return;
        assertNameIsAvailable(name, project.id);
        if (selectRunningCount(processStore.getState(), project.id) > 0) {
          throw new AppError(
            'PROJECT_HAS_RUNNING_PROCESS',
            `Project ${project.id} has a running process`,
          );
        }
        const rootPath = joinPath(directories.projects, name);
        await fileSystem.deleteTree(getProjectCacheDirectory(directories, project.rootPath));
        await fileSystem.move(project.rootPath, rootPath);
        try {
          await projectsStore.getState().updateProject(project.id, { name, rootPath });
        } catch (error) {
          await fileSystem.move(rootPath, project.rootPath);
          await projectsStore.getState().updateProject(project.id, project);
          throw error;
        }
      }),

    async deleteProject(project) {
      await processStore.getState().stopProjectProcesses(project.id);
      const { closeProject, deleteProjectState } = container.get(createWorkspaceStore).getState();
      await closeProject(project.id);
      // The files go first: on a full disk, even removing a stored record fails.
      await queue.enqueue(project.id, async () => {
        await fileSystem.deleteTree(project.rootPath);
        await fileSystem.deleteTree(getProjectCacheDirectory(directories, project.rootPath));
      });
      await deleteProjectState(project.id);
      await processStore.getState().removeFinishedProcesses(project.id);
      await projectsStore.getState().removeProject(project.id);
    },
  };
}
