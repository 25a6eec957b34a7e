import { z } from 'zod';
import type { FileSystem } from '@/api/fileSystem';
import { createUuid } from '@/lib/createUuid';
import { parseFileText, serializeText } from '@/lib/documents/textFormat';
import { joinPath } from '@/lib/paths';
import { FileBuffer, type BufferSnapshot, type ProjectDirectory } from './FileBuffer';

const headerSchema = z.object({ version: z.literal(1), path: z.string(), baseHash: z.string() });

export function getRecoveryDirectory(dataDirectory: string, projectId: string): string {
  return joinPath(dataDirectory, 'recovery', projectId);
}

/** Copies of one project's unsaved buffers. Each file is a line of JSON followed by the text. */
export class RecoveryFiles {
  private readonly fileSystem: FileSystem;
  private readonly directory: string;
  private readonly filePaths = new Map<FileBuffer, string>();

  constructor(fileSystem: FileSystem, directory: string) {
    this.fileSystem = fileSystem;
    this.directory = directory;
  }

  /** Returns a dirty buffer for each recovery file, oldest first. */
  async restoreBuffers(projectDirectory: ProjectDirectory): Promise<FileBuffer[]> {
    if (!(await this.fileSystem.getFileEntry(this.directory))) return [];
    const entries = await this.fileSystem.listDirectory(this.directory);
    for (const { name } of entries.sort((first, second) => first.mtime - second.mtime)) {
      const filePath = joinPath(this.directory, name);
      // An unreadable file stays where it is: nothing overwrites or deletes it.
      const snapshot = await this.readSnapshot(filePath).catch(() => null);
      if (snapshot) this.filePaths.set(new FileBuffer(projectDirectory, snapshot), filePath);
    }
    return [...this.filePaths.keys()];
  }

  hasCopy(buffer: FileBuffer): boolean {
    return this.filePaths.has(buffer);
  }

  /** Writes a copy of each of `buffers`, and deletes the copies of all others. */
  async replaceCopies(buffers: FileBuffer[]): Promise<void> {
    for (const buffer of buffers) {
      const filePath = this.filePaths.get(buffer) ?? joinPath(this.directory, createUuid());
      this.filePaths.set(buffer, filePath);
      await this.fileSystem.createDirectory(this.directory);
      await this.fileSystem.writeTextFile(filePath, serializeSnapshot(buffer.getSnapshot()), null);
    }
    for (const [buffer, filePath] of this.filePaths) {
      if (buffers.includes(buffer)) continue;
      await this.fileSystem.deleteTree(filePath);
      this.filePaths.delete(buffer);
    }
  }

  private async readSnapshot(filePath: string): Promise<BufferSnapshot> {
    const { text } = await this.fileSystem.readTextFile(filePath);
    const headerEnd = text.indexOf('\n');
    const header = headerSchema.parse(JSON.parse(text.slice(0, headerEnd)));
    return { ...header, ...(await parseFileText(text.slice(headerEnd + 1))) };
  }
}

function* serializeSnapshot(snapshot: BufferSnapshot): Generator<string> {
  const header: z.infer<typeof headerSchema> = {
    version: 1,
    path: snapshot.path,
    baseHash: snapshot.baseHash,
  };
  yield `${JSON.stringify(header)}\n`;
  yield* serializeText(snapshot);
}
