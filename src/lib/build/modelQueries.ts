import { getParentPath, isWithinDirectory } from '../paths';
import type { BuildModel } from './buildModel';

export function isTestSource({ modules }: BuildModel, path: string): boolean {
  return modules.some(({ testSourceRoots }) =>
    testSourceRoots.some((root) => isWithinDirectory(path, root)),
  );
}

/** Returns the build file of the module that holds `activePath`, or of the first that has sources. */
export function getDefaultBuildFilePath(
  { buildFilePaths, modules }: BuildModel,
  activePath: string | null,
): string {
  const sourceModulePaths = buildFilePaths.filter((path) =>
    modules.some(
      ({ directory, sourceRoots }) => directory === getParentPath(path) && sourceRoots.length > 0,
    ),
  );
  const enclosingPaths = sourceModulePaths.filter((path) =>
    isWithinDirectory(activePath ?? '', getParentPath(path)),
  );
  return enclosingPaths.at(-1) ?? sourceModulePaths[0] ?? buildFilePaths[0];
}
