import { Directory, File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { AppError } from '@/lib/errors';
import { getFileName, toFileUri } from '@/lib/paths';
import type { FilePicker } from '../filePicker';

/** Mail and messaging apps often store a ZIP file under the last of these types. */
const ARCHIVE_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

export const deviceFilePicker: FilePicker = {
  async pickArchive() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: ARCHIVE_MIME_TYPES });
    if (file === null) throw new AppError('CANCELLED', 'The file picker was dismissed');
    return {
      // `name` is the end of a content URI, which for some providers is an id such as `msf:42`.
      name: /\.zip$/i.test(file.name) ? file.name.replace(/^.*:/, '') : null,
      size: file.size,
      copyTo: (targetPath) => copyDocument(file, targetPath).catch(throwAppError),
    };
  },

  saveArchive: (sourcePath) =>
    Directory.pickDirectoryAsync()
      .then((directory) => copyUnderUnusedName(sourcePath, directory))
      .catch(throwAppError),
};

async function copyDocument(document: File, targetPath: string): Promise<void> {
  const target = new File(toFileUri(targetPath));
  await document.copy(target);
  // `copy` transfers as many bytes as the descriptor's size, which is 0 if a provider returns a
  // pipe. `copyAsync` reads to the end, but blocks the thread that all Expo modules share.
  if (target.size === 0) await copyAsync({ from: document.uri, to: target.uri });
}

/** A copy takes its source's name, and only the attempt shows whether that name is in use. */
async function copyUnderUnusedName(sourcePath: string, directory: Directory): Promise<string> {
  const file = new File(toFileUri(sourcePath));
  for (let copyNumber = 2; ; copyNumber++) {
    try {
      await file.copy(directory);
      return file.name;
    } catch (error) {
      if (getErrorCode(error) !== 'ERR_DESTINATION_ALREADY_EXISTS') throw error;
      file.rename(getFileName(sourcePath).replace(/\.zip$/, `-${copyNumber}.zip`));
    }
  }
}

function throwAppError(error: unknown): never {
  const message = String(error);
  if (getErrorCode(error) === 'ERR_PICKER_CANCELLED') throw new AppError('CANCELLED', message);
  throw new AppError(message.includes('ENOSPC') ? 'LOW_STORAGE' : 'ARCHIVE_COPY_FAILED', message);
}

function getErrorCode(error: unknown): unknown {
  return (error as { code?: unknown }).code;
}
