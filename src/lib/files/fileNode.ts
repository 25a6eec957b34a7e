/** One entry of the tooling server's file index. A symbolic link is a `file`, whatever its target. */
export interface FileNode {
  /** Project-relative. */
  path: string;
  kind: 'file' | 'dir';
  size: number;
  /** Milliseconds since the epoch. */
  mtime: number;
  /** Comparable only with the `hash` of another node. */
  hash: string;
  /** The project-relative target of a symbolic link. It starts with `..` if it leaves the project. */
  linkTarget?: string;
}

export type TypeKind = 'class' | 'interface' | 'enum' | 'record' | 'annotation';

export function isJavaSource(path: string): boolean {
  return path.endsWith('.java');
}

export function removeJavaExtension(path: string): string {
  return path.replace(/\.java$/, '');
}
