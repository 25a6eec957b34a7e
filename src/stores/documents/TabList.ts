import type { EditorDocument } from '@/lib/editor/EditorDocument';
import type { TextPosition } from '@/lib/lsp/positions';
import type { AppError } from '@/lib/errors';

export interface TabEntry {
  /** Project-relative, or the URI of a library source. */
  path: string;
  /** Where the caret goes once the document is loaded. */
  pendingCaret?: TextPosition;
  /** Present for a read-only source that is not a file of the project. */
  library?: { title: string; document: EditorDocument };
  loadError?: AppError;
}

/** The order of one project's tabs, and which one is active. */
export class TabList {
  entries: TabEntry[] = [];
  activeEntry: TabEntry | null = null;
  /** The files whose tabs closed because they were deleted, until the user has been told. */
  deletedPaths: string[] = [];

  listFilePaths(): string[] {
    return this.entries.filter(({ library }) => !library).map(({ path }) => path);
  }

  /** Returns the tab of `path`, adding it at the end if there is none. */
  ensureTab(path: string): TabEntry {
    const entry = this.entries.find((candidate) => candidate.path === path) ?? { path };
    if (!this.entries.includes(entry)) this.entries.push(entry);
    return entry;
  }

  activateTab(path: string, caret?: TextPosition): TabEntry {
    const entry = this.ensureTab(path);
    entry.pendingCaret = caret ?? entry.pendingCaret;
    entry.loadError = undefined;
    this.activeEntry = entry;
    return entry;
  }

  removeTab(path: string): void {
    const index = this.entries.findIndex((entry) => entry.path === path);
    if (index < 0) return;
    const [entry] = this.entries.splice(index, 1);
    if (entry === this.activeEntry)
      this.activeEntry = this.entries[index] ?? this.entries[index - 1] ?? null;
  }

  removeDeletedTab(path: string): void {
    if (this.listFilePaths().includes(path)) this.deletedPaths = [...this.deletedPaths, path];
    this.removeTab(path);
  }

  renameTabs(mapPath: (path: string) => string): void {
    for (const entry of this.entries) entry.path = mapPath(entry.path);
  }
}
