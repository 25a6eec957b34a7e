import { Directory, File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { deviceFilePicker } from './filePicker';

/** Resolves with the number of bytes copied. */
const mockCopy = jest.fn().mockResolvedValue(100);

jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: class {
    static pickFileAsync = jest.fn();
    uri: string;
    name: string;

    constructor(uri: string) {
      this.uri = uri;
      this.name = decodeURIComponent(uri).replace(/.*\//, '');
    }

    rename(name: string) {
      this.name = name;
    }

    async copy(target: { uri: string; size: number }) {
      target.size = await mockCopy(this.name, target.uri);
    }
  },
}));

function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

function pickDocument(documentId: string | null) {
  const result =
    documentId && new File(`content://provider/document/${encodeURIComponent(documentId)}`);
  (File.pickFileAsync as jest.Mock).mockResolvedValue({ result, canceled: result === null });
  return deviceFilePicker.pickArchive();
}

test.each([
  ['primary:Download/Año.zip', 'Año.zip'],
  ['primary:lab.zip', 'lab.zip'],
  ['msf:42', null],
])('reads the name of document %s', async (documentId, expectedName) => {
  expect((await pickDocument(documentId)).name).toBe(expectedName);
});

test('copies a picked archive to a file URI', async () => {
  await (await pickDocument('msf:42')).copyTo('/staging/a b.zip');

  expect(mockCopy).toHaveBeenLastCalledWith('msf:42', 'file:///staging/a%20b.zip');
  expect(copyAsync).not.toHaveBeenCalled();
});

test('streams a picked archive whose first copy is empty, as that of a pipe is', async () => {
  mockCopy.mockResolvedValueOnce(0);

  await (await pickDocument('42')).copyTo('/staging/a.zip');

  expect(copyAsync).toHaveBeenCalledWith({
    from: 'content://provider/document/42',
    to: 'file:///staging/a.zip',
  });
});

test('reports a full disk during the copy', async () => {
  mockCopy.mockRejectedValueOnce(new Error('write failed: ENOSPC (No space left on device)'));

  const copy = (await pickDocument('msf:42')).copyTo('/staging/a.zip');

  await expect(copy).rejects.toMatchObject({ code: 'LOW_STORAGE' });
});

test('reports a dismissed file picker as a cancellation', async () => {
  await expect(pickDocument(null)).rejects.toMatchObject({ code: 'CANCELLED' });
});

test('reports a dismissed directory picker as a cancellation', async () => {
  jest
    .mocked(Directory.pickDirectoryAsync)
    .mockRejectedValue(createCodedError('ERR_PICKER_CANCELLED'));

  await expect(deviceFilePicker.saveArchive('/staging/lab.zip')).rejects.toMatchObject({
    code: 'CANCELLED',
  });
});

test('numbers an export instead of replacing an earlier one', async () => {
  jest
    .mocked(Directory.pickDirectoryAsync)
    .mockResolvedValue({ uri: 'content://provider/tree/1' } as Directory);
  mockCopy.mockRejectedValueOnce(createCodedError('ERR_DESTINATION_ALREADY_EXISTS'));

  expect(await deviceFilePicker.saveArchive('/staging/lab.zip')).toBe('lab-2.zip');
});
