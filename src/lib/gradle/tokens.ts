/** Offsets into the script, and the 1-based line of `start`. */
export interface Span {
  start: number;
  end: number;
  line: number;
}

/** Literal text, or the source of an interpolated expression. */
export type StringPart = string | { expression: string };

export type Token = Span &
  (
    | { kind: 'word' | 'number' | 'symbol' | 'newline'; text: string }
    | { kind: 'string'; text: string; parts: StringPart[] }
  );

export type Dsl = 'groovy' | 'kotlin';

/** A quote, comment or bracket that has no counterpart. */
export class UnbalancedDelimiterError extends Error {
  readonly delimiter: string;
  readonly line: number;

  constructor(delimiter: string, line: number) {
    super(`Delimiter ${delimiter} on line ${line} is unmatched`);
    this.delimiter = delimiter;
    this.line = line;
  }
}

const IGNORED = /[^\S\n]+|\\\n|\/\/[^\n]*|#![^\n]*/y;
const QUOTE = /"""|'''|"|'/y;
const SLASHY_STRING = /\/(\\.|[^\\/\n])+\//y;
const SIMPLE_TOKENS = [
  { kind: 'newline', pattern: /\n/y },
  { kind: 'word', pattern: /[A-Za-z_$\u00C0-\uD7FF][\w$\u00C0-\uD7FF]*|`[^`\n]+`/y },
  { kind: 'number', pattern: /\d+(\.\d+)*/y },
  { kind: 'symbol', pattern: /[-+=!]=|->|\?[.:]|::|&&|\|\||!!|[^]/y },
] as const;
/** Groovy's `$name` includes property accesses, and Kotlin's does not. */
const SHORT_INTERPOLATIONS = {
  groovy: /\$[A-Za-z_]\w*(\.[A-Za-z_]\w*)*/y,
  kotlin: /\$[A-Za-z_]\w*/y,
};

export function getDsl(scriptPath: string): Dsl {
  return scriptPath.endsWith('.kts') ? 'kotlin' : 'groovy';
}

/** Splits a Gradle script into tokens, leaving out comments and spaces. */
export function tokenizeScript(source: string, dsl: Dsl): Token[] {
  const scanner = new Scanner(source, dsl);
  const tokens: Token[] = [];
  for (let token = scanner.readToken(); token; token = scanner.readToken()) tokens.push(token);
  return tokens;
}

class Scanner {
  private readonly source: string;
  private readonly dsl: Dsl;
  private offset = 0;
  private line = 1;
  private isOperandExpected = false;

  constructor(source: string, dsl: Dsl) {
    this.source = source;
    this.dsl = dsl;
  }

  readToken(): Token | null {
    while (this.readMatch(IGNORED) || this.skipBlockComment());
    const token = this.readString() ?? this.readSimpleToken();
    this.isOperandExpected = token?.kind === 'symbol' && !')]}'.includes(token.text);
    return token;
  }

  private readSimpleToken(): Token | null {
    const { offset: start, line } = this;
    for (const { kind, pattern } of SIMPLE_TOKENS) {
      const text = this.readMatch(pattern);
      if (text)
        return { kind, text: text.replace(/^`(.+)`$/, '$1'), start, end: this.offset, line };
    }
    return null;
  }

  private readString(): Token | null {
    const { offset: start, line } = this;
    const quote = this.readMatch(QUOTE);
    const mayBeSlashy = !quote && this.dsl === 'groovy' && this.isOperandExpected;
    const slashyString = mayBeSlashy ? this.readMatch(SLASHY_STRING) : '';
    if (!quote && !slashyString) return null;
    const parts = quote ? this.readStringParts(quote) : [slashyString.slice(1, -1)];
    const text = this.source.slice(start, this.offset);
    return { kind: 'string', text, parts, start, end: this.offset, line };
  }

  private readStringParts(quote: string): StringPart[] {
    const { line } = this;
    const hasEscapes = !(this.dsl === 'kotlin' && quote === '"""');
    const parts: StringPart[] = [];
    while (!this.skipText(quote)) {
      const next = this.source[this.offset];
      if (next === undefined || (next === '\n' && quote.length === 1)) {
        throw new UnbalancedDelimiterError(quote, line);
      }
      const expression = next === '$' && quote.startsWith('"') ? this.readInterpolation() : null;
      if (expression === null && hasEscapes) this.skipText('\\');
      parts.push(expression === null ? this.readCharacters(1) : { expression });
    }
    return parts;
  }

  private readInterpolation(): string | null {
    const { line } = this;
    if (!this.skipText('${'))
      return this.readMatch(SHORT_INTERPOLATIONS[this.dsl]).slice(1) || null;
    const start = this.offset;
    for (let depth = 1; depth > 0;) {
      const token = this.readToken();
      if (!token) throw new UnbalancedDelimiterError('${', line);
      if (token.text === '{') depth++;
      if (token.text === '}') depth--;
    }
    return this.source.slice(start, this.offset - 1);
  }

  /** Block comments nest in Kotlin only. */
  private skipBlockComment(): boolean {
    const { line } = this;
    if (!this.skipText('/*')) return false;
    while (!this.skipText('*/')) {
      if (this.offset >= this.source.length) throw new UnbalancedDelimiterError('/*', line);
      if (this.dsl === 'groovy' || !this.skipBlockComment()) this.readCharacters(1);
    }
    return true;
  }

  private skipText(text: string): boolean {
    return this.source.startsWith(text, this.offset) && this.readCharacters(text.length) !== '';
  }

  /** Consumes and returns the match of the sticky `pattern`, which is empty if there is none. */
  private readMatch(pattern: RegExp): string {
    pattern.lastIndex = this.offset;
    return this.readCharacters(pattern.exec(this.source)?.[0].length ?? 0);
  }

  private readCharacters(count: number): string {
    const text = this.source.slice(this.offset, this.offset + count);
    this.offset += text.length;
    if (text.endsWith('\n')) this.line++;
    return text;
  }
}
