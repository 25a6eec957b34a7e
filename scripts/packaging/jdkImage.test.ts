import { lstatSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createTemporaryDirectory, writeFiles } from '../../test/support/files';
import { listFiles } from './fileTrees';
import { buildJdkImage } from './jdkImage';
import { ANDROID_TARGET } from './runtimeTarget';

let packageRoot: string;
let javaHome: string;
let libraryDirectory: string;

/** Returns the smallest ELF file that has a `PT_LOAD` segment and one `DT_NEEDED` entry. */
function createElf(neededLibrary: string, alignment = 16384) {
  const address = 0x10000;
  const words = [
    ...[0, 0, 0, 0, 64, 0, 0, 0], // Elf64_Ehdr, with e_phoff
    ...[1, 0, address, 0, 256, 0, alignment], // PT_LOAD
    ...[2, 176, 0, 0, 32, 0, 0], // PT_DYNAMIC
    ...[5, address + 208, 1, 0], // DT_STRTAB, DT_NEEDED
  ];
  const file = Buffer.alloc(256);
  words.forEach((word, index) => file.writeBigUInt64LE(BigInt(word), index * 8));
  file.write('\x7fELF\x02\x01');
  file.writeUInt16LE(56, 54); // e_phentsize
  file.writeUInt16LE(2, 56); // e_phnum
  file.write(neededLibrary, 208);
  return file;
}

function buildImage() {
  const image = createTemporaryDirectory();
  buildJdkImage(packageRoot, ANDROID_TARGET, image);
  return image;
}

beforeEach(() => {
  packageRoot = createTemporaryDirectory();
  javaHome = `${packageRoot}/${ANDROID_TARGET.javaHomePath}`;
  libraryDirectory = `${packageRoot}/${ANDROID_TARGET.libraryPath}`;
  writeFiles(javaHome, {
    'bin/java': createElf('libjli.so'),
    'legal/java.base/ASSEMBLY_EXCEPTION': '',
    'lib/ct.sym': '',
    'lib/jspawnhelper': createElf('libandroid-spawn.so'),
    'lib/libjli.so': createElf('libc.so'),
    'lib/modules': '',
    'lib/security/cacerts': '',
    'lib/server/libjvm.so': createElf('libc.so'),
    'lib/src.zip': '',
    release: '',
  });
});

test('omits what a phone cannot use', () => {
  const expectedFiles = listFiles(javaHome);
  writeFiles(javaHome, {
    'bin/javac': '',
    'jmods/java.base.jmod': '',
    'lib/libjsound.so': createElf('libasound.so'),
  });

  expect(listFiles(buildImage())).toEqual(expectedFiles);
});

test('adds indirectly needed libraries as regular files', () => {
  writeFiles(javaHome, { 'lib/libzip.so': createElf('libz.so.1') });
  writeFiles(libraryDirectory, {
    'libz.so.1.3': createElf('libiconv.so'),
    'libiconv.so': createElf('libc.so'),
  });
  symlinkSync('libz.so.1.3', `${libraryDirectory}/libz.so.1`);

  const image = buildImage();

  expect(lstatSync(`${image}/lib/libz.so.1`).isFile()).toBe(true);
  expect(lstatSync(`${image}/lib/libiconv.so`).isFile()).toBe(true);
});

test('resolves an absolute link inside the packages, not on the workstation', () => {
  writeFiles(packageRoot, { 'data/certificates/cacerts': 'certificates' });
  rmSync(`${javaHome}/lib/security/cacerts`);
  symlinkSync('/data/certificates/cacerts', `${javaHome}/lib/security/cacerts`);

  expect(readFileSync(`${buildImage()}/lib/security/cacerts`, 'utf8')).toBe('certificates');
});

test('fails on a dangling link', () => {
  symlinkSync('missing', `${javaHome}/lib/tzdb.dat`);

  expect(buildImage).toThrow('lib/tzdb.dat is missing or is a dangling link');
});

test('fails without ct.sym', () => {
  rmSync(`${javaHome}/lib/ct.sym`);

  expect(buildImage).toThrow('The JDK lacks lib/ct.sym');
});

test('fails on a library that no package provides', () => {
  writeFiles(javaHome, { 'lib/liblcms.so': createElf('liblcms2.so') });

  expect(buildImage).toThrow('lib/liblcms.so needs liblcms2.so');
});

test('fails on a library that is aligned to 4 KB', () => {
  writeFiles(javaHome, { 'lib/libnet.so': createElf('libc.so', 4096) });

  expect(buildImage).toThrow('lib/libnet.so is aligned to 4096 bytes');
});
