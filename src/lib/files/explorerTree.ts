import type { Diagnostic } from '../diagnostics/diagnostic';
import { getFileName, getParentPath, getRelativePath, joinPath } from '../paths';
import { validateClassName } from '../projects/names';
import { isJavaSource, removeJavaExtension, type FileNode } from './fileNode';
import {
  findEnclosingRoot,
  getPackageName,
  type ProjectRoot,
  type ProjectRoots,
} from './projectRoots';

export interface ExplorerNode {
  /** For a compacted chain of directories, the innermost one. */
  path: string;
  /** For a compacted chain of directories, the outermost one. Otherwise equal to `path`. */
  chainStartPath: string;
  label: string;
  kind: ProjectRoot['kind'] | 'package' | 'directory' | 'type' | 'file' | 'link';
  /** Null unless the node is a directory. */
  children: ExplorerNode[] | null;
}

export interface ExplorerRow {
  node: ExplorerNode;
  depth: number;
  isExpanded: boolean;
}

/** Returns the name of the type that the file at `path` should declare, or null if there is none. */
export function getTypeName(path: string): string | null {
  const name = removeJavaExtension(getFileName(path));
  return isJavaSource(path) && validateClassName(name) === null ? name : null;
}

/** Returns the directories that contain `path`, innermost first, without the project root. */
export function listAncestors(path: string): string[] {
  const parentPath = getParentPath(path);
  return parentPath === '' ? [] : [parentPath, ...listAncestors(parentPath)];
}

/** Returns the top-level nodes. Each root appears directly under its module, as `src/main/java`. */
export function buildExplorerTree(files: Iterable<FileNode>, roots: ProjectRoots): ExplorerNode[] {
  const filesByParent = new Map<string, FileNode[]>();
  for (const file of files) {
    const parentPath = getDisplayedParent(file.path, roots);
    if (!filesByParent.has(parentPath)) filesByParent.set(parentPath, []);
    filesByParent.get(parentPath)?.push(file);
  }
  // These directories are empty once their roots are moved, or their build output is left out.
  const pathsHiddenIfEmpty = new Set(
    [...roots].flatMap(([path, { moduleDirectory }]) => [
      ...listAncestors(path),
      joinPath(moduleDirectory, 'build'),
    ]),
  );

  function buildChildren(parentPath: string): ExplorerNode[] {
    const isInPackage = getPackageName(roots, parentPath) !== null;
    const nodes = (filesByParent.get(parentPath) ?? [])
      .map((file) =>
        file.kind === 'dir'
          ? buildDirectoryNode(file.path, parentPath)
          : buildFileNode(file, isInPackage),
      )
      .filter(
        ({ path, children }) =>
          children?.length !== 0 || roots.has(path) || !pathsHiddenIfEmpty.has(path),
      );
    return sortNodes(nodes);
  }

  function buildDirectoryNode(path: string, parentPath: string): ExplorerNode {
    const kind = roots.get(path)?.kind ?? (getPackageName(roots, path) ? 'package' : 'directory');
    const label = getRelativePath(parentPath, path) ?? path;
    const children = buildChildren(path);
    if (roots.has(path) || children.length !== 1 || children[0].kind !== kind) {
      return { path, chainStartPath: path, label, kind, children };
    }
    const separator = kind === 'package' ? '.' : '/';
    return { ...children[0], chainStartPath: path, label: label + separator + children[0].label };
  }

  return buildChildren('');
}

export function listVisibleRows(
  nodes: ExplorerNode[],
  expandedPaths: ReadonlySet<string>,
  depth = 0,
): ExplorerRow[] {
  return nodes.flatMap((node) =>
    node.children && expandedPaths.has(node.path)
      ? [
          { node, depth, isExpanded: true },
          ...listVisibleRows(node.children, expandedPaths, depth + 1),
        ]
      : { node, depth, isExpanded: false },
  );
}

/** Returns the first source root, or its only package if it holds nothing else. */
export function findFirstSourceDirectory(nodes: ExplorerNode[]): string | undefined {
  const root = nodes.find(({ kind }) => kind === 'sourceRoot');
  if (!root)
    return nodes.flatMap(({ children }) => findFirstSourceDirectory(children ?? []) ?? [])[0];
  return root.children?.length === 1 && root.children[0].children
    ? root.children[0].path
    : root.path;
}

/** Returns the worst severity in each file, and in each directory that contains such a file. */
export function collectSeverities(
  diagnostics: readonly Pick<Diagnostic, 'path' | 'severity'>[],
): Map<string, Diagnostic['severity']> {
  const severities = new Map<string, Diagnostic['severity']>();
  for (const { path, severity } of diagnostics) {
    for (const markedPath of [path, ...listAncestors(path)]) {
      if (severities.get(markedPath) !== 'error') severities.set(markedPath, severity);
    }
  }
  return severities;
}

function getDisplayedParent(path: string, roots: ProjectRoots): string {
  const parentPath = getParentPath(path);
  const moduleDirectory = roots.get(path)?.moduleDirectory;
  const isMovable =
    moduleDirectory !== undefined &&
    getRelativePath(moduleDirectory, parentPath) !== null &&
    findEnclosingRoot(roots, parentPath) === null;
  return isMovable ? moduleDirectory : parentPath;
}

function buildFileNode({ path, linkTarget }: FileNode, isInPackage: boolean): ExplorerNode {
  const node = { path, chainStartPath: path, label: getFileName(path), children: null };
  if (linkTarget !== undefined) return { ...node, kind: 'link' };
  const typeName = getTypeName(path);
  if (typeName === null) return { ...node, kind: 'file' };
  return { ...node, kind: 'type', label: isInPackage ? typeName : node.label };
}

const KIND_ORDER: Record<ExplorerNode['kind'], number> = {
  sourceRoot: 0,
  resourceRoot: 0,
  testRoot: 0,
  package: 1,
  directory: 1,
  type: 2,
  file: 2,
  link: 2,
};
const PADDED_NUMBER_LENGTH = 12;

/** Ignores case and puts `Task2` before `Task10`. On Android, each `Intl.Collator` call crosses JNI. */
function sortNodes(nodes: ExplorerNode[]): ExplorerNode[] {
  const padNumber = (digits: string): string => digits.padStart(PADDED_NUMBER_LENGTH, '0');
  return nodes
    .map((node) => ({
      node,
      key: KIND_ORDER[node.kind] + node.label.toLowerCase().replace(/\d+/g, padNumber),
    }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ node }) => node);
}
