import type { RuntimeDirectories } from '../jvm/runtimeInfo';
import { getFileName, joinPath } from '../paths';

/** Returns the directory of the tooling server's indexes and build state for the project at `rootPath`. */
export function getProjectCacheDirectory(
  directories: RuntimeDirectories,
  rootPath: string,
): string {
  return joinPath(directories.cache, 'projects', getFileName(rootPath));
}
