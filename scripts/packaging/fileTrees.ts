import { copyFileSync, lstatSync, mkdirSync, readdirSync, readlinkSync, statSync } from 'node:fs';
import path from 'node:path';
import { getJdkCommand, runCommand } from '../support/commands';

const MAX_LINK_DEPTH = 40;

interface CopyOptions {
  /** The directory that absolute link targets are relative to. */
  linkRoot?: string;
  isExcluded?: (targetPath: string) => boolean;
}

/** Copies a file or a tree, replacing each symbolic link with its target. Throws if one dangles. */
export function copyResolvingLinks(
  sourcePath: string,
  targetPath: string,
  options: CopyOptions = {},
): void {
  if (options.isExcluded?.(targetPath)) return;
  const resolvedPath = resolveLinks(sourcePath, options.linkRoot ?? '/');
  if (statSync(resolvedPath).isDirectory()) {
    for (const name of readdirSync(resolvedPath)) {
      copyResolvingLinks(path.join(resolvedPath, name), path.join(targetPath, name), options);
    }
  } else {
    mkdirSync(path.dirname(targetPath), { recursive: true });
    copyFileSync(resolvedPath, targetPath);
  }
}

/** Returns the sorted relative path of every file below `directory`. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => statSync(path.join(directory, file)).isFile())
    .sort();
}

export function createZip(directory: string, zipFile: string): void {
  mkdirSync(path.dirname(zipFile), { recursive: true });
  runCommand(
    getJdkCommand('jar'),
    ['--create', '--no-manifest', '--file', zipFile, '.'],
    directory,
  );
}

function resolveLinks(sourcePath: string, linkRoot: string): string {
  let currentPath = sourcePath;
  for (let depth = 0; depth < MAX_LINK_DEPTH; depth++) {
    const stats = lstatSync(currentPath, { throwIfNoEntry: false });
    if (!stats) break;
    if (!stats.isSymbolicLink()) return currentPath;
    const target = readlinkSync(currentPath);
    currentPath = path.join(path.isAbsolute(target) ? linkRoot : path.dirname(currentPath), target);
  }
  throw new Error(`${path.relative(linkRoot, sourcePath)} is missing or is a dangling link.`);
}
