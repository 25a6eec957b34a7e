import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Progress } from '@/api/rpc/protocol';
import { compileRequest, type CompileParams, type CompileResult } from '@/api/tooling/build';
import { createUuid } from '@/lib/createUuid';
import { AppError, hasErrorCode } from '@/lib/errors';
import { isWithinDirectory, joinPath } from '@/lib/paths';
import { createBuildModelStore } from './buildModelStore';
import type { AppContainer } from './container';
import { createDiagnosticsStore } from './diagnosticsStore';
import { createDocumentsStore } from './documentsStore';
import { createPanelStore } from './panelStore';
import { createProjectQueue } from './projectQueue';
import { onActiveProjectChange } from './projectsStore';
import { createToolingClient } from './toolingClient';

/** The failures whose causes the Problems panel lists. */
const PROBLEM_CODES = ['COMPILATION_FAILED', 'BUILD_FILE_INVALID', 'MISSING_ARTIFACTS'];

export interface Snapshot extends CompileResult {
  /** Holds a copy of the classes, which no later build changes. */
  directory: string;
}

export interface CompileState {
  isCompiling: boolean;
  progress: Progress | null;
  /** Saves every buffer and compiles what changed. Any error in Problems is COMPILATION_FAILED. */
  compileProject(projectId: string, params?: CompileParams): Promise<CompileResult>;
  /**
   * Compiles, then calls `startProcess`, which must hand the snapshot's directory to the process
   * that it starts. If it rejects or returns null instead, the snapshot is deleted.
   */
  launchSnapshot<Process>(
    projectId: string,
    params: Pick<CompileParams, 'includeTests'>,
    startProcess: (snapshot: Snapshot) => Promise<Process>,
  ): Promise<Process>;
  cancelCompilation(): void;
}

export function createCompileStore(container: AppContainer): StoreApi<CompileState> {
  const { fileSystem, javaRuntime } = container.services;
  const tooling = container.get(createToolingClient);
  const diagnosticsStore = container.get(createDiagnosticsStore);
  const controllers = new Set<AbortController>();

  async function saveAndCompile(
    projectId: string,
    params: CompileParams,
    signal: AbortSignal,
  ): Promise<CompileResult> {
    await container.get(createDocumentsStore).getState().saveAll();
    const model = await container.get(createBuildModelStore).getState().waitUntilConfigured(params);

    // Listed errors can predate the last edit, so only the compiler's result blocks a run.
    const testRoots = model.modules.flatMap(({ testSourceRoots }) => testSourceRoots);
    const includeTests = params.includeTests ?? hasErrorsWithin(testRoots);
    const sendRequest = (): Promise<CompileResult> =>
      tooling.request(
        compileRequest,
        { ...params, includeTests },
        { signal, onProgress: (progress) => store.setState({ progress }) },
      );
    // javac cannot always be interrupted, and a cancelled build must not delay saves.
    const result = await container.get(createProjectQueue).enqueue(projectId, sendRequest, signal);
    if (signal.aborted) throw new AppError('CANCELLED', 'The compilation was cancelled');
    if (!result.success) {
      throw new AppError(
        'COMPILATION_FAILED',
        `javac reported ${result.diagnostics.length} errors`,
      );
    }
    return result;
  }

  function hasErrorsWithin(directories: string[]): boolean {
    return diagnosticsStore
      .getState()
      .listDiagnostics()
      .filter(({ severity }) => severity === 'error')
      .some(({ path }) => directories.some((directory) => isWithinDirectory(path, directory)));
  }

  const store = createStore<CompileState>((set, get) => ({
    isCompiling: false,
    progress: null,

    async compileProject(projectId, params = {}) {
      const controller = new AbortController();
      controllers.add(controller);
      set({ isCompiling: true });
      try {
        return await saveAndCompile(projectId, params, controller.signal);
      } catch (error) {
        if (hasErrorCode(error, ...PROBLEM_CODES)) {
          container.get(createPanelStore).getState().showPanel('problems');
        }
        throw error;
      } finally {
        controllers.delete(controller);
        set({ isCompiling: controllers.size > 0, progress: null });
      }
    },

    async launchSnapshot(projectId, params, startProcess) {
      const directory = joinPath(javaRuntime.directories.temporary, `classes-${createUuid()}`);
      let isHandedOver = false;
      try {
        const result = await get().compileProject(projectId, {
          ...params,
          snapshotDirectory: directory,
        });
        const process = await startProcess({ ...result, directory });
        isHandedOver = process !== null;
        return process;
      } finally {
        if (!isHandedOver) await fileSystem.deleteTree(directory);
      }
    },

    cancelCompilation() {
      for (const controller of controllers) controller.abort();
    },
  }));

  onActiveProjectChange(container, () => store.getState().cancelCompilation());
  return store;
}
