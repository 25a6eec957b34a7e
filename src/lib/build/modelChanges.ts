import { isJavaSource } from '../files/fileNode';
import { isWithinDirectory } from '../paths';
import type { BuildType } from '../projects/project';
import type { BuildModel } from './buildModel';

const BUILD_INPUT_PATTERN =
  /(pom\.xml|maven\.config|\.gradle(\.kts)?|gradle\.properties|\.versions\.toml)$/;

/** Returns whether creating, changing or deleting the project-relative `path` can alter `model`. */
export function canAffectModel(buildType: BuildType, model: BuildModel, path: string): boolean {
  if (path.toLowerCase().endsWith('.jar') || BUILD_INPUT_PATTERN.test(path)) return true;
  if (buildType !== 'plain') return false;

  const roots = model.modules.flatMap((module) => [
    ...module.sourceRoots,
    ...module.testSourceRoots,
  ]);
  const isOutsideRoots = !roots.some((root) => isWithinDirectory(path, root));
  // A file that repeats one of another root splits the project into modules.
  const canRepeatFile = model.modules.flatMap(({ sourceRoots }) => sourceRoots).length > 1;
  return roots.includes(path) || (isJavaSource(path) && (isOutsideRoots || canRepeatFile));
}

/**
 * Keeps the previous class paths while a build file is malformed, as it is for most of the time
 * in which the user types in it. Otherwise every import of a library would be reported too.
 */
export function keepValidModules(previous: BuildModel | null, next: BuildModel): BuildModel {
  const isUnreadable = next.problems.some(
    ({ code }) => code === 'INVALID_BUILD_FILE' || code === 'UNBALANCED_DELIMITER',
  );
  return previous && isUnreadable
    ? { ...previous, problems: next.problems, missingArtifacts: [] }
    : next;
}
