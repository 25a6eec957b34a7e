import { AppError } from '../errors';
import type { OffsetEdit } from '../lsp/positions';
import type { BuildFileLocation } from './buildModel';
import { formatLibrary, type Library, type NewDependency } from './coordinates';

export interface ExistingDependency extends Library, BuildFileLocation {
  /** Whether the model has another dependency at the same location. */
  sharesLine: boolean;
}

/**
 * Computes edits that change one declaration and nothing else. `text` has `\n` line breaks.
 * DECLARATION_NOT_EDITABLE.
 */
export interface BuildFileEditor {
  addDependency(text: string, dependency: NewDependency): OffsetEdit;
  removeDependency(text: string, dependency: ExistingDependency): OffsetEdit;
  changeVersion(text: string, dependency: ExistingDependency, version: string): OffsetEdit;
}

export function createNotEditableError(dependency: Library & BuildFileLocation): AppError {
  const { artifactId, path, line } = dependency;
  return new AppError(
    'DECLARATION_NOT_EDITABLE',
    `${path}:${line} has no separate declaration of ${formatLibrary(dependency)}`,
    { name: artifactId, path, line },
  );
}

export function getLineIndentation(text: string, offset: number): string {
  return /^[ \t]*/.exec(text.slice(getLineStart(text, offset), offset))?.[0] ?? '';
}

/** Returns the indentation before `offset`, or null if other text precedes it on its line. */
export function findOwnIndentation(text: string, offset: number | undefined): string | null {
  if (offset === undefined) return null;
  const prefix = text.slice(getLineStart(text, offset), offset);
  return prefix.trim() === '' ? prefix : null;
}

/** Inserts `lines` as the last content of the block whose closing delimiter is at `closingOffset`. */
export function appendToBlock(text: string, closingOffset: number, lines: string[]): OffsetEdit {
  const insertedText = lines.map((line) => `${line}\n`).join('');
  if (findOwnIndentation(text, closingOffset) === null) {
    const insert = `\n${insertedText}${getLineIndentation(text, closingOffset)}`;
    return { from: closingOffset, to: closingOffset, insert };
  }
  const lineStart = getLineStart(text, closingOffset);
  return { from: lineStart, to: lineStart, insert: insertedText };
}

/** Deletes `from..to`, with its lines if they hold nothing else. */
export function deleteRange(text: string, from: number, to: number): OffsetEdit {
  const [suffix, lineBreak] = /^[ \t;]*(\n?)/.exec(text.slice(to)) ?? ['', ''];
  return lineBreak !== '' && findOwnIndentation(text, from) !== null
    ? { from: getLineStart(text, from), to: to + suffix.length, insert: '' }
    : { from, to: to + suffix.length - lineBreak.length, insert: '' };
}

function getLineStart(text: string, offset: number): number {
  return text.slice(0, offset).lastIndexOf('\n') + 1;
}
