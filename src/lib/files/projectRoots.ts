import type { BuildModule } from '../build/buildModel';
import { getParentPath, getRelativePath, isWithinDirectory, joinPath } from '../paths';
import { validatePackageName } from '../projects/names';
import { isJavaSource } from './fileNode';

export interface ProjectRoot {
  kind: 'sourceRoot' | 'testRoot' | 'resourceRoot';
  moduleDirectory: string;
}

/** By project-relative path. */
export type ProjectRoots = ReadonlyMap<string, ProjectRoot>;

type RootedModule = Pick<
  BuildModule,
  'directory' | 'sourceRoots' | 'resourceRoots' | 'testSourceRoots' | 'testResourceRoots'
>;

/** A directory that is both a source root and a resource root counts as a source root. */
export function collectRoots(modules: readonly RootedModule[]): ProjectRoots {
  const roots = new Map<string, ProjectRoot>();
  for (const module of modules) {
    const addRoots = (paths: string[], kind: ProjectRoot['kind']): void => {
      for (const path of paths) {
        if (!roots.has(path)) roots.set(path, { kind, moduleDirectory: module.directory });
      }
    };
    addRoots(module.sourceRoots, 'sourceRoot');
    addRoots(module.testSourceRoots, 'testRoot');
    addRoots([...module.resourceRoots, ...module.testResourceRoots], 'resourceRoot');
  }
  return roots;
}

/** Returns the innermost root that is `directory` or contains it. */
export function findEnclosingRoot(roots: ProjectRoots, directory: string): string | null {
  if (roots.has(directory)) return directory;
  return directory === '' ? null : findEnclosingRoot(roots, getParentPath(directory));
}

/** Returns the package of the sources in `directory`: `''` for a source root, null for no package. */
export function getPackageName(roots: ProjectRoots, directory: string): string | null {
  const root = findEnclosingRoot(roots, directory);
  if (root === null || roots.get(root)?.kind === 'resourceRoot') return null;
  const relativePath = getRelativePath(root, directory) ?? '';
  if (relativePath === '') return '';
  const packageName = relativePath.replaceAll('/', '.');
  return relativePath.includes('.') || validatePackageName(packageName) ? null : packageName;
}

/** Returns `directory`'s package name if it has one, and otherwise its path. */
export function describeDirectory(roots: ProjectRoots, directory: string): string {
  return getPackageName(roots, directory) || directory;
}

export function findFirstSourceRoot(roots: ProjectRoots): string | null {
  return [...roots].find(([, { kind }]) => kind === 'sourceRoot')?.[0] ?? null;
}

export function containsTestSource(roots: ProjectRoots, paths: readonly string[]): boolean {
  return [...roots].some(
    ([root, { kind }]) =>
      kind === 'testRoot' &&
      paths.some((path) => isJavaSource(path) && isWithinDirectory(path, root)),
  );
}

/** Returns each path at which the source file of the type `qualifiedName` could be. */
export function listTypePaths(roots: ProjectRoots, qualifiedName: string): string[] {
  return [...roots.keys()].map((root) => `${joinPath(root, ...qualifiedName.split('.'))}.java`);
}
