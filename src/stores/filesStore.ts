import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  filesDidChangeNotification,
  listFilesRequest,
  type FileChanges,
} from '@/api/tooling/files';
import { typeKindsRequest } from '@/api/tooling/search';
import { toAppError, type AppError } from '@/lib/errors';
import { listAncestors } from '@/lib/files/explorerTree';
import type { FileNode, TypeKind } from '@/lib/files/fileNode';
import type { AppContainer } from './container';
import { createProjectsStore, onActiveProjectChange } from './projectsStore';
import { createToolingClient } from './toolingClient';

const TYPE_KIND_BATCH_MS = 30;

export interface FilesState {
  /**
   * The active project's file index by path; null until it loads. The map is replaced when an entry
   * is added or removed, and updated in place when only a file's content changes.
   */
  files: ReadonlyMap<string, FileNode> | null;
  loadError: AppError | null;
  expandedPaths: ReadonlySet<string>;
  typeKinds: Partial<Record<string, TypeKind>>;
  loadFiles(): Promise<void>;
  /** Updates `typeKinds[path]` if the file changed. Calls in quick succession share one request. */
  requestTypeKind(path: string): void;
  toggleDirectory(path: string): void;
  /** Expands `path` and the directories that contain it. */
  revealPath(path: string): void;
  collapseAll(): void;
}

export function createFilesStore(container: AppContainer): StoreApi<FilesState> {
  const tooling = container.get(createToolingClient);
  const projectsStore = container.get(createProjectsStore);
  const typeKindHashes = new Map<string, string | undefined>();
  const pendingTypePaths: string[] = [];
  let typeKindTimer: ReturnType<typeof setTimeout> | undefined;
  let nodes = new Map<string, FileNode>();
  /** The changes that arrived during the current listing, which may predate them. */
  let deferredChanges: FileChanges[] | null = null;

  const store = createStore<FilesState>((set, get) => ({
    files: null,
    loadError: null,
    expandedPaths: new Set(),
    typeKinds: {},

    async loadFiles() {
      const changesDuringLoad: FileChanges[] = [];
      deferredChanges = changesDuringLoad;
      if (projectsStore.getState().activeProjectId === null) return;
      set({ loadError: null });
      try {
        const listedNodes = await tooling.request(listFilesRequest, {});
        if (deferredChanges !== changesDuringLoad) return;
        deferredChanges = null;
        nodes = new Map(listedNodes.map((node) => [node.path, node]));
        set({ files: nodes });
        changesDuringLoad.forEach(applyChanges);
      } catch (error) {
        if (deferredChanges === changesDuringLoad) set({ loadError: toAppError(error) });
      }
    },

    requestTypeKind(path) {
      if (typeKindHashes.get(path) === nodes.get(path)?.hash) return;
      typeKindHashes.set(path, nodes.get(path)?.hash);
      if (pendingTypePaths.push(path) === 1)
        typeKindTimer = setTimeout(() => void loadTypeKinds(), TYPE_KIND_BATCH_MS);
    },

    toggleDirectory(path) {
      const expandedPaths = new Set(get().expandedPaths);
      if (expandedPaths.delete(path)) {
        set({ expandedPaths });
      } else {
        get().revealPath(path);
      }
    },

    revealPath(path) {
      set({ expandedPaths: new Set([...get().expandedPaths, path, ...listAncestors(path)]) });
    },

    collapseAll() {
      set({ expandedPaths: new Set() });
    },
  }));

  async function loadTypeKinds(): Promise<void> {
    const paths = pendingTypePaths.splice(0);
    try {
      const kinds = await tooling.request(typeKindsRequest, { paths });
      store.setState(({ typeKinds }) => ({ typeKinds: { ...typeKinds, ...kinds } }));
    } catch {
      // The rows keep the icon of a class, and ask again when they next appear.
      for (const path of paths) typeKindHashes.delete(path);
    }
  }

  function resetTypeKinds(): void {
    clearTimeout(typeKindTimer);
    pendingTypePaths.length = 0;
    typeKindHashes.clear();
  }

  function applyChanges({ changedNodes, deletedPaths }: FileChanges): void {
    const isNewEntry = ({ path, kind, linkTarget }: FileNode): boolean =>
      nodes.get(path)?.kind !== kind || nodes.get(path)?.linkTarget !== linkTarget;
    if (deletedPaths.length > 0 || changedNodes.some(isNewEntry)) nodes = new Map(nodes);
    for (const path of deletedPaths) nodes.delete(path);
    for (const node of changedNodes) nodes.set(node.path, node);
    store.setState({ files: nodes });
  }

  tooling.onStart(() => void store.getState().loadFiles());
  tooling.onNotification(filesDidChangeNotification, (changes) => {
    if (deferredChanges) {
      deferredChanges.push(changes);
    } else {
      applyChanges(changes);
    }
  });
  onActiveProjectChange(container, () => {
    resetTypeKinds();
    store.setState(store.getInitialState());
    void store.getState().loadFiles();
  });
  container.onDispose(resetTypeKinds);
  void store.getState().loadFiles();

  return store;
}
