import { refreshFilesRequest } from '@/api/tooling/files';
import {
  isTypeKeyword,
  getRenameTarget,
  listMoves,
  renderTypeSource,
  resolveEntryPath,
  type EntryTarget,
} from '@/lib/files/entryNames';
import { getTypeName, listAncestors, type ExplorerNode } from '@/lib/files/explorerTree';
import { collectRoots, getPackageName, type ProjectRoots } from '@/lib/files/projectRoots';
import { getParentPath, isWithinDirectory, joinPath } from '@/lib/paths';
import { createBuildModelStore } from './buildModelStore';
import type { AppContainer } from './container';
import { createDocumentsStore } from './documentsStore';
import { createFilesStore } from './filesStore';
import { getActiveProject } from './projectsStore';
import { createRefactorings } from './refactorings';
import { renamePackage } from './renamePackage';
import { createSettingsStore } from './settingsStore';
import { createToolingClient } from './toolingClient';

/** The explorer's changes to the active project's files. Each takes a name that is already valid. */
interface EntryOperations {
  /** Creates the entry, and opens it if it is a file. */
  createEntry(target: EntryTarget, name: string): Promise<void>;
  renameEntry(node: ExplorerNode, name: string): Promise<void>;
  deleteEntry(node: ExplorerNode): Promise<void>;
}

export function createEntryOperations(container: AppContainer): EntryOperations {
  const { fileSystem } = container.services;
  const documents = container.get(createDocumentsStore).getState();

  function getAbsolutePath(path: string): string {
    return joinPath(getActiveProject(container).rootPath, path);
  }

  function getRoots(): ProjectRoots {
    return collectRoots(container.get(createBuildModelStore).getState().model?.modules ?? []);
  }

  /** Shows a change in the explorer at once, without waiting for the watcher's debounce. */
  async function publishChange(path: string, ...otherPaths: string[]): Promise<void> {
    container.get(createFilesStore).getState().revealPath(path);
    // The change itself has succeeded, and a server that restarts lists the files again.
    await Promise.allSettled([
      container
        .get(createToolingClient)
        .request(refreshFilesRequest, { paths: [path, ...otherPaths] }),
    ]);
  }

  async function createTypeFile(keyword: string, path: string): Promise<void> {
    const { tabWidth } = container.get(createSettingsStore).getState().settings;
    const packageName = getPackageName(getRoots(), getParentPath(path)) ?? '';
    const source = renderTypeSource(keyword, packageName, getTypeName(path) ?? '', tabWidth);
    await fileSystem.createFile(getAbsolutePath(path), source);
    await documents.openFile(path, { line: source.split('\n').indexOf('}'), col: tabWidth + 1 });
  }

  async function moveEntry({ kind, path }: ExplorerNode, targetPath: string): Promise<void> {
    const { renameJavaFile, renamePath } = container.get(createRefactorings);
    const roots = getRoots();
    const [oldPackage, newPackage] = [
      getPackageName(roots, path),
      getPackageName(roots, targetPath),
    ];
    const newTypeName = getTypeName(targetPath);
    if (kind === 'type' && newTypeName) {
      await renameJavaFile(path, newTypeName);
    } else if (kind === 'package' && oldPackage && newPackage) {
      await renamePackage(container, roots, oldPackage, newPackage);
    } else {
      for (const move of listMoves(path, targetPath)) await renamePath(...move);
    }
  }

  /** Removes what remains of a compacted chain whose innermost directory has moved. */
  async function deleteEmptyChain({ path, chainStartPath }: ExplorerNode): Promise<void> {
    for (const directory of listAncestors(path).filter((ancestor) =>
      isWithinDirectory(ancestor, chainStartPath),
    )) {
      if ((await fileSystem.listDirectory(getAbsolutePath(directory))).length > 0) return;
      await fileSystem.deleteTree(getAbsolutePath(directory));
    }
  }

  return {
    async createEntry(target, name) {
      const path = resolveEntryPath(target, name);
      if (isTypeKeyword(target.kind)) {
        await createTypeFile(target.kind, path);
      } else if (target.kind === 'file') {
        await fileSystem.createFile(getAbsolutePath(path));
        await documents.openFile(path);
      } else {
        await fileSystem.createDirectory(getAbsolutePath(path));
      }
      await publishChange(path);
    },

    async renameEntry(node, name) {
      const targetPath = resolveEntryPath(getRenameTarget(node), name);
      if (targetPath === node.path) return;
      await moveEntry(node, targetPath);
      await deleteEmptyChain(node);
      await publishChange(targetPath, node.chainStartPath);
    },

    async deleteEntry({ chainStartPath }) {
      await documents.deletePath(chainStartPath);
      await publishChange(chainStartPath);
    },
  };
}
