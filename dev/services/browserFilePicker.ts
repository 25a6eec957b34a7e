import type { FilePicker } from '@/api/filePicker';
import { AppError } from '@/lib/errors';
import { getFileName } from '@/lib/paths';
import { downloadFile, uploadFile } from './browserRuntime';

/** The browser's file chooser and downloads, in place of Android's document pickers. */
export const browserFilePicker: FilePicker = {
  async pickArchive() {
    const file = await chooseFile();
    return { name: file.name, size: file.size, copyTo: (path) => uploadFile(path, file) };
  },

  async saveArchive(sourcePath) {
    const link = document.createElement('a');
    link.download = getFileName(sourcePath);
    link.href = URL.createObjectURL(await downloadFile(sourcePath));
    link.click();
    URL.revokeObjectURL(link.href);
    return link.download;
  },
};

function chooseFile(): Promise<File> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.zip';
  return new Promise((resolve, reject) => {
    function settleChoice(): void {
      const file = input.files?.[0];
      if (file) resolve(file);
      else reject(new AppError('CANCELLED', 'The file chooser was dismissed'));
    }
    input.addEventListener('change', settleChoice);
    input.addEventListener('cancel', settleChoice);
    input.click();
  });
}
