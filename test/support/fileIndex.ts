import { listAncestors } from '@/lib/files/explorerTree';
import type { FileNode } from '@/lib/files/fileNode';
import { collectRoots } from '@/lib/files/projectRoots';
import { joinPath } from '@/lib/paths';

/** Returns an index of `paths` and their ancestors. A path that ends with `/` is a directory. */
export function createFileIndex(paths: string[]) {
  const files = new Map<string, FileNode>();
  const addNode = (path: string, kind: FileNode['kind']) =>
    files.set(path, { path, kind, size: 0, mtime: 0, hash: '' });
  for (const path of paths) {
    for (const ancestor of listAncestors(path)) addNode(ancestor, 'dir');
    if (!path.endsWith('/')) addNode(path, 'file');
  }
  return files;
}

/** Returns the roots of one module with Maven's layout. */
export function createRoots(directory = '') {
  return collectRoots([
    {
      directory,
      sourceRoots: [joinPath(directory, 'src/main/java')],
      resourceRoots: [joinPath(directory, 'src/main/resources')],
      testSourceRoots: [joinPath(directory, 'src/test/java')],
      testResourceRoots: [],
    },
  ]);
}
