const FILE_SCHEME = 'file://';

/** Joins `segments` with `/`, skipping empty ones: the project root's relative path is `''`. */
export function joinPath(...segments: string[]): string {
  return segments.filter((segment) => segment !== '').join('/');
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns `''` for a path with one segment. */
export function getParentPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

/** Returns whether `path` is `directory` or lies below it. Every relative path lies below `''`. */
export function isWithinDirectory(path: string, directory: string): boolean {
  return directory === '' || path === directory || path.startsWith(`${directory}/`);
}

/** Returns the innermost of `directories` that contains `path`, or `''` if none does. */
export function getInnermostDirectory(directories: string[], path: string): string {
  if (path === '' || directories.includes(path)) return path;
  return getInnermostDirectory(directories, getParentPath(path));
}

/** Returns `path` relative to `directory`, or null if it lies outside. */
export function getRelativePath(directory: string, path: string): string | null {
  if (!isWithinDirectory(path, directory)) return null;
  return directory === '' ? path : path.slice(directory.length + 1);
}

export function toFileUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

/** Returns the absolute path of a `file://` URI, without a trailing slash. */
export function fromFileUri(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length)).replace(/\/$/, '');
}

/** Returns the path of `uri` relative to `rootPath`, or null if it is not a file of that project. */
export function getProjectPath(rootPath: string, uri: string): string | null {
  return uri.startsWith(FILE_SCHEME) ? getRelativePath(rootPath, fromFileUri(uri)) : null;
}
