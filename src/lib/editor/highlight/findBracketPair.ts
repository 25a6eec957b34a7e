import type { Text } from '@codemirror/state';
import type { Highlighter } from './Highlighter';
import type { Token } from './tokenize';

const BRACKETS = '()[]{}';
const MAX_SCANNED_LINES = 80;
const MAX_SCANNED_LENGTH = 5000;

/**
 * Returns the offsets of the bracket beside `caret` and of its partner, or none. CodeMirror's
 * `matchBrackets` needs a syntax tree to skip the bracket in a string such as `"1) Add"`.
 */
export function findBracketPair(text: Text, highlighter: Highlighter, caret: number): number[] {
  for (const offset of [caret - 1, caret]) {
    if (offset < 0 || offset >= text.length) continue;
    const partnerOffset = findPartner(text, highlighter, offset);
    if (partnerOffset !== null) return [offset, partnerOffset];
  }
  return [];
}

function findPartner(text: Text, highlighter: Highlighter, offset: number): number | null {
  let line = text.lineAt(offset);
  const bracket = line.text[offset - line.from];
  const bracketIndex = BRACKETS.indexOf(bracket);
  if (bracketIndex < 0 || !isCode(highlighter.getTokens(line.number), offset - line.from)) {
    return null;
  }

  const step = bracketIndex % 2 === 0 ? 1 : -1;
  const partner = BRACKETS[bracketIndex + step];
  const endLineNumber = line.number + step * MAX_SCANNED_LINES;
  const scanLength = Math.min(step > 0 ? text.length - offset : offset + 1, MAX_SCANNED_LENGTH);
  let depth = 0;
  for (let distance = 0; distance < scanLength && line.number !== endLineNumber; distance++) {
    const position = offset + step * distance;
    if (position < line.from || position > line.to) line = text.line(line.number + step);
    const character = line.text[position - line.from];
    if (character !== bracket && character !== partner) continue;
    if (!isCode(highlighter.getTokens(line.number), position - line.from)) continue;
    depth += character === bracket ? 1 : -1;
    if (depth === 0) return position;
  }
  return null;
}

function isCode(tokens: Token[], index: number): boolean {
  const kind = tokens.find((token) => token.end > index)?.kind;
  return kind !== 'string' && kind !== 'comment';
}
