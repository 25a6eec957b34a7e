import type { Unsubscribe } from '@/lib/Emitter';
import type { Project } from '@/lib/projects/project';
import type { AppContainer } from '../container';
import { createProjectQueue, type ProjectQueue } from '../projectQueue';
import { createToolingClient } from '../toolingClient';
import { DocumentSync } from './DocumentSync';
import { FileBuffer, type BufferSnapshot, type ProjectDirectory } from './FileBuffer';
import { getRecoveryDirectory, RecoveryFiles } from './RecoveryFiles';

const AUTO_SAVE_DELAY_MS = 1000;

interface BufferPoolListener {
  onChange: () => void;
  /** Called when a buffer leaves the pool because its file no longer exists. */
  onDelete: (buffer: FileBuffer) => void;
}

/** The buffers of one project. Every edit reaches its file or, failing that, a recovery file. */
export class BufferPool {
  readonly directory: ProjectDirectory;
  readonly sync: DocumentSync;
  /** Dirty buffers whose file was deleted, until the user restores or discards them. */
  deletedBuffers: FileBuffer[] = [];

  private readonly subscriptions = new Map<FileBuffer, Unsubscribe>();
  private readonly pendingLoads = new Map<string, Promise<void>>();
  private readonly projectId: string;
  private readonly queue: ProjectQueue;
  private readonly recoveryFiles: RecoveryFiles;
  private readonly listener: BufferPoolListener;
  private autoSaveTimer?: ReturnType<typeof setTimeout>;

  constructor(container: AppContainer, project: Project, listener: BufferPoolListener) {
    const { fileSystem, javaRuntime } = container.services;
    this.directory = { fileSystem, rootPath: project.rootPath };
    this.sync = new DocumentSync(container.get(createToolingClient), project.rootPath);
    this.projectId = project.id;
    this.queue = container.get(createProjectQueue);
    this.recoveryFiles = new RecoveryFiles(
      fileSystem,
      getRecoveryDirectory(javaRuntime.directories.data, project.id),
    );
    this.listener = listener;
  }

  listBuffers(): FileBuffer[] {
    return [...this.subscriptions.keys()];
  }

  listDirtyBuffers(): FileBuffer[] {
    return [...this.deletedBuffers, ...this.listBuffers().filter(({ isDirty }) => isDirty)];
  }

  findBuffer(path: string): FileBuffer | undefined {
    return this.listBuffers().find((buffer) => buffer.path === path);
  }

  addBuffer(buffer: FileBuffer): void {
    const unsubscribe = buffer.document.subscribe((transaction) => {
      if (!transaction.docChanged) return;
      this.sync.sendChanges(buffer, transaction);
      if (transaction.isUserEvent('reload')) return;
      clearTimeout(this.autoSaveTimer);
      this.autoSaveTimer = setTimeout(() => void this.saveBuffers(), AUTO_SAVE_DELAY_MS);
      this.listener.onChange();
    });
    this.subscriptions.set(buffer, unsubscribe);
    this.sync.setBuffers(this.listBuffers());
  }

  removeBuffer(buffer: FileBuffer): void {
    this.subscriptions.get(buffer)?.();
    this.subscriptions.delete(buffer);
    this.sync.setBuffers(this.listBuffers());
  }

  /** Bypasses the project's queue, so that a file opens during a build. */
  async loadBuffer(path: string): Promise<void> {
    if (!this.findBuffer(path) && !this.pendingLoads.has(path)) {
      const load = FileBuffer.loadFile(this.directory, path)
        .then((buffer) => this.addBuffer(buffer))
        .finally(() => this.pendingLoads.delete(path));
      this.pendingLoads.set(path, load);
    }
    await this.pendingLoads.get(path);
  }

  /** Adds the buffers of the recovery files, or `retainedSnapshots` if they superseded those. */
  async restoreBuffers(retainedSnapshots?: BufferSnapshot[]): Promise<void> {
    const recoveredBuffers = await this.recoveryFiles.restoreBuffers(this.directory);
    const buffers =
      retainedSnapshots?.map((snapshot) => new FileBuffer(this.directory, snapshot)) ??
      recoveredBuffers;
    for (const buffer of buffers.reverse()) {
      if (this.findBuffer(buffer.path)) {
        this.deletedBuffers.push(buffer);
      } else {
        this.addBuffer(buffer);
      }
    }
  }

  /** Runs `task` on the project's queue, then applies what it changed in the buffers. */
  runTask<T>(task: () => Promise<T>): Promise<T> {
    return this.queue.enqueue(this.projectId, async () => {
      await Promise.allSettled(this.pendingLoads.values());
      try {
        return await task();
      } finally {
        this.removeDeletedBuffers();
        this.sync.setBuffers(this.listBuffers());
        this.listener.onChange();
        await this.writeRecoveryFiles(
          (buffer) => buffer.diskState !== 'current' || buffer.saveError !== null,
        );
      }
    });
  }

  /** Never rejects: each buffer records its own failure. */
  async saveBuffers(): Promise<void> {
    clearTimeout(this.autoSaveTimer);
    if (this.listDirtyBuffers().length === 0) return;
    await this.runTask(async () => {
      for (const buffer of this.listBuffers()) await buffer.saveText();
    });
  }

  /**
   * Copies the dirty buffers that `needsCopy` selects, without waiting for the project's queue.
   * Returns false if that failed, as on a full disk; the buffers' own save reports the cause.
   */
  writeRecoveryFiles(needsCopy: (buffer: FileBuffer) => boolean = () => true): Promise<boolean> {
    return this.queue
      .enqueue(`${this.projectId}/recovery`, () =>
        this.recoveryFiles.replaceCopies(
          this.listDirtyBuffers().filter(
            (buffer) => needsCopy(buffer) || this.recoveryFiles.hasCopy(buffer),
          ),
        ),
      )
      .then(
        () => true,
        () => false,
      );
  }

  /** Keeps the buffers listed, so that a task that is still queued deletes no recovery file. */
  dispose(): void {
    clearTimeout(this.autoSaveTimer);
    for (const unsubscribe of this.subscriptions.values()) unsubscribe();
  }

  private removeDeletedBuffers(): void {
    for (const buffer of this.listBuffers()) {
      if (buffer.diskState !== 'deleted') continue;
      this.removeBuffer(buffer);
      if (buffer.isDirty) this.deletedBuffers.push(buffer);
      this.listener.onDelete(buffer);
    }
  }
}
