import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileEntry } from '@/api/fileSystem';
import { AppError } from '@/lib/errors';
import { joinPath } from '@/lib/paths';
import {
  createProjectRecord,
  projectSchema,
  type BuildType,
  type Project,
  type ProjectFields,
} from '@/lib/projects/project';
import type { AppContainer } from './container';
import { createPersistedValue } from './persistence';

export interface ProjectsState {
  projects: Project[];
  /** The project that is open in the Workspace. */
  activeProjectId: string | null;
  /**
   * Lists the project directories, which are the source of truth, with their records. The active
   * project stays listed without its directory, because it can hold unsaved text.
   */
  loadProjects(): Promise<void>;
  /** Records the directory `fields.name`, which already exists in the projects directory. */
  addProject(fields: ProjectFields): Promise<Project>;
  /** Applies `changes` at once. Resolves when they are stored. */
  updateProject(projectId: string, changes: Partial<Project>): Promise<void>;
  removeProject(projectId: string): Promise<void>;
  setActiveProject(projectId: string | null): void;
}

export function selectActiveProject(state: ProjectsState): Project | null {
  return state.projects.find(({ id }) => id === state.activeProjectId) ?? null;
}

export function getActiveProject(container: AppContainer): Project {
  const project = selectActiveProject(container.get(createProjectsStore).getState());
  if (!project) throw new AppError('NO_PROJECT_OPEN', 'activeProjectId is null');
  return project;
}

/** Calls `listener` whenever a project opens or closes, until `container` is disposed. */
export function onActiveProjectChange(container: AppContainer, listener: () => void): void {
  container.onDispose(
    container.get(createProjectsStore).subscribe((state, previousState) => {
      if (state.activeProjectId !== previousState.activeProjectId) listener();
    }),
  );
}

export function createProjectsStore(container: AppContainer): StoreApi<ProjectsState> {
  const { fileSystem, javaRuntime } = container.services;
  const projectsDirectory = javaRuntime.directories.projects;
  const storage = createPersistedValue({
    key: 'projects',
    version: 1,
    schema: z.array(projectSchema),
    defaultValue: [],
  });

  async function rebuildRecord({ name, mtime }: FileEntry): Promise<Project> {
    const entries = await fileSystem.listDirectory(joinPath(projectsDirectory, name));
    const modifiedAt = new Date(mtime).toISOString();
    return createProjectRecord(projectsDirectory, {
      name,
      buildType: inferBuildType(entries),
      createdAt: modifiedAt,
      lastOpenedAt: modifiedAt,
    });
  }

  /** Prefers `knownProjects` to the stored records, so that a rebuilt record keeps its id. */
  async function readProjects(knownProjects: Project[]): Promise<Project[]> {
    const [records, entries] = await Promise.all([
      storage.load(),
      fileSystem.listDirectory(projectsDirectory),
    ]);
    const storedProjects = records.map((record) => createProjectRecord(projectsDirectory, record));
    const projectsByName = new Map(
      [...storedProjects, ...knownProjects].map((project) => [project.name, project]),
    );
    return Promise.all(
      entries
        .filter(({ kind, name }) => kind === 'dir' && !name.startsWith('.'))
        .map((directory) => projectsByName.get(directory.name) ?? rebuildRecord(directory)),
    );
  }

  return createStore<ProjectsState>((set, get) => {
    async function saveProjects(projects: Project[]): Promise<void> {
      set({ projects });
      await storage.save(get().projects);
    }

    return {
      projects: [],
      activeProjectId: null,

      async loadProjects() {
        const knownProjects = get().projects;
        const projects = await readProjects(knownProjects);
        // A project that was created, renamed or updated meanwhile outdates what was read.
        if (get().projects !== knownProjects) return get().loadProjects();
        const activeProject = selectActiveProject(get());
        if (activeProject && !projects.includes(activeProject)) projects.push(activeProject);
        set({ projects });
      },

      async addProject(fields) {
        const project = createProjectRecord(projectsDirectory, fields);
        await saveProjects([
          ...get().projects.filter(({ name }) => name !== project.name),
          project,
        ]);
        return project;
      },

      updateProject: (projectId, changes) =>
        saveProjects(
          get().projects.map((project) =>
            project.id === projectId ? { ...project, ...changes } : project,
          ),
        ),

      removeProject: (projectId) =>
        saveProjects(get().projects.filter(({ id }) => id !== projectId)),

      setActiveProject: (activeProjectId) => set({ activeProjectId }),
    };
  });
}

function inferBuildType(rootEntries: FileEntry[]): BuildType {
  if (rootEntries.some(({ name }) => name === 'pom.xml')) return 'maven';
  return rootEntries.some(({ name }) => /^(build|settings)\.gradle(\.kts)?$/.test(name))
    ? 'gradle'
    : 'plain';
}
