import type { FileNode } from '@/lib/files/fileNode';
import { defineNotification, defineRequest } from '../rpc/protocol';

/** `deletedPaths` lists every descendant of a deleted directory, and `''` for the project root. */
export interface FileChanges {
  /** New entries, and files whose content changed. */
  changedNodes: FileNode[];
  deletedPaths: string[];
}

export const listFilesRequest = defineRequest<object, FileNode[]>('files/list');

/** Compares `paths` with the disk, and responds after reporting the changes. `''` is the root. */
export const refreshFilesRequest = defineRequest<{ paths: string[] }, null>('files/refresh');

export const filesDidChangeNotification = defineNotification<FileChanges>('files/didChange');

export function listChangedPaths({ changedNodes, deletedPaths }: FileChanges): string[] {
  return [...changedNodes.map((node) => node.path), ...deletedPaths];
}
