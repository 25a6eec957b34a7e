import { existsSync, lstatSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseElf } from './elf';
import { copyResolvingLinks, listFiles } from './fileTrees';
import type { RuntimeTarget } from './runtimeTarget';

const EXCLUDED_PATHS = [
  /^(demo|docs|etc|include|jmods|man)$/,
  // Only the launcher becomes executable on the phone.
  /^bin\/(?!java$)/,
  // It needs ALSA, which reaches no sound device on Android.
  /^lib\/libjsound\.so$/,
  /\.(debuginfo|jsa)$/,
];

const REQUIRED_FILES = [
  'bin/java',
  'legal/java.base/ASSEMBLY_EXCEPTION',
  // `--release 9` reads the old APIs from it.
  'lib/ct.sym',
  'lib/jspawnhelper',
  'lib/libjli.so',
  'lib/modules',
  'lib/security/cacerts',
  'lib/server/libjvm.so',
  'lib/src.zip',
  'release',
];

/**
 * Copies the JDK that the packages installed under `packageRoot` to `outputDirectory`, as regular
 * files and with the libraries that it needs. Throws unless the result can run on `target`.
 */
export function buildJdkImage(
  packageRoot: string,
  target: RuntimeTarget,
  outputDirectory: string,
): void {
  copyResolvingLinks(path.join(packageRoot, target.javaHomePath), outputDirectory, {
    linkRoot: packageRoot,
    isExcluded: (file) =>
      EXCLUDED_PATHS.some((pattern) => pattern.test(path.relative(outputDirectory, file))),
  });
  const missingFiles = REQUIRED_FILES.filter(
    (file) => !existsSync(path.join(outputDirectory, file)),
  );
  if (missingFiles.length > 0) throw new Error(`The JDK lacks ${missingFiles.join(', ')}.`);
  addNeededLibraries(packageRoot, target, outputDirectory);
}

function addNeededLibraries(
  packageRoot: string,
  target: RuntimeTarget,
  imageDirectory: string,
): void {
  const pendingFiles = listFiles(imageDirectory);
  const availableLibraries = new Set([
    ...target.systemLibraries,
    // These two directories are on LD_LIBRARY_PATH.
    ...pendingFiles
      .filter((file) => ['lib', 'lib/server'].includes(path.dirname(file)))
      .map((file) => path.basename(file)),
  ]);

  for (let file = pendingFiles.pop(); file; file = pendingFiles.pop()) {
    const elf = parseElf(readFileSync(path.join(imageDirectory, file)));
    if (!elf) continue;
    if (elf.loadAlignmentBytes < target.pageSizeBytes) {
      throw new Error(
        `${file} is aligned to ${elf.loadAlignmentBytes} bytes, and cannot load with ${target.pageSizeBytes}-byte pages.`,
      );
    }
    for (const library of elf.neededLibraries.filter((name) => !availableLibraries.has(name))) {
      const sourcePath = path.join(packageRoot, target.libraryPath, library);
      if (!lstatSync(sourcePath, { throwIfNoEntry: false })) {
        throw new Error(`${file} needs ${library}, which no package provides.`);
      }
      copyResolvingLinks(sourcePath, path.join(imageDirectory, 'lib', library), {
        linkRoot: packageRoot,
      });
      availableLibraries.add(library);
      pendingFiles.push(`lib/${library}`);
    }
  }
}
