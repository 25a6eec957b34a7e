import { getFileName } from '@/lib/paths';
import type { FileSystem, FileVersion } from '../fileSystem';
import { batchText } from './batchText';
import { convertRejection } from './convertRejection';
import type { FileModule } from './runtimeModule';

/** The module's functions, and the two that expo-file-system provides on a phone. */
export type FileFunctions = FileModule & Pick<FileSystem, 'createDirectory' | 'getFileHash'>;

/** Assembling a batch and copying it to native code takes a fraction of a frame. */
const WRITE_BATCH_LENGTH = 128 * 1024;

export function createFileSystem(functions: FileFunctions): FileSystem {
  async function writeInBatches(
    path: string,
    chunks: Iterable<string>,
    expectedHash: string | null,
  ): Promise<FileVersion> {
    const batches = batchText(chunks, WRITE_BATCH_LENGTH);
    const stagedId = await functions.stageText(null, batches.next().value);
    for (const batch of batches) {
      await functions.stageText(stagedId, batch);
    }
    return functions.replaceWithStagedText(stagedId, path, expectedHash);
  }

  return {
    listDirectory: (path) => attachFileName(path, functions.listDirectory(path)),
    getFileEntry: (path) => attachFileName(path, functions.getFileEntry(path)),
    getFileHash: (path) => attachFileName(path, functions.getFileHash(path)),
    createDirectory: (path) => attachFileName(path, functions.createDirectory(path)),
    createFile: (path, text = '') => attachFileName(path, functions.createFile(path, text)),
    move: (sourcePath, targetPath) =>
      attachFileName(targetPath, functions.move(sourcePath, targetPath)).catch((error) => {
        if (error.code !== 'FILE_EXISTS') error.details.name = getFileName(sourcePath);
        throw error;
      }),
    deleteTree: (path) => attachFileName(path, functions.deleteTree(path)),
    readTextFile: (path, encoding = 'utf-8') =>
      attachFileName(path, functions.readTextFile(path, encoding)),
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
