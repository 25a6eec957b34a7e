import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { parseFileText } from '@/lib/documents/textFormat';
import { EditorDocument } from '@/lib/editor/EditorDocument';
import { AppError } from '@/lib/errors';
import type { AppContainer } from './container';
import * as operations from './documents/bufferOperations';
import type { DocumentsState, Tab } from './documents/documentsState';
import type { BufferSnapshot } from './documents/FileBuffer';
import { ProjectDocuments } from './documents/ProjectDocuments';
import { restoreTabs, storeTabs } from './documents/tabStorage';
import { createPanelStore } from './panelStore';
import { createProjectQueue } from './projectQueue';

export function selectActiveTab({ tabs, activePath }: DocumentsState): Tab | null {
  return tabs.find(({ path }) => path === activePath) ?? null;
}

/** The tabs and buffers of the open project. */
export function createDocumentsStore(container: AppContainer): StoreApi<DocumentsState> {
  const queue = container.get(createProjectQueue);
  /** By project id, the unsaved text of closed projects for which no recovery file could be written. */
  const retainedSnapshots = new Map<string, BufferSnapshot[]>();
  let session: ProjectDocuments | null = null;
  container.onDispose(() => session?.dispose());

  function getSession(): ProjectDocuments {
    if (!session) throw new AppError('CANCELLED', 'No project is open');
    return session;
  }

  function setReadOnly(isReadOnly: boolean): void {
    if (session) session.isReadOnly = isReadOnly;
    void session?.updateTabs();
  }

  /** Runs on every keystroke, so it keeps each value whose content is unchanged. */
  function publishState(): void {
    const state = store.getState();
    const tabs = (session?.listTabs() ?? []).map((tab, index) =>
      reuseIfEqual(state.tabs[index], tab),
    );
    const restorablePaths = session?.pool.deletedBuffers.map(({ path }) => path) ?? [];
    const nextState = {
      ...state,
      tabs: reuseIfEqual(state.tabs, tabs),
      activePath: session?.tabList.activeEntry?.path ?? null,
      closedPaths: session?.tabList.deletedPaths ?? [],
      restorablePaths: reuseIfEqual(state.restorablePaths, restorablePaths),
    };
    if (shallow(state, nextState)) return;
    store.setState(nextState);
    if (session) void storeTabs(session);
  }

  const store = createStore<DocumentsState>((_set, get) => ({
    tabs: [],
    activePath: null,
    closedPaths: [],
    restorablePaths: [],

    async openSession(project) {
      const newSession = new ProjectDocuments(container, project, publishState);
      const { pool, tabList } = newSession;
      const hasStoredTabs = await restoreTabs(newSession);
      await pool.restoreBuffers(retainedSnapshots.get(project.id));
      retainedSnapshots.delete(project.id);
      const recoveredPaths = pool.listBuffers().map(({ path }) => path);
      for (const path of recoveredPaths) tabList.activateTab(path);

      session = newSession;
      session.connectToServer();
      await session.updateTabs();
      await operations.compareWithDisk(newSession, recoveredPaths);
      await pool.saveBuffers();
      return hasStoredTabs;
    },

    async closeSession() {
      if (!session) return;
      const { pool, projectId } = session;
      await get().saveForBackground();
      // An empty task ends only after the earlier ones of both queues.
      await get().runReadOnly(() => queue.enqueue(projectId, async () => {}));
      if (!(await pool.writeRecoveryFiles())) {
        retainedSnapshots.set(
          projectId,
          pool.listDirtyBuffers().map((buffer) => buffer.getSnapshot()),
        );
      }
      session.dispose();
      session = null;
      publishState();
    },

    async openFile(path, position) {
      container.get(createPanelStore).getState().revealEditor();
      session?.tabList.activateTab(path, position);
      await session?.updateTabs();
    },

    async openReadOnlyDocument({ uri, title, text }, position) {
      const document = new EditorDocument((await parseFileText(text)).text, title);
      getSession().tabList.ensureTab(uri).library ??= { title, document };
      await get().openFile(uri, position);
    },

    async closeTab(path) {
      await operations.closeTab(getSession(), path);
      await session?.updateTabs();
    },

    getDocument: (path) => get().tabs.find((tab) => tab.path === path)?.document ?? undefined,

    getDocumentVersion(path) {
      const buffer = session?.pool.findBuffer(path);
      return buffer && session?.pool.sync.getVersion(buffer);
    },

    async saveAll() {
      const pool = session?.pool;
      await pool?.saveBuffers();
      for (const buffer of pool?.listBuffers() ?? []) buffer.assertSaveSucceeded();
    },

    async saveForBackground() {
      if (!session) return;
      // A build may hold the project's queue for long, and the recovery files do not wait for it.
      await Promise.all([
        session.pool.writeRecoveryFiles(),
        session.pool.saveBuffers(),
        storeTabs(session),
      ]);
    },

    async reloadFromDisk() {
      if (session) await operations.compareWithDisk(session, session.tabList.listFilePaths());
    },

    async runReadOnly(task) {
      return queue.enqueue(`${getSession().projectId}/readOnly`, async () => {
        setReadOnly(true);
        try {
          return await task();
        } finally {
          setReadOnly(false);
        }
      });
    },

    acknowledgeClosedPaths() {
      if (session) session.tabList.deletedPaths = [];
      publishState();
    },

    readText: async (path) => operations.readText(getSession(), path),
    editFile: async (path, createChanges) => operations.editFile(getSession(), path, createChanges),
    renamePath: async (source, target) => operations.renamePath(getSession(), source, target),
    deletePath: async (path) => operations.deletePath(getSession(), path),
    restoreDeletedFile: async (path) => operations.restoreDeletedFile(getSession(), path),
    discardDeletedFile: async (path) => operations.discardDeletedFile(getSession(), path),
    overwriteFile: async (path) =>
      operations.updateBuffer(getSession(), path, (buffer) => buffer.overwriteFile()),
    discardEdits: async (path) =>
      operations.updateBuffer(getSession(), path, (buffer) => buffer.discardEdits()),
    convertToUtf8: async (path) =>
      operations.updateBuffer(getSession(), path, (buffer) => buffer.convertToUtf8()),
  }));
  return store;
}

function reuseIfEqual<T>(previous: T, next: T): T {
  return shallow(previous, next) ? previous : next;
}
