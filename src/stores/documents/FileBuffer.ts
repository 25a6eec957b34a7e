import type { Text } from '@codemirror/state';
import type { FileSystem, TextEncoding } from '@/api/fileSystem';
import {
  mapTextFormat,
  parseFileText,
  serializeText,
  type FormattedText,
  type TextFormat,
} from '@/lib/documents/textFormat';
import { EditorDocument } from '@/lib/editor/EditorDocument';
import { AppError, hasErrorCode, toAppError } from '@/lib/errors';
import { getFileName, getParentPath, joinPath } from '@/lib/paths';

/** The content of a buffer at one moment. */
export interface BufferSnapshot extends FormattedText {
  /** Project-relative. */
  path: string;
  /** The hash of the version on disk from which `text` derives. */
  baseHash: string;
}

export interface ProjectDirectory {
  fileSystem: FileSystem;
  rootPath: string;
}

/** An editor document, and its relation to the file on disk. The caller serializes disk access. */
export class FileBuffer {
  readonly document: EditorDocument;
  path: string;
  encoding: TextEncoding = 'utf-8';
  /** `conflict`: the file changed while the buffer was dirty. Only a `current` buffer is saved. */
  diskState: 'current' | 'conflict' | 'deleted' = 'current';
  /** Why the last write failed. */
  saveError: AppError | null = null;

  private readonly directory: ProjectDirectory;
  private format: TextFormat;
  private baseHash: string;
  private savedText: Text | null = null;

  /** Creates a dirty buffer. */
  constructor(directory: ProjectDirectory, { path, text, format, baseHash }: BufferSnapshot) {
    this.directory = directory;
    this.path = path;
    this.format = format;
    this.baseHash = baseHash;
    this.document = new EditorDocument(text, getFileName(path));
    this.document.subscribe(({ docChanged, changes }) => {
      if (docChanged) this.format = mapTextFormat(this.format, changes);
    });
  }

  static async loadFile(directory: ProjectDirectory, path: string): Promise<FileBuffer> {
    const content = await readContent(directory, path);
    const buffer = new FileBuffer(directory, content);
    buffer.markClean(content);
    return buffer;
  }

  get isDirty(): boolean {
    return this.document.state.doc !== this.savedText;
  }

  private get absolutePath(): string {
    return joinPath(this.directory.rootPath, this.path);
  }

  getSnapshot(): BufferSnapshot {
    const { path, format, baseHash } = this;
    return { path, text: this.document.state.doc, format, baseHash };
  }

  /** Throws if a conflict or a failed write keeps edits from the disk. */
  assertSaveSucceeded(): void {
    if (!this.isDirty) return;
    if (this.diskState === 'conflict') {
      throw new AppError('UNRESOLVED_CONFLICT', `${this.path} changed on disk and in the editor`, {
        name: getFileName(this.path),
      });
    }
    if (this.saveError) throw this.saveError;
  }

  /** Writes the text if it is dirty. It reports failure through `diskState` and `saveError`. */
  async saveText(): Promise<void> {
    if (this.isDirty && this.diskState === 'current') await this.writeText(this.baseHash);
  }

  /** Writes the text over whatever is on disk, creating the file if it was deleted. */
  async overwriteFile(): Promise<void> {
    await this.directory.fileSystem.createDirectory(getParentPath(this.absolutePath));
    await this.writeText(null);
    if (this.saveError) throw this.saveError;
  }

  async convertToUtf8(): Promise<void> {
    this.savedText = null;
    await this.saveText();
  }

  /** Replaces the text with the file's, as a step that the user can undo. */
  async discardEdits(): Promise<void> {
    this.replaceContent(await readContent(this.directory, this.path));
  }

  /** Updates `diskState`, and reloads a clean buffer whose file has changed. */
  async compareWithDisk(): Promise<void> {
    const hash = await this.directory.fileSystem.getFileHash(this.absolutePath);
    if (hash === null || hash === this.baseHash) {
      this.diskState = hash === null ? 'deleted' : 'current';
      return;
    }
    // A file that became unreadable is a conflict too: loading it then shows the cause.
    const content = await readContent(this.directory, this.path).catch(() => null);
    if (content && (!this.isDirty || content.text.eq(this.document.state.doc))) {
      this.replaceContent(content);
    } else {
      this.diskState = 'conflict';
    }
  }

  private async writeText(expectedHash: string | null): Promise<void> {
    const snapshot = this.getSnapshot();
    try {
      const { hash } = await this.directory.fileSystem.writeTextFile(
        this.absolutePath,
        serializeText(snapshot),
        expectedHash,
      );
      this.markClean({ text: snapshot.text, baseHash: hash, encoding: 'utf-8' });
    } catch (error) {
      if (hasErrorCode(error, 'FILE_CHANGED_ON_DISK')) {
        this.diskState = 'conflict';
      } else if (hasErrorCode(error, 'FILE_NOT_FOUND')) {
        this.diskState = 'deleted';
      } else {
        this.saveError = toAppError(error);
      }
    }
  }

  private replaceContent(content: FileContent): void {
    this.document.replaceText(content.text);
    this.format = content.format;
    this.markClean({ ...content, text: this.document.state.doc });
  }

  private markClean({
    text,
    baseHash,
    encoding,
  }: Pick<FileContent, 'text' | 'baseHash' | 'encoding'>): void {
    this.savedText = text;
    this.baseHash = baseHash;
    this.encoding = encoding;
    this.diskState = 'current';
    this.saveError = null;
  }
}

interface FileContent extends BufferSnapshot {
  encoding: TextEncoding;
}

/**
 * A file that is not UTF-8 is read as UTF-16 if it has that byte order mark, and otherwise as
 * Windows-1252, to show what converting it would give.
 */
async function readContent(
  directory: ProjectDirectory,
  path: string,
  encoding: TextEncoding = 'utf-8',
): Promise<FileContent> {
  try {
    const file = await directory.fileSystem.readTextFile(
      joinPath(directory.rootPath, path),
      encoding,
    );
    return { ...(await parseFileText(file.text)), path, baseHash: file.hash, encoding };
  } catch (error) {
    if (hasErrorCode(error, 'FILE_UTF16')) return readContent(directory, path, 'utf-16');
    if (hasErrorCode(error, 'FILE_NOT_UTF8')) return readContent(directory, path, 'windows-1252');
    throw error;
  }
}
