import {
  matchGroup,
  parseChain,
  parseNodes,
  splitNodes,
  type Group,
  type Segment,
  type SyntaxNode,
} from './syntaxTree';
import type { Dsl, Span } from './tokens';

/** `segments operator rest { block }`, where every part is optional. */
export interface Statement extends Span {
  segments: Segment[];
  operator: '=' | '+=' | null;
  /** An assigned value, or the arguments of a call without parentheses. */
  rest: SyntaxNode[];
  block: Group | null;
}

const CONTINUING_LINE_ENDS = [',', '.', '=', '+=', '+', ':', '?', '?:', '&&', '||', 'else'];
const CONTINUING_LINE_STARTS = ['.', '?.', '?:', '?', ':', '&&', '||', '{', 'else'];

/** Throws `UnbalancedDelimiterError`. */
export function parseScript(source: string, dsl: Dsl): Statement[] {
  return parseStatements(parseNodes(source, dsl));
}

export function listBlockStatements({ block }: Statement): Statement[] {
  if (!block) return [];
  const hasParameter = block.children[1]?.text === '->';
  return parseStatements(block.children.slice(hasParameter ? 2 : 0));
}

/** Returns the assigned value or the last call's arguments, whichever syntax `statement` uses. */
export function getArgumentNodes({ segments, operator, rest }: Statement): SyntaxNode[] {
  return operator ? rest : (segments.at(-1)?.argumentNodes ?? rest);
}

function parseStatements(nodes: SyntaxNode[]): Statement[] {
  const statements: SyntaxNode[][] = [[]];
  let isLineStart = false;
  for (const node of nodes) {
    if (node.kind === 'newline') {
      isLineStart = true;
      continue;
    }
    const previousText = statements[statements.length - 1].at(-1)?.text ?? '';
    const isContinuation =
      CONTINUING_LINE_ENDS.includes(previousText) || CONTINUING_LINE_STARTS.includes(node.text);
    if (node.text === ';' || (isLineStart && !isContinuation)) statements.push([]);
    if (node.text !== ';') statements[statements.length - 1].push(node);
    isLineStart = false;
  }
  return statements.filter((statement) => statement.length > 0).map(parseStatement);
}

function parseStatement(nodes: SyntaxNode[]): Statement {
  const [first, ...others] = nodes;
  const last = nodes[nodes.length - 1];
  const block = matchGroup(last, '{');
  // Kotlin names a configuration that has no accessor by a string: "implementation"(...).
  const head: SyntaxNode =
    first.kind === 'string' ? { ...first, kind: 'word', text: first.text.slice(1, -1) } : first;
  const { segments, rest } = parseChain([head, ...others].slice(0, block ? -1 : undefined));
  const operator = rest[0]?.text === '=' || rest[0]?.text === '+=' ? rest[0].text : null;
  return {
    segments,
    operator,
    // A chained assignment, a = b = value, assigns its last part.
    rest: operator ? (splitNodes(rest.slice(1), '=').at(-1) ?? []) : rest,
    block,
    start: first.start,
    end: last.end,
    line: first.line,
  };
}
