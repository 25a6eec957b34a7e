import { existsSync, realpathSync } from 'node:fs';
import path from 'node:path';
import type { ProgramRequest } from '@/api/javaRuntime';
import { AppError } from '@/lib/errors';
import { isWithinDirectory } from '@/lib/paths';

/** Throws FILE_ACCESS_DENIED if the call would access a file outside `dataDirectory`. */
export function checkPathConfinement(
  dataDirectory: string,
  method: string,
  params: unknown[],
): void {
  for (const accessedPath of getAccessedPaths(method, params)) {
    if (!isWithinDirectory(accessedPath, dataDirectory)) {
      throw new AppError('FILE_ACCESS_DENIED', `${accessedPath} is outside ${dataDirectory}`);
    }
  }
}

function getAccessedPaths(method: string, params: unknown[]): string[] {
  switch (method) {
    case 'listDirectory':
    case 'getFileHash':
    case 'createDirectory':
    case 'readTextFile':
    case 'readBase64File':
    case 'writeBase64File':
      return [resolveTarget(params[0])];
    case 'replaceWithStagedText':
      return [resolveTarget(params[1])];
    case 'getFileEntry':
    case 'createFile':
    case 'deleteTree':
      return [resolveEntry(params[0])];
    case 'move':
      return params.map(resolveEntry);
    case 'startProgram': {
      const { workingDirectory, temporaryDirectory } = params[0] as ProgramRequest;
      return [workingDirectory, temporaryDirectory]
        .filter((value) => typeof value === 'string')
        .map(resolveTarget);
    }
    default:
      return [];
  }
}

/** Resolves every symbolic link, for an operation that follows the last one. */
function resolveTarget(value: unknown): string {
  const entryPath = resolveEntry(value);
  return existsSync(entryPath) ? realpathSync(entryPath) : entryPath;
}

/** Resolves the symbolic links among the parents, for an operation on the entry itself. */
function resolveEntry(value: unknown): string {
  const filePath = String(value);
  const parentPath = path.dirname(filePath);
  return parentPath === filePath
    ? filePath
    : path.join(resolveTarget(parentPath), path.basename(filePath));
}
