import { AppError } from '@/lib/errors';
import { getFileName } from '@/lib/paths';
import type { FileSystem, FileVersion } from '../fileSystem';
import { batchText } from './batchText';
import { convertRejection } from './convertRejection';
import type { FileModule } from './runtimeModule';

/** The functions that expo-file-system provides on a phone. */
type LibraryFunctions = Pick<FileSystem, 'createDirectory' | 'getFileHash'>;

/** Assembling a batch and copying it to native code takes a fraction of a frame. */
const WRITE_BATCH_LENGTH = 128 * 1024;

export function createFileSystem(module: FileModule, library: LibraryFunctions): FileSystem {
  function stageBatch(stagedId: string | null, batch: string): Promise<string> {
    // JNI ends a string at U+0000, which would silently drop the rest of the batch.
    if (batch.includes('\0')) throw new AppError('TEXT_CONTAINS_NUL', 'text contains U+0000');
    return module.stageText(stagedId, batch);
  }

  async function writeInBatches(
    path: string,
    chunks: Iterable<string>,
    expectedHash: string | null,
  ): Promise<FileVersion> {
    const batches = batchText(chunks, WRITE_BATCH_LENGTH);
    const stagedId = await stageBatch(null, batches.next().value);
    for (const batch of batches) {
      await stageBatch(stagedId, batch);
    }
    return module.replaceWithStagedText(stagedId, path, expectedHash);
  }

  return {
    listDirectory: (path) => attachFileName(path, module.listDirectory(path)),
    getFileEntry: (path) => attachFileName(path, module.getFileEntry(path)),
    getFileHash: (path) => attachFileName(path, library.getFileHash(path)),
    createDirectory: (path) => attachFileName(path, library.createDirectory(path)),
    createFile: (path, text = '') => attachFileName(path, module.createFile(path, text)),
    move: (sourcePath, targetPath) =>
      attachFileName(targetPath, module.move(sourcePath, targetPath)).catch((error) => {
        if (error.code !== 'FILE_EXISTS') error.details.name = getFileName(sourcePath);
        throw error;
      }),
    deleteTree: (path) => attachFileName(path, module.deleteTree(path)),
    readTextFile: (path, encoding = 'utf-8') =>
      attachFileName(path, module.readTextFile(path, encoding)),
    writeTextFile: (path, text, expectedHash) =>
      attachFileName(
        path,
        writeInBatches(path, typeof text === 'string' ? [text] : text, expectedHash),
      ),
  };
}

function attachFileName<Result>(path: string, nativeCall: Promise<Result>): Promise<Result> {
  return convertRejection(nativeCall, { name: getFileName(path) });
}
