import type { BuildModel, BuildModule } from '../build/buildModel';
import { getFileName, isWithinDirectory } from '../paths';

export function canHoldMainClass({ modules }: BuildModel, path: string): boolean {
  return (
    modules.some(({ sourceRoots }) => isWithinAny(path, sourceRoots)) &&
    !modules.some(({ testSourceRoots }) => isWithinAny(path, testSourceRoots))
  );
}

export function canHoldTests({ modules }: BuildModel, path: string): boolean {
  return modules.some((module) => isWithinAny(path, listTestRoots(module)));
}

export function hasTestRoots({ modules }: BuildModel): boolean {
  return modules.some((module) => listTestRoots(module).length > 0);
}

/** A module with a JUnit jar and no test roots keeps its tests beside the code that they test. */
function listTestRoots({ testSourceRoots, sourceRoots, compileClassPath }: BuildModule): string[] {
  if (testSourceRoots.length > 0) return testSourceRoots;
  return compileClassPath.some((jar) => getFileName(jar).startsWith('junit')) ? sourceRoots : [];
}

function isWithinAny(path: string, directories: string[]): boolean {
  return directories.some((directory) => isWithinDirectory(path, directory));
}
