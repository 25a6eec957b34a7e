import type { Text, Transaction } from '@codemirror/state';
import {
  didChangeNotification,
  didCloseNotification,
  didOpenNotification,
  type ContentChange,
} from '@/api/tooling/documents';
import type { ToolingClient } from '@/api/tooling/toolingClient';
import { isJavaSource } from '@/lib/files/fileNode';
import { toPosition } from '@/lib/lsp/positions';
import { joinPath, toFileUri } from '@/lib/paths';
import type { FileBuffer } from './FileBuffer';

/** The server copies and parses a document on each edit, so a larger one is read from disk instead. */
const MAX_SYNCED_LENGTH = 2_000_000;

interface SyncedDocument {
  path: string;
  version: number;
}

/** Mirrors Java buffers to the tooling server with LSP's incremental document notifications. */
export class DocumentSync {
  private readonly tooling: ToolingClient;
  private readonly rootPath: string;
  private readonly documents = new Map<FileBuffer, SyncedDocument>();
  /** Shared by all documents, so that a reopened file never repeats a version. */
  private lastVersion = 0;

  constructor(tooling: ToolingClient, rootPath: string) {
    this.tooling = tooling;
    this.rootPath = rootPath;
  }

  getVersion(buffer: FileBuffer): number | undefined {
    return this.documents.get(buffer)?.version;
  }

  /** Opens and closes documents until the server holds exactly the eligible ones of `buffers`. */
  setBuffers(buffers: FileBuffer[]): void {
    const eligibleBuffers = buffers.filter((buffer) =>
      isEligible(buffer, buffer.document.state.doc),
    );
    for (const [buffer, { path }] of this.documents) {
      if (buffer.path !== path || !eligibleBuffers.includes(buffer))
        this.closeDocument(buffer, path);
    }
    for (const buffer of eligibleBuffers) {
      if (!this.documents.has(buffer)) this.openDocument(buffer);
    }
  }

  sendChanges(buffer: FileBuffer, { changes, startState, newDoc }: Transaction): void {
    const document = this.documents.get(buffer);
    if (!document) return;
    if (!isEligible(buffer, newDoc)) {
      this.closeDocument(buffer, document.path);
      return;
    }
    // The server applies changes one after another, so the last in the text goes first.
    const contentChanges: ContentChange[] = [];
    changes.iterChanges((from, to, _newFrom, _newTo, inserted) => {
      const range = {
        start: toPosition(startState.doc, from),
        end: toPosition(startState.doc, to),
      };
      contentChanges.unshift({ range, text: inserted.toString() });
    });
    document.version = ++this.lastVersion;
    const textDocument = { uri: this.getUri(document.path), version: document.version };
    // Sending wakes threads that, on busy cores, preempt this one before the edit is drawn.
    this.tooling.deferNotification(didChangeNotification, { textDocument, contentChanges });
  }

  /** Sends every document to a server that has just started. */
  resendDocuments(): void {
    for (const buffer of this.documents.keys()) this.openDocument(buffer);
  }

  private openDocument(buffer: FileBuffer): void {
    const { path } = buffer;
    const version = this.getVersion(buffer) ?? ++this.lastVersion;
    this.documents.set(buffer, { path, version });
    this.tooling.notify(didOpenNotification, {
      textDocument: {
        uri: this.getUri(path),
        languageId: 'java',
        version,
        text: buffer.document.state.doc.toString(),
      },
    });
  }

  private closeDocument(buffer: FileBuffer, path: string): void {
    this.documents.delete(buffer);
    this.tooling.notify(didCloseNotification, { textDocument: { uri: this.getUri(path) } });
  }

  private getUri(path: string): string {
    return toFileUri(joinPath(this.rootPath, path));
  }
}

function isEligible({ path, encoding }: FileBuffer, text: Text): boolean {
  return isJavaSource(path) && encoding === 'utf-8' && text.length <= MAX_SYNCED_LENGTH;
}
