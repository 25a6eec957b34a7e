import type { ChangeSpec, Text } from '@codemirror/state';
import { AppError } from '@/lib/errors';
import { getFileName, isWithinDirectory, joinPath } from '@/lib/paths';
import type { BufferPool } from './BufferPool';
import { FileBuffer } from './FileBuffer';
import type { TabList } from './TabList';

export interface DocumentSession {
  projectId: string;
  pool: BufferPool;
  tabList: TabList;
}

/** Returns the open buffer of `path`, or a temporary one. Rejects unless the file is UTF-8. */
async function getUtf8Buffer(pool: BufferPool, path: string): Promise<FileBuffer> {
  const buffer = pool.findBuffer(path) ?? (await FileBuffer.loadFile(pool.directory, path));
  if (buffer.encoding !== 'utf-8') {
    throw new AppError('FILE_NOT_UTF8', `${path} is not valid UTF-8`, { name: getFileName(path) });
  }
  return buffer;
}

export async function readText({ pool }: DocumentSession, path: string): Promise<string> {
  return (await getUtf8Buffer(pool, path)).document.state.doc.toString();
}

export function editFile(
  { pool }: DocumentSession,
  path: string,
  createChanges: (text: Text) => ChangeSpec,
): Promise<void> {
  return pool.runTask(async () => {
    const buffer = await getUtf8Buffer(pool, path);
    buffer.document.dispatch({
      changes: createChanges(buffer.document.state.doc),
      userEvent: 'input.replace',
    });
    await buffer.saveText();
    buffer.assertSaveSucceeded();
  });
}

/** Runs `operation` on the queue, if `path` still has a buffer by then. */
export function updateBuffer(
  { pool }: DocumentSession,
  path: string,
  operation: (buffer: FileBuffer) => Promise<void>,
): Promise<void> {
  return pool.runTask(async () => {
    const buffer = pool.findBuffer(path);
    if (buffer) await operation(buffer);
  });
}

/** Saves the tab's buffer and closes it. The tab stays open if the buffer cannot be saved. */
export async function closeTab({ pool, tabList }: DocumentSession, path: string): Promise<void> {
  const buffer = pool.findBuffer(path);
  while (buffer?.isDirty && buffer.diskState !== 'deleted' && pool.findBuffer(path) === buffer) {
    await pool.saveBuffers();
    buffer.assertSaveSucceeded();
  }
  if (buffer) pool.removeBuffer(buffer);
  tabList.removeTab(buffer?.path ?? path);
}

/** Applies external changes to the tabs of `paths`. */
export async function compareWithDisk(
  { pool, tabList }: DocumentSession,
  paths: string[],
): Promise<void> {
  if (paths.length === 0) return;
  const { fileSystem, rootPath } = pool.directory;
  await pool.runTask(async () => {
    // A file that cannot be checked keeps its buffer, and the hash check of a save still protects it.
    await Promise.allSettled(
      paths.map(async (path) => {
        const buffer = pool.findBuffer(path);
        if (buffer) {
          await buffer.compareWithDisk();
        } else if (!(await fileSystem.getFileEntry(joinPath(rootPath, path)))) {
          tabList.removeDeletedTab(path);
        }
      }),
    );
  });
}

export function renamePath(
  { pool, tabList }: DocumentSession,
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  const { fileSystem, rootPath } = pool.directory;
  const mapPath = (path: string): string =>
    isWithinDirectory(path, sourcePath) ? targetPath + path.slice(sourcePath.length) : path;

  return pool.runTask(async () => {
    await fileSystem.move(joinPath(rootPath, sourcePath), joinPath(rootPath, targetPath));
    tabList.renameTabs(mapPath);
    for (const buffer of pool.listBuffers()) buffer.path = mapPath(buffer.path);
    pool.findBuffer(targetPath)?.document.setFileName(getFileName(targetPath));
  });
}

export function deletePath({ pool, tabList }: DocumentSession, deletedPath: string): Promise<void> {
  const { fileSystem, rootPath } = pool.directory;
  return pool.runTask(async () => {
    await fileSystem.deleteTree(joinPath(rootPath, deletedPath));
    for (const buffer of pool.listBuffers()) {
      if (isWithinDirectory(buffer.path, deletedPath)) pool.removeBuffer(buffer);
    }
    for (const path of tabList.listFilePaths()) {
      if (isWithinDirectory(path, deletedPath)) tabList.removeTab(path);
    }
  });
}

/** Writes a deleted file's unsaved text back. If the file exists again, that is a conflict. */
export function restoreDeletedFile(
  { pool, tabList }: DocumentSession,
  path: string,
): Promise<void> {
  return pool.runTask(async () => {
    const buffer = pool.deletedBuffers.find((candidate) => candidate.path === path);
    if (!buffer) return;
    const openBuffer = pool.findBuffer(path);
    if (openBuffer) {
      openBuffer.document.replaceText(buffer.document.state.doc);
      await openBuffer.saveText();
    } else {
      await buffer.compareWithDisk();
      if (buffer.diskState === 'deleted') await buffer.overwriteFile();
      pool.addBuffer(buffer);
    }
    pool.deletedBuffers = pool.deletedBuffers.filter((candidate) => candidate !== buffer);
    tabList.activateTab(path);
  });
}

export function discardDeletedFile({ pool }: DocumentSession, path: string): Promise<void> {
  return pool.runTask(async () => {
    pool.deletedBuffers = pool.deletedBuffers.filter((buffer) => buffer.path !== path);
  });
}
