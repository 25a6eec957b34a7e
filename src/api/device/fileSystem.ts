import { requireNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import { AppError, toAppError } from '@/lib/errors';
import { toFileUri } from '@/lib/paths';
import type { FileSystem } from '../fileSystem';
import { createFileSystem } from '../runtime/createFileSystem';
import type { FileModule } from '../runtime/runtimeModule';

const LOW_STORAGE_BYTES = 1024 * 1024;

export function createDeviceFileSystem(): FileSystem {
  return createFileSystem(requireNativeModule<FileModule>('JavaRuntime'), {
    createDirectory,
    getFileHash,
  });
}

async function createDirectory(path: string): Promise<void> {
  try {
    new Directory(toFileUri(path)).create({ intermediates: true, idempotent: true });
  } catch (error) {
    throw new AppError(diagnoseCreationFailure(path), toAppError(error).message);
  }
}

/** expo-file-system does not say why it could not create a directory. */
function diagnoseCreationFailure(path: string): string {
  if (new File(toFileUri(path)).exists) return 'FILE_EXISTS';
  return Paths.availableDiskSpace < LOW_STORAGE_BYTES ? 'LOW_STORAGE' : 'FILE_IO_FAILED';
}

/** `File.md5` would block the JavaScript thread, and reports an unreadable file as a missing one. */
async function getFileHash(path: string): Promise<string | null> {
  const uri = toFileUri(path);
  // For a directory, `getInfoAsync` would add up the sizes of the whole tree.
  if (!new File(uri).exists) return null;
  try {
    const info = await getInfoAsync(uri, { md5: true });
    return info.exists ? (info.md5 ?? null) : null;
  } catch (error) {
    throw new AppError('FILE_IO_FAILED', toAppError(error).message);
  }
}
