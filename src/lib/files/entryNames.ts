import { getFileName, getParentPath, isWithinDirectory, joinPath } from '../paths';
import { validateClassName, validatePackageName } from '../projects/names';
import { getTypeName, listAncestors, type ExplorerNode } from './explorerTree';
import { removeJavaExtension, type FileNode } from './fileNode';

export const TYPE_KEYWORDS = ['class', 'interface', 'enum'] as const;

export type EntryKind = (typeof TYPE_KEYWORDS)[number] | 'package' | 'file' | 'directory';

/** What a typed name denotes, and the directory to which it is relative. */
export interface EntryTarget {
  kind: EntryKind;
  directory: string;
}

const MAX_FILE_NAME_BYTES = 255;
const INVALID_FILE_NAME_PATTERN = /^\.?$|^\s|\s$|[\\\p{Cc}]/u;

export function isTypeKeyword(kind: EntryKind): boolean {
  return TYPE_KEYWORDS.some((keyword) => keyword === kind);
}

/** Returns the path that `name` denotes. A type's name may be qualified, or end with `.java`. */
export function resolveEntryPath({ kind, directory }: EntryTarget, name: string): string {
  if (isTypeKeyword(kind)) return `${joinPath(directory, ...splitTypeName(name))}.java`;
  return joinPath(directory, kind === 'package' ? name.replaceAll('.', '/') : name);
}

/** Returns the code of the error that refuses `name`, or null. */
export function validateEntryName(
  target: EntryTarget,
  name: string,
  files: ReadonlyMap<string, FileNode>,
): string | null {
  const syntaxError = validateSyntax(target.kind, name);
  if (syntaxError) return syntaxError;
  const path = resolveEntryPath(target, name);
  if (
    path
      .split('/')
      .some((segment) => new TextEncoder().encode(segment).length > MAX_FILE_NAME_BYTES)
  ) {
    return 'FILE_NAME_TOO_LONG';
  }
  if (files.has(path)) return 'ENTRY_EXISTS';
  // A symbolic link is a file in the index, so this also refuses a path through a link.
  return listAncestors(path).some((ancestor) => files.get(ancestor)?.kind === 'file')
    ? 'ENTRY_PARENT_IS_FILE'
    : null;
}

/** Returns how a new name for `node` is interpreted, and its current name in that form. */
export function getRenameTarget({
  kind,
  path,
  chainStartPath,
  label,
  children,
}: ExplorerNode): EntryTarget & { name: string } {
  const directory = getParentPath(chainStartPath);
  if (kind === 'package' || kind === 'directory') return { kind, directory, name: label };
  const typeName = kind === 'type' ? getTypeName(path) : null;
  if (typeName !== null) return { kind: 'class', directory, name: typeName };
  return { kind: children ? 'directory' : 'file', directory, name: getFileName(path) };
}

/** Returns the code of the error that refuses renaming `node` to `name`, or null. */
export function validateNewName(
  node: ExplorerNode,
  name: string,
  files: ReadonlyMap<string, FileNode>,
): string | null {
  const target = getRenameTarget(node);
  if (resolveEntryPath(target, name) === node.path) return null;
  const isQualifiedType = target.kind === 'class' && splitTypeName(name).length > 1;
  return isQualifiedType ? 'IDENTIFIER_INVALID' : validateEntryName(target, name, files);
}

/** Returns the renames that move `sourcePath` to `targetPath`, which may lie inside it. */
export function listMoves(sourcePath: string, targetPath: string): [string, string][] {
  if (!isWithinDirectory(targetPath, sourcePath)) return [[sourcePath, targetPath]];
  const temporaryPath = `${sourcePath}-moving`;
  return [
    [sourcePath, temporaryPath],
    [temporaryPath, targetPath],
  ];
}

export function renderTypeSource(
  keyword: string,
  packageName: string,
  typeName: string,
  tabWidth: number,
): string {
  const header = packageName === '' ? '' : `package ${packageName};\n\n`;
  return `${header}public ${keyword} ${typeName} {\n${' '.repeat(tabWidth)}\n}\n`;
}

function splitTypeName(name: string): string[] {
  return removeJavaExtension(name).split('.');
}

function validateSyntax(kind: EntryKind, name: string): string | null {
  if (name === '') return 'NAME_REQUIRED';
  if (kind === 'package') return validatePackageName(name);
  if (isTypeKeyword(kind)) {
    const packageSegments = splitTypeName(name);
    const typeName = packageSegments.pop() ?? '';
    return (
      (packageSegments.length > 0 ? validatePackageName(packageSegments.join('.')) : null) ??
      validateClassName(typeName)
    );
  }
  const segments = name.split('/');
  if (name.startsWith('/') || segments.includes('..')) return 'PATH_OUTSIDE_PROJECT';
  if (segments.includes('.git')) return 'FILE_NAME_RESERVED';
  return segments.some((segment) => INVALID_FILE_NAME_PATTERN.test(segment))
    ? 'FILE_NAME_INVALID'
    : null;
}
