import type {
  Range,
  TextDocumentParams,
  TextDocumentPositionParams,
  TextEdit,
} from '@/lib/lsp/types';

import { defineRequest } from '../rpc/protocol';

/** The values of LSP's `CompletionItemKind` that the server sends. An annotation is an interface. */
export const CompletionItemKind = {
  Method: 2,
  Constructor: 4,
  Field: 5,
  Variable: 6,
  Class: 7,
  Interface: 8,
  Package: 9,
  Enum: 13,
  Keyword: 14,
  Snippet: 15,
  EnumMember: 20,
  Constant: 21,
  TypeParameter: 25,
} as const;

export interface CompletionItem {
  label: string;
  /** `detail` follows the label, such as `(int radix)`; `description` is the type or package. */
  labelDetails: { detail: string; description: string };
  kind: (typeof CompletionItemKind)[keyof typeof CompletionItemKind];
  /** Matches by prefix, ignoring case; by camel humps (`aL`); or from a later word's start. */
  filterText: string;
  /**
   * Replaces the prefix before the caret. `newText` is a snippet: `$0` or `${0:selected text}` is
   * the caret, and `\` escapes the next character. Later lines are relative to the first line's
   * indentation, with one tab per level.
   */
  textEdit: TextEdit;
  /** The import that the item needs. */
  additionalTextEdits: TextEdit[];
}

export interface CompletionList {
  /** Whether more than the 50 returned items match. */
  isIncomplete: boolean;
  /** Best first. */
  items: CompletionItem[];
}

export const completionRequest = defineRequest<TextDocumentPositionParams, CompletionList>(
  'textDocument/completion',
);

export interface DocumentationSection {
  kind: 'deprecated' | 'typeParameters' | 'parameters' | 'returns' | 'throws' | 'seeAlso' | 'since';
  markdown: string;
}

export interface SymbolDocumentation {
  /** The enclosing package, class or method; empty in the unnamed package. */
  container: string;
  /** The declaration, as Java source. */
  signature: string;
  /**
   * Markdown without images or HTML; empty without Javadoc. The target of every link is a `link`
   * for `documentationLinkRequest`.
   */
  description: string;
  sections: DocumentationSection[];
  /** Why the Javadoc cannot be read. */
  unavailableReason?: 'JDK_SOURCES_MISSING' | 'LIBRARY_SOURCES_MISSING' | null;
}

/** `documentation` extends LSP's hover, whose `contents` is the same text with English headings. */
export const hoverRequest = defineRequest<
  TextDocumentPositionParams,
  { range: Range; documentation: SymbolDocumentation } | null
>('textDocument/hover');

/** Resolves `link` on the class path of `textDocument`. The result is null if it is not there. */
export const documentationLinkRequest = defineRequest<
  TextDocumentParams & { link: string },
  SymbolDocumentation | null
>('documentation/resolveLink');

export interface SignatureHelp {
  /** A parameter's `label` is its start and end offset in the signature's `label`. */
  signatures: {
    label: string;
    parameters: { label: [number, number] }[];
    activeParameter: number;
  }[];
  activeSignature: number;
}

/** The result is null outside the arguments of a call. */
export const signatureHelpRequest = defineRequest<TextDocumentPositionParams, SignatureHelp | null>(
  'textDocument/signatureHelp',
);

export interface CodeAction {
  edit: { changes: Record<string, TextEdit[]> };
  /** The title's translation is `assist.quickFixes.<id>`, which may interpolate `name`. */
  data: {
    id:
      | 'importType'
      | 'removeUnusedImports'
      | 'addThrows'
      | 'surroundWithTryCatch'
      | 'addCatchClause'
      | 'implementMethods'
      | 'insertSemicolon';
    name: string;
  };
}

interface FormattingOptions {
  tabSize: number;
}

/** Returns the fixes, best first, for the problems in the current text that touch `range`. */
export const codeActionRequest = defineRequest<
  TextDocumentParams & { range: Range; options: FormattingOptions },
  CodeAction[]
>('textDocument/codeAction');

/** Fails with `FORMAT_SYNTAX_ERROR` if the document does not parse. */
export const formattingRequest = defineRequest<
  TextDocumentParams & { options: FormattingOptions },
  TextEdit[]
>('textDocument/formatting');
