import { removeJavaExtension } from '../files/fileNode';
import { getFileName, isWithinDirectory } from '../paths';
import type { Project } from './project';

type PathDependentFields = Pick<Project, 'mainClass' | 'excludedPaths'>;

/**
 * Returns the fields of `project` after a source file or a package's directory was renamed from
 * `oldPath` to its sibling `newPath`.
 */
export function followRename(
  { mainClass, excludedPaths }: PathDependentFields,
  oldPath: string,
  newPath: string,
): PathDependentFields {
  const renamedSuffix = `/${removeJavaExtension(oldPath)}`;
  const newName = removeJavaExtension(getFileName(newPath));
  const renamedSegments = mainClass
    ?.split('.')
    .map((segment, index, segments) =>
      renamedSuffix.endsWith(`/${segments.slice(0, index + 1).join('/')}`) ? newName : segment,
    );
  return {
    mainClass: renamedSegments?.join('.') ?? null,
    excludedPaths: excludedPaths.map((path) =>
      isWithinDirectory(path, oldPath) ? newPath + path.slice(oldPath.length) : path,
    ),
  };
}
