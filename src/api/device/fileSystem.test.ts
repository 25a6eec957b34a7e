import { Directory, File, Paths } from 'expo-file-system';
import { createDeviceFileSystem } from './fileSystem';

jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));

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
