import type { Range, TextDocumentParams } from '@/lib/lsp/types';
import { defineNotification } from '../rpc/protocol';

export interface ContentChange {
  range: Range;
  text: string;
}

export const didOpenNotification = defineNotification<{
  textDocument: { uri: string; languageId: 'java'; version: number; text: string };
}>('textDocument/didOpen');

export const didChangeNotification = defineNotification<{
  textDocument: { uri: string; version: number };
  contentChanges: ContentChange[];
}>('textDocument/didChange');

export const didCloseNotification = defineNotification<TextDocumentParams>('textDocument/didClose');
