import type { OffsetEdit } from '@/lib/lsp/positions';

export function applyEdit(text: string, { from, to, insert }: OffsetEdit): string {
  return text.slice(0, from) + insert + text.slice(to);
}
