export interface FileEntry {
  name: string;
  /** For a symbolic link, the kind of its target; `file` if the link dangles or loops. */
  kind: 'file' | 'dir';
  size: number;
  /** Milliseconds since the epoch. */
  mtime: number;
  isSymbolicLink: boolean;
}

export interface FileVersion {
  /** The MD5 digest of the file's bytes, in lowercase hexadecimal. */
  hash: string;
  size: number;
  mtime: number;
}

export interface TextFile extends FileVersion {
  /** Exactly as stored: it keeps a byte order mark (U+FEFF) and CRLF. */
  text: string;
}

export type TextEncoding = 'utf-8' | 'utf-16' | 'windows-1252';

/**
 * File access by absolute path. Failures are `AppError`s with the file's name in `details.name`.
 * Any method can reject with FILE_NOT_FOUND, FILE_ACCESS_DENIED, LOW_STORAGE or FILE_IO_FAILED.
 */
export interface FileSystem {
  /** Returns the direct children, in no particular order. */
  listDirectory(path: string): Promise<FileEntry[]>;
  /** Returns null if nothing exists at `path`. */
  getFileEntry(path: string): Promise<FileEntry | null>;
  /** Returns the file's `FileVersion.hash`, or null if no file exists at `path`. */
  getFileHash(path: string): Promise<string | null>;

  /** Creates the directory and its missing parents. Succeeds if it already exists. */
  createDirectory(path: string): Promise<void>;
  /** Creates the file and its missing parents. FILE_EXISTS. */
  createFile(path: string, text?: string): Promise<void>;
  /** Renames atomically, creating the target's missing parents. Never overwrites: FILE_EXISTS. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory tree, following no symbolic link. Succeeds if it is absent. */
  deleteTree(path: string): Promise<void>;

  /**
   * Decodes strictly, as UTF-8 by default. FILE_TOO_LARGE (over 64 MB), FILE_BINARY,
   * FILE_NOT_UTF8, FILE_NOT_WINDOWS_1252, FILE_UTF16 (it starts with that byte order mark).
   */
  readTextFile(path: string, encoding?: TextEncoding): Promise<TextFile>;
  /**
   * Replaces the file atomically with UTF-8 text, and keeps its permissions. An iterable, such as
   * a generator over an immutable document, is consumed in batches between which other work runs.
   *
   * Rejects with FILE_CHANGED_ON_DISK or FILE_NOT_FOUND unless the file has `expectedHash`. With
   * null it overwrites or creates the file, whose directory must exist. TEXT_CONTAINS_NUL.
   */
  writeTextFile(
    path: string,
    text: string | Iterable<string>,
    expectedHash: string | null,
  ): Promise<FileVersion>;
}
