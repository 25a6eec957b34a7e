import { Directory, File, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import { createDeviceFileSystem } from './fileSystem';

jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));
jest.mock('expo-file-system/legacy', () => ({ getInfoAsync: jest.fn() }));

const fileSystem = createDeviceFileSystem();

test('createDirectory passes an encoded file URI, and accepts an existing directory', async () => {
  const create = jest.fn();
  jest.mocked(Directory).mockReturnValue({ create });

  await fileSystem.createDirectory('/projects/año #1 [50%]');

  expect(Directory).toHaveBeenCalledWith('file:///projects/a%C3%B1o%20%231%20%5B50%25%5D');
  expect(create).toHaveBeenCalledWith({ intermediates: true, idempotent: true });
});

test.each([
  { code: 'FILE_EXISTS', isFile: true, availableBytes: 1e9 },
  { code: 'LOW_STORAGE', isFile: false, availableBytes: 0 },
  { code: 'FILE_IO_FAILED', isFile: false, availableBytes: 1e9 },
])('createDirectory explains a failure as $code', async ({ code, isFile, availableBytes }) => {
  jest.mocked(Directory).mockReturnValue({
    create: () => {
      throw new Error('directory already exists or could not be created');
    },
  });
  jest.mocked(File).mockReturnValue({ exists: isFile });
  Paths.availableDiskSpace = availableBytes;

  await expect(fileSystem.createDirectory('/projects/a/src')).rejects.toMatchObject({
    code,
    details: { name: 'src' },
  });
});

test('getFileHash returns the MD5 digest', async () => {
  const md5 = '0cc175b9c0f1b6a831c399e269772661';
  jest.mocked(File).mockReturnValue({ exists: true });
  jest.mocked(getInfoAsync).mockResolvedValue({ exists: true, md5 });

  expect(await fileSystem.getFileHash('/projects/a/Main.java')).toBe(md5);
  expect(getInfoAsync).toHaveBeenCalledWith('file:///projects/a/Main.java', { md5: true });
});

test('getFileHash returns null for a missing file', async () => {
  jest.mocked(File).mockReturnValue({ exists: false });

  expect(await fileSystem.getFileHash('/projects/a/Main.java')).toBeNull();
});

test('getFileHash does not report an unreadable file as deleted', async () => {
  jest.mocked(File).mockReturnValue({ exists: true });
  jest.mocked(getInfoAsync).mockRejectedValue(new Error('open failed: EACCES'));

  await expect(fileSystem.getFileHash('/projects/a/Main.java')).rejects.toMatchObject({
    code: 'FILE_IO_FAILED',
  });
});
