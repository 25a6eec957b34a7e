import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_RUNNING_PROCESSES, type ProcessRecord, type ProgramRequest } from '@/api/javaRuntime';
import { AppError } from '@/lib/errors';
import { buildJvmArguments } from '@/lib/jvm/buildJvmArguments';
import type { AppContainer } from './container';
import { createNotificationPermissionStore } from './notificationPermissionStore';
import { createSettingsStore } from './settingsStore';

interface ProcessRequest extends Omit<ProgramRequest, 'arguments'> {
  /** Everything after the common JVM flags: options, class path, main class, program arguments. */
  javaArguments: string[];
  /** Selects the common JVM flags. Defaults to `program`. */
  jvmKind?: 'program' | 'maven';
}

export interface ProcessStoreState {
  /** Every running and finished process, oldest first. */
  processes: ProcessRecord[];
  isLoaded: boolean;
  /** The processes that have a sub-tab in their project's Run panel. */
  tabIds: string[];
  selectedTabId: string | null;
  /** The processes that were asked to stop and have yet to end. */
  stoppingIds: string[];

  /** Reattaches to the supervisor's processes, which outlive the app's JavaScript. */
  loadProcesses(): Promise<void>;
  /** Starts a JVM and selects its sub-tab. PROCESS_LIMIT_REACHED, PROCESS_START_FAILED. */
  startProcess(request: ProcessRequest): Promise<ProcessRecord>;
  /** Resolves once the process has ended. */
  stopProcess(processId: string): Promise<void>;
  stopProjectProcesses(projectId: string): Promise<void>;
  /** Deletes the records and output of finished processes: all of them, or one project's. */
  removeFinishedProcesses(projectId?: string): Promise<void>;
  selectTab(processId: string): void;
  closeTab(processId: string): void;
}

export function isRunning({ state }: ProcessRecord): boolean {
  return state === 'starting' || state === 'running';
}

/** Counts all running processes, or those of `projectId`. */
export function selectRunningCount(state: ProcessStoreState, projectId?: string): number {
  return filterByProject(state.processes, projectId).filter(isRunning).length;
}

/** Refuses a start before its build. The supervisor, which enforces the limit, would do so after. */
export function assertProcessCapacity(state: ProcessStoreState): void {
  if (selectRunningCount(state) >= MAX_RUNNING_PROCESSES) {
    throw new AppError('PROCESS_LIMIT_REACHED', `${MAX_RUNNING_PROCESSES} processes are running`);
  }
}

export function selectProcess(
  state: ProcessStoreState,
  processId: string | null,
): ProcessRecord | undefined {
  return state.processes.find(({ id }) => id === processId);
}

export function selectTabProcesses(
  state: ProcessStoreState,
  projectId: string | null,
): ProcessRecord[] {
  return filterByProject(state.processes, projectId).filter(({ id }) => state.tabIds.includes(id));
}

/** Returns the process that the Run panel of `projectId` shows. */
export function selectShownProcess(
  state: ProcessStoreState,
  projectId: string | null,
): ProcessRecord | undefined {
  const processes = selectTabProcesses(state, projectId);
  return processes.find(({ id }) => id === state.selectedTabId) ?? processes.at(-1);
}

function filterByProject(processes: ProcessRecord[], projectId?: string | null): ProcessRecord[] {
  return processes.filter((record) => projectId === undefined || record.projectId === projectId);
}

/** A new process takes over the sub-tabs of finished runs of the same main class. */
function applyRecord(state: ProcessStoreState, record: ProcessRecord): Partial<ProcessStoreState> {
  if (selectProcess(state, record.id)) {
    return { processes: state.processes.map((old) => (old.id === record.id ? record : old)) };
  }
  const replacedIds = state.processes
    .filter((old) => old.projectId === record.projectId && old.mainClass === record.mainClass)
    .filter((old) => !isRunning(old))
    .map(({ id }) => id);
  return {
    processes: [...state.processes, record],
    tabIds: [...state.tabIds.filter((id) => !replacedIds.includes(id)), record.id],
    selectedTabId: record.id,
  };
}

export function createProcessStore(container: AppContainer): StoreApi<ProcessStoreState> {
  const { javaRuntime } = container.services;

  const store = createStore<ProcessStoreState>((set, get) => ({
    processes: [],
    isLoaded: false,
    tabIds: [],
    selectedTabId: null,
    stoppingIds: [],

    async loadProcesses() {
      const records = await javaRuntime.listProcesses();
      set((state) => {
        // A record that arrived as an event is at least as recent as its copy in the list.
        const unknownRecords = records.filter(({ id }) => !selectProcess(state, id));
        return {
          processes: [...unknownRecords, ...state.processes].sort(
            (first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt),
          ),
          tabIds: [...unknownRecords.filter(isRunning).map(({ id }) => id), ...state.tabIds],
          isLoaded: true,
        };
      });
    },

    async startProcess({ javaArguments, jvmKind = 'program', ...request }) {
      const runtime = await javaRuntime.prepare();
      const { locale, heapMb } = container.get(createSettingsStore).getState().settings;
      const jvmArguments = buildJvmArguments(runtime, { kind: jvmKind, locale, heapMb });
      const record = await javaRuntime.startProgram({
        ...request,
        arguments: [...jvmArguments, ...javaArguments],
      });
      if (!selectProcess(get(), record.id)) set(applyRecord(get(), record));
      void container.get(createNotificationPermissionStore).getState().requestIfUndetermined();
      return record;
    },

    async stopProcess(processId) {
      set({ stoppingIds: [...get().stoppingIds, processId] });
      try {
        await javaRuntime.stopProgram(processId);
      } finally {
        set({ stoppingIds: get().stoppingIds.filter((id) => id !== processId) });
      }
    },

    async stopProjectProcesses(projectId) {
      const records = filterByProject(await javaRuntime.listProcesses(), projectId);
      await Promise.all(records.filter(isRunning).map(({ id }) => get().stopProcess(id)));
    },

    async removeFinishedProcesses(projectId) {
      const records = filterByProject(await javaRuntime.listProcesses(), projectId);
      const finishedRecords = records.filter((record) => !isRunning(record));
      await Promise.all(finishedRecords.map(({ id }) => javaRuntime.removeProcess(id)));
    },

    selectTab(processId) {
      set({ selectedTabId: processId });
    },

    closeTab(processId) {
      set({ tabIds: get().tabIds.filter((id) => id !== processId) });
    },
  }));

  container.onDispose(
    javaRuntime.subscribe((event) => {
      if (event.type === 'changed') {
        store.setState((state) => applyRecord(state, event.record));
      } else if (event.type === 'removed') {
        store.setState(({ processes }) => ({
          processes: processes.filter(({ id }) => id !== event.processId),
        }));
      }
    }),
  );
  return store;
}
