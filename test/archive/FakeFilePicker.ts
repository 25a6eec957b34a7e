import { copyFile, stat } from 'node:fs/promises';
import path from 'node:path';
import type { FilePicker } from '@/api/filePicker';
import { AppError } from '@/lib/errors';
import { createTemporaryDirectory } from '../support/files';

/** Saves an archive to a temporary directory, and picks the one that it saved last. */
export class FakeFilePicker implements FilePicker {
  /** While this is null, the picker acts as if dismissed. */
  archivePath: string | null = null;

  async pickArchive() {
    const { archivePath } = this;
    if (archivePath === null) throw new AppError('CANCELLED', 'archivePath is null');
    return {
      name: path.basename(archivePath),
      size: (await stat(archivePath)).size,
      copyTo: (targetPath: string) => copyFile(archivePath, targetPath),
    };
  }

  async saveArchive(sourcePath: string) {
    this.archivePath = path.join(createTemporaryDirectory(), path.basename(sourcePath));
    await copyFile(sourcePath, this.archivePath);
    return path.basename(sourcePath);
  }
}
