import type { Range } from '@/lib/lsp/types';
import { defineNotification } from '../rpc/protocol';

export const SEVERITY_ERROR = 1;

export interface PublishedDiagnostic {
  range: Range;
  severity: number;
  code: string;
  message: string;
  data: { arguments: unknown[]; requiredLanguageLevel?: number };
}

export interface PublishDiagnosticsParams {
  uri: string;
  /** Present for an open document. */
  version?: number;
  diagnostics: PublishedDiagnostic[];
}

export const publishDiagnosticsNotification = defineNotification<PublishDiagnosticsParams>(
  'textDocument/publishDiagnostics',
);
