import { filesDidChangeNotification, listChangedPaths } from '@/api/tooling/files';
import type { ToolingClient } from '@/api/tooling/toolingClient';
import type { EditorDocument } from '@/lib/editor/EditorDocument';
import type { Unsubscribe } from '@/lib/Emitter';
import { hasErrorCode, toAppError } from '@/lib/errors';
import { getFileName } from '@/lib/paths';
import type { Project } from '@/lib/projects/project';
import type { AppContainer } from '../container';
import { createToolingClient } from '../toolingClient';
import { compareWithDisk, type DocumentSession } from './bufferOperations';
import { BufferPool } from './BufferPool';
import type { Tab } from './documentsState';
import { TabList, type TabEntry } from './TabList';

/** Connects the tabs of the open project to their buffers, and both to the file watcher. */
export class ProjectDocuments implements DocumentSession {
  readonly projectId: string;
  readonly pool: BufferPool;
  readonly tabList = new TabList();
  isReadOnly = false;

  private readonly onChange: () => void;
  private readonly tooling: ToolingClient;
  private subscriptions: Unsubscribe[] = [];

  constructor(container: AppContainer, project: Project, onChange: () => void) {
    this.tooling = container.get(createToolingClient);
    this.projectId = project.id;
    this.onChange = onChange;
    this.pool = new BufferPool(container, project, {
      onChange: () => void this.updateTabs(),
      onDelete: ({ path, isDirty }) =>
        isDirty ? this.tabList.removeTab(path) : this.tabList.removeDeletedTab(path),
    });
  }

  connectToServer(): void {
    this.subscriptions = [
      this.tooling.onStart(() => {
        this.pool.sync.resendDocuments();
        // Nothing watched the files while the server was down.
        void compareWithDisk(this, this.tabList.listFilePaths());
      }),
      this.tooling.onNotification(filesDidChangeNotification, (changes) => {
        const changedPaths = new Set(listChangedPaths(changes));
        void compareWithDisk(
          this,
          this.tabList.listFilePaths().filter((path) => changedPaths.has(path)),
        );
      }),
    ];
  }

  /** Publishes the tabs. Resolves when the active one has loaded or has failed to. */
  async updateTabs(): Promise<void> {
    for (const entry of this.tabList.entries) this.configureDocument(entry);
    this.onChange();

    const entry = this.tabList.activeEntry;
    if (entry && !entry.loadError && !this.findDocument(entry)) {
      await this.loadTab(entry);
      await this.updateTabs();
    }
  }

  listTabs(): Tab[] {
    return this.tabList.entries.map((entry) => {
      const buffer = this.pool.findBuffer(entry.path);
      return {
        path: entry.path,
        title: entry.library?.title ?? getFileName(entry.path),
        document: this.findDocument(entry) ?? null,
        dirty: buffer?.isDirty ?? false,
        isLibrarySource: entry.library !== undefined,
        encoding: buffer?.encoding ?? 'utf-8',
        hasConflict: buffer?.diskState === 'conflict',
        loadError: entry.loadError ?? null,
        saveError: buffer?.saveError ?? null,
      };
    });
  }

  dispose(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.pool.dispose();
  }

  private findDocument({ path, library }: TabEntry): EditorDocument | undefined {
    return library?.document ?? this.pool.findBuffer(path)?.document;
  }

  private async loadTab(entry: TabEntry): Promise<void> {
    const { path } = entry;
    try {
      await this.pool.loadBuffer(path);
    } catch (error) {
      if (hasErrorCode(error, 'FILE_NOT_FOUND')) {
        this.tabList.removeDeletedTab(path);
      } else {
        entry.loadError = toAppError(error);
      }
    }
    // The tab may have been closed during the load.
    const buffer = this.pool.findBuffer(path);
    if (buffer && !this.tabList.listFilePaths().includes(path)) this.pool.removeBuffer(buffer);
  }

  private configureDocument(entry: TabEntry): void {
    const document = this.findDocument(entry);
    if (!document) return;
    const isReadOnly = this.isReadOnly || this.pool.findBuffer(entry.path)?.encoding !== 'utf-8';
    if (document.state.readOnly !== isReadOnly) document.setReadOnly(isReadOnly);
    const caret = entry.pendingCaret;
    entry.pendingCaret = undefined;
    if (caret) document.revealPosition(caret);
  }
}
