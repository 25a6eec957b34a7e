import { createStore, type StoreApi } from 'zustand/vanilla';
import { configureProjectNotification } from '@/api/tooling/dependencies';
import { filesDidChangeNotification, listChangedPaths } from '@/api/tooling/files';
import {
  assertBuildable,
  listBuildDiagnostics,
  listMissingArtifacts,
} from '@/lib/build/buildFailures';
import type { BuildModel } from '@/lib/build/buildModel';
import { canAffectModel, keepValidModules } from '@/lib/build/modelChanges';
import { AppError, toAppError } from '@/lib/errors';
import { joinPath } from '@/lib/paths';
import type { Project } from '@/lib/projects/project';
import type { AppContainer } from './container';
import { createDiagnosticsStore } from './diagnosticsStore';
import { loadBuildModel } from './loadBuildModel';
import { createProjectsStore, getActiveProject, selectActiveProject } from './projectsStore';
import { createToolingClient } from './toolingClient';

export interface BuildModelState {
  /** The active project's model, from its saved build files and the local cache. */
  model: BuildModel | null;
  loadError: AppError | null;
  /** Resolves once the compiler has the model of the build files as they are on disk now. */
  getCurrentModel(): Promise<BuildModel>;
  /** Joins the load that opening the project started, or repeats it if it has failed. */
  waitForFirstModel(): Promise<BuildModel>;
  /** Like `getCurrentModel`, but rejects with BUILD_FILE_INVALID or MISSING_ARTIFACTS. */
  waitUntilConfigured(options?: { includeTests?: boolean }): Promise<BuildModel>;
  /** Loads the model again, although no build file changed. A failure sets `loadError`. */
  reloadModel(): Promise<void>;
}

export function createBuildModelStore(container: AppContainer): StoreApi<BuildModelState> {
  const { fileSystem } = container.services;
  const tooling = container.get(createToolingClient);
  const projectsStore = container.get(createProjectsStore);
  const diagnosticsStore = container.get(createDiagnosticsStore);
  let inputPaths: string[] = [];
  /** The hashes that `inputPaths` had before the last load, or null when the model is stale. */
  let loadedFingerprint: string | null = null;
  let runningRefresh: Promise<BuildModel> | null = null;
  let queuedRefresh: Promise<BuildModel> | null = null;

  const store = createStore<BuildModelState>((_, get) => ({
    model: null,
    loadError: null,
    getCurrentModel: enqueueRefresh,
    waitForFirstModel: () => queuedRefresh ?? runningRefresh ?? enqueueRefresh(),

    async waitUntilConfigured({ includeTests = false } = {}) {
      const { model } = get();
      // A Maven goal that is still running may have downloaded the missing artifacts.
      if (model && listMissingArtifacts(model, includeTests).length > 0) loadedFingerprint = null;
      const currentModel = await enqueueRefresh();
      assertBuildable(currentModel, includeTests);
      return currentModel;
    },

    async reloadModel() {
      loadedFingerprint = null;
      await Promise.allSettled([enqueueRefresh()]);
    },
  }));

  function findProject(): Project | null {
    return selectActiveProject(projectsStore.getState());
  }

  function isCurrentBuild(project: Project): boolean {
    return getBuildKey(findProject()) === getBuildKey(project);
  }

  /** Refreshes run one at a time. Calls made before the next one starts share it. */
  function enqueueRefresh(): Promise<BuildModel> {
    queuedRefresh ??= Promise.allSettled([runningRefresh]).then(() => {
      queuedRefresh = null;
      runningRefresh = refreshModel().finally(() => (runningRefresh = null));
      return runningRefresh;
    });
    return queuedRefresh;
  }

  async function refreshModel(): Promise<BuildModel> {
    const project = getActiveProject(container);
    try {
      const fingerprint = await computeFingerprint(project);
      const { model } = store.getState();
      if (model && fingerprint === loadedFingerprint) return model;
      loadedFingerprint = fingerprint;
      return await loadModel(project);
    } catch (error) {
      loadedFingerprint = null;
      if (isCurrentBuild(project)) store.setState({ loadError: toAppError(error) });
      throw error;
    }
  }

  async function computeFingerprint({ rootPath }: Project): Promise<string> {
    const hashes = inputPaths.map((path) => fileSystem.getFileHash(joinPath(rootPath, path)));
    return JSON.stringify(await Promise.all(hashes));
  }

  async function loadModel(project: Project): Promise<BuildModel> {
    const build = await loadBuildModel(container, project, 'offline');
    if (!isCurrentBuild(project)) {
      throw new AppError('CANCELLED', `Project ${project.id} closed or changed its build root`);
    }
    const model = keepValidModules(store.getState().model, build.model);
    inputPaths = build.inputPaths;
    store.setState({ model, loadError: null });
    diagnosticsStore.getState().setBuildDiagnostics(listBuildDiagnostics(project.id, model));
    configureCompiler();
    return model;
  }

  function configureCompiler(): void {
    const project = findProject();
    const { model } = store.getState();
    if (!project || !model) return;
    tooling.notify(configureProjectNotification, {
      modules: model.modules,
      languageLevel: project.languageLevel,
      excludedPaths: [...project.excludedPaths, ...model.excludedPaths],
      allowAnnotationProcessors: project.allowAnnotationProcessors,
    });
  }

  function reloadOpenProject(): void {
    if (findProject()) void store.getState().reloadModel();
  }

  tooling.onStart(() => {
    configureCompiler();
    if (!runningRefresh) reloadOpenProject();
  });
  tooling.onNotification(filesDidChangeNotification, (changes) => {
    const project = findProject();
    const { model } = store.getState();
    const isRelevant = (path: string): boolean =>
      !project || !model || canAffectModel(project.buildType, model, path);
    if (listChangedPaths(changes).some(isRelevant)) reloadOpenProject();
  });
  projectsStore.subscribe((state, previousState) => {
    const project = selectActiveProject(state);
    const previous = selectActiveProject(previousState);
    if (project === previous) return;
    if (getBuildKey(project) === getBuildKey(previous)) {
      configureCompiler();
      return;
    }
    inputPaths = [];
    store.setState({ model: null, loadError: null });
    reloadOpenProject();
  });

  reloadOpenProject();
  return store;
}

function getBuildKey(project: Project | null): string | null {
  return project && [project.id, project.buildType, project.buildRoot].join(':');
}
