import type { ChangeSpec, Text } from '@codemirror/state';
import type { TextEncoding } from '@/api/fileSystem';
import type { EditorDocument } from '@/lib/editor/EditorDocument';
import type { TextPosition } from '@/lib/lsp/positions';
import type { AppError } from '@/lib/errors';
import type { Project } from '@/lib/projects/project';

export interface Tab {
  /** Project-relative, or the URI of a library source. */
  path: string;
  title: string;
  /** Null until the tab has been active and its file has loaded. */
  document: EditorDocument | null;
  dirty: boolean;
  isLibrarySource: boolean;
  /** Only UTF-8 can be edited. */
  encoding: TextEncoding;
  hasConflict: boolean;
  loadError: AppError | null;
  saveError: AppError | null;
}

/** Actions that touch the disk use the project's queue: never await one inside a queued task. */
export interface DocumentsState {
  tabs: Tab[];
  activePath: string | null;
  /** The files that were deleted while open and clean, until `acknowledgeClosedPaths`. */
  closedPaths: string[];
  /** The files that were deleted while they had unsaved text. */
  restorablePaths: string[];

  /** Restores the tabs and recovery files. Resolves with false if the project is new to the app. */
  openSession(project: Project): Promise<boolean>;
  /** Saves, and waits for the project's queue and for `runReadOnly`, so no change is half applied. */
  closeSession(): Promise<void>;

  /** Never rejects: a file that cannot be read gets a tab with a `loadError`. */
  openFile(path: string, position?: TextPosition): Promise<void>;
  openReadOnlyDocument(
    source: { uri: string; title: string; text: string },
    position?: TextPosition,
  ): Promise<void>;
  closeTab(path: string): Promise<void>;
  getDocument(path: string): EditorDocument | undefined;
  /** Returns the version that the tooling server holds, or undefined if it reads the file from disk. */
  getDocumentVersion(path: string): number | undefined;
  /** Returns the buffer's or the file's text, with `\n` line breaks and no byte order mark. */
  readText(path: string): Promise<string>;

  /** Rejects with UNRESOLVED_CONFLICT or a write's error if a buffer stays unsaved. */
  saveAll(): Promise<void>;
  /** Saves the buffers and tabs of an app that the system may now kill. Never rejects. */
  saveForBackground(): Promise<void>;
  /** Changes and saves a file, open or not. */
  editFile(path: string, createChanges: (document: Text) => ChangeSpec): Promise<void>;
  /** Moves a file or a directory. Its tabs follow, with their undo history. */
  renamePath(sourcePath: string, targetPath: string): Promise<void>;
  deletePath(path: string): Promise<void>;
  /** Applies external changes to every tab now. A dirty buffer is never replaced. */
  reloadFromDisk(): Promise<void>;
  /** Runs `task`, which rewrites several files, while the editor is read-only. One runs at a time. */
  runReadOnly<Result>(task: () => Promise<Result>): Promise<Result>;

  overwriteFile(path: string): Promise<void>;
  discardEdits(path: string): Promise<void>;
  convertToUtf8(path: string): Promise<void>;
  restoreDeletedFile(path: string): Promise<void>;
  discardDeletedFile(path: string): Promise<void>;
  acknowledgeClosedPaths(): void;
}
