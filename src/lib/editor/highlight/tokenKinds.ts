import type { StringStream } from '@codemirror/language';

/** Each kind is also the name of its color in the palette. */
export type TokenKind =
  'keyword' | 'type' | 'method' | 'string' | 'number' | 'annotation' | 'comment';

/** Returns the kind of the token that `stream` just read with `style`, or null for plain text. */
export type TokenClassifier = (style: string, stream: StringStream) => TokenKind | null;

const KINDS_BY_STYLE: Partial<Record<string, TokenKind>> = {
  atom: 'keyword',
  attribute: 'type',
  comment: 'comment',
  def: 'keyword',
  header: 'type',
  keyword: 'keyword',
  meta: 'annotation',
  number: 'number',
  property: 'type',
  quote: 'string',
  string: 'string',
  tag: 'keyword',
};

const IDENTIFIER_STYLES = new Set(['variable', 'def', 'type', 'property']);
const TYPE_NAME = /^[A-ZÀ-Þ]/;
const CONSTANT_NAME = /^[A-ZÀ-Þ][A-ZÀ-Þ\d_]+$/;
const ARGUMENT_LIST = /^\s*\(/;

/** Identifiers that Java treats as keywords only where a name or an expression follows them. */
const CONTEXTUAL_KEYWORDS = new Set([
  ...['record', 'sealed', 'permits', 'yield', 'when'],
  ...['module', 'open', 'requires', 'transitive', 'exports', 'opens', 'uses', 'provides'],
  ...['to', 'with'],
]);
const OPERAND = /^\s+(?!instanceof\b)[\w"']/;

export const classifyMarkupToken: TokenClassifier = (style) => KINDS_BY_STYLE[style] ?? null;

/** The modes do not resolve names, so types and methods are told by Java's naming conventions. */
export const classifyCodeToken: TokenClassifier = (style, stream) => {
  if (!IDENTIFIER_STYLES.has(style)) return classifyMarkupToken(style, stream);
  const name = stream.current();
  if (TYPE_NAME.test(name)) return CONSTANT_NAME.test(name) ? null : 'type';
  if (style === 'type') return 'keyword';
  return stream.match(ARGUMENT_LIST, false) ? 'method' : null;
};

export const classifyJavaToken: TokenClassifier = (style, stream) =>
  IDENTIFIER_STYLES.has(style) &&
  CONTEXTUAL_KEYWORDS.has(stream.current()) &&
  stream.match(OPERAND, false)
    ? 'keyword'
    : classifyCodeToken(style, stream);
