import { StringStream } from '@codemirror/language';
import type { Language } from '../languages';
import type { TokenKind } from './tokenKinds';

/** A run of one kind that starts where the previous token ends. A line's tokens cover it. */
export interface Token {
  end: number;
  kind: TokenKind | null;
}

/** A mode's state between two lines. It is copied before use and never modified. */
export type ParserState = object;

export interface TokenizedLine {
  tokens: Token[];
  endState: ParserState;
}

export interface Span {
  text: string;
  kind: TokenKind | null;
}

/** The C-like mode takes time quadratic in a line's length, so the rest of a line stays plain. */
const MAX_HIGHLIGHTED_LENGTH = 1000;
/** The modes use this width only for their indentation, which the editor does not call. */
const INDENT_WIDTH = 4;

export function createStartState({ parser }: Language): ParserState {
  return parser.startState?.(INDENT_WIDTH) ?? {};
}

export function tokenizeLine(
  { parser, classifyToken }: Language,
  text: string,
  startState: ParserState,
): TokenizedLine {
  const state = copyState(startState);
  const stream = new StringStream(
    text.slice(0, MAX_HIGHLIGHTED_LENGTH),
    INDENT_WIDTH,
    INDENT_WIDTH,
  );
  const tokens: Token[] = [];
  while (!stream.eol()) {
    stream.start = stream.pos;
    const style = parser.token(stream, state);
    appendToken(tokens, stream.pos, style ? classifyToken(style, stream) : null);
  }
  if (text.length <= MAX_HIGHLIGHTED_LENGTH) return { tokens, endState: state };

  // A string or comment that is open at the cut probably ends in the part that was not read.
  appendToken(tokens, text.length, null);
  return { tokens, endState: startState };
}

/** Splits all of `code` into spans. It is meant for snippets, not for files. */
export function highlightCode(language: Language, code: string): Span[] {
  const spans: Span[] = [];
  let state = createStartState(language);
  for (const [lineIndex, text] of code.split('\n').entries()) {
    if (lineIndex > 0) spans.push({ text: '\n', kind: null });
    const { tokens, endState } = tokenizeLine(language, text, state);
    spans.push(...sliceSpans(text, tokens, 0, text.length));
    state = endState;
  }
  return spans;
}

/** Returns the spans of `text` between the indexes `from` and `to`. */
export function sliceSpans(text: string, tokens: Token[], from: number, to: number): Span[] {
  const spans: Span[] = [];
  let start = from;
  for (const { end, kind } of tokens) {
    if (start >= to) break;
    if (end <= start) continue;
    spans.push({ text: text.slice(start, Math.min(end, to)), kind });
    start = end;
  }
  return spans;
}

function appendToken(tokens: Token[], end: number, kind: TokenKind | null): void {
  const lastToken: Token | undefined = tokens[tokens.length - 1];
  if (lastToken?.kind === kind) lastToken.end = end;
  else tokens.push({ end, kind });
}

/** Copies as CodeMirror does for a mode without `copyState`: shallowly, but with new arrays. */
function copyState(state: ParserState): ParserState {
  const copy: Record<string, unknown> = { ...state };
  for (const key in copy) {
    const value = copy[key];
    if (Array.isArray(value)) copy[key] = value.slice();
  }
  return copy;
}
