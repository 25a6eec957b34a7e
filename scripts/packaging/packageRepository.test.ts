import { existsSync, readFileSync } from 'node:fs';
import { startAptRepository } from '../../test/packaging/aptRepository';
import { fetchPackages } from './packageRepository';

const DEBS = { 'zlib-static': Buffer.from('other'), zlib: Buffer.from('abc') };
const SHA256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

test('the first fetch creates the lock file from the index', async () => {
  const { options } = await startAptRepository(DEBS);

  await fetchPackages(['zlib'], options);

  expect(JSON.parse(readFileSync(options.lockFile, 'utf8'))).toEqual([
    { name: 'zlib', version: '1.0', filename: 'pool/zlib.deb', sha256: SHA256_OF_ABC },
  ]);
});

test('a later fetch needs nothing from the repository', async () => {
  const { files, options } = await startAptRepository(DEBS);
  await fetchPackages(['zlib'], options);
  files.clear();

  const [debFile] = await fetchPackages(['zlib'], options);

  expect(readFileSync(debFile, 'utf8')).toBe('abc');
});

test('a download with another checksum is refused and not kept', async () => {
  const { files, options } = await startAptRepository(DEBS);
  files.set('/pool/zlib.deb', 'corrupt');

  await expect(fetchPackages(['zlib'], options)).rejects.toThrow(`expects ${SHA256_OF_ABC}`);
  expect(existsSync(options.downloadDirectory)).toBe(false);
});

test('a superseded package says how to update the lock file', async () => {
  const { files, options } = await startAptRepository(DEBS);
  files.delete('/pool/zlib.deb');

  await expect(fetchPackages(['zlib'], options)).rejects.toThrow(`delete ${options.lockFile}`);
});

test('a package that the index lacks is named, and no lock file is written', async () => {
  const { options } = await startAptRepository(DEBS);

  await expect(fetchPackages(['zlib', 'openjdk-21'], options)).rejects.toThrow(
    'does not list openjdk-21',
  );
  expect(existsSync(options.lockFile)).toBe(false);
});
