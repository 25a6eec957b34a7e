import { getParentPath, isWithinDirectory } from '../paths';
import type { Project } from '../projects/project';
import type { BuildModel } from './buildModel';

/** Returns whether the project could be built in another way than it is. */
export function canChangeBuildRoot(project: Project, model: BuildModel | null): boolean {
  if (project.buildRoot !== '' || model?.hasUnusedBuildFiles) return true;
  return model?.problems.some(({ code }) => code === 'MISSING_BUILD_FILE') ?? false;
}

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
