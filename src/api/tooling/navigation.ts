import type {
  Location,
  Range,
  TextDocumentParams,
  TextDocumentPositionParams,
  TextEdit,
} from '@/lib/lsp/types';
import { defineRequest } from '../rpc/protocol';

export interface Reference extends Location {
  /** The line that contains the reference, with its indentation. `range` indexes into it. */
  lineText: string;
}

export interface DocumentSymbol {
  name: string;
  /** A method's `(String, int): void`, or a field's `: int`. Empty for a type. */
  detail: string;
  /** 5 class, 6 method, 8 field, 9 constructor, 10 enum, 11 interface, 22 enum constant, 23 record. */
  kind: number;
  range: Range;
  /** The name. */
  selectionRange: Range;
  children: DocumentSymbol[];
}

interface TextDocumentEdit {
  /** `version` is present for an open document. */
  textDocument: { uri: string; version?: number };
  edits: TextEdit[];
}

/** Renames a top-level type's file, or a package's directory. */
interface RenameFile {
  kind: 'rename';
  oldUri: string;
  newUri: string;
}

/** Text edits come first and use the old URIs. */
export interface WorkspaceEdit {
  documentChanges: (TextDocumentEdit | RenameFile)[];
}

/**
 * Returns at most one location. A JDK or library source has a `jar:` URI, which this request,
 * `readSourceRequest` and `documentSymbolRequest` accept. Rejects if that source is not installed.
 */
export const definitionRequest = defineRequest<TextDocumentPositionParams, Location[]>(
  'textDocument/definition',
);

export const readSourceRequest = defineRequest<{ uri: string }, { title: string; text: string }>(
  'navigation/readSource',
);

/** Returns references by file and position. For a method, they include overriding methods' too. */
export const referencesRequest = defineRequest<
  TextDocumentPositionParams & { context: { includeDeclaration: boolean } },
  Reference[]
>('textDocument/references');

export const documentSymbolRequest = defineRequest<TextDocumentParams, DocumentSymbol[]>(
  'textDocument/documentSymbol',
);

/** Rejects with a translated code if the position has no symbol that can be renamed. */
export const prepareRenameRequest = defineRequest<
  TextDocumentPositionParams,
  { range: Range; placeholder: string }
>('textDocument/prepareRename');

/** Rejects with a translated code if `newName` is invalid or would change the program's meaning. */
export const renameRequest = defineRequest<
  TextDocumentPositionParams & { newName: string },
  WorkspaceEdit
>('textDocument/rename');
