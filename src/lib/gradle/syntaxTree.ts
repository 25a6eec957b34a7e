import {
  UnbalancedDelimiterError,
  tokenizeScript,
  type Dsl,
  type Span,
  type Token,
} from './tokens';

/** The nodes between a pair of brackets. `text` is the opening bracket. */
export interface Group extends Span {
  kind: 'group';
  text: string;
  children: SyntaxNode[];
}

export type SyntaxNode = Token | Group;

const OPENING_BRACKETS = ['(', '[', '{'];
const CLOSING_BRACKETS = [')', ']', '}'];

/** Nests the tokens of `source` by their brackets. Throws `UnbalancedDelimiterError`. */
export function parseNodes(source: string, dsl: Dsl): SyntaxNode[] {
  const topLevelNodes: SyntaxNode[] = [];
  const openGroups: Group[] = [];
  for (const token of tokenizeScript(source, dsl)) {
    const parent = openGroups.at(-1);
    const siblings = parent?.children ?? topLevelNodes;
    if (OPENING_BRACKETS.includes(token.text)) {
      const group: Group = { ...token, kind: 'group', children: [] };
      siblings.push(group);
      openGroups.push(group);
    } else if (CLOSING_BRACKETS.includes(token.text)) {
      if (parent?.text !== OPENING_BRACKETS[CLOSING_BRACKETS.indexOf(token.text)]) {
        const unmatched = parent && token.text === '}' ? parent : token;
        throw new UnbalancedDelimiterError(unmatched.text, unmatched.line);
      }
      parent.end = token.end;
      openGroups.pop();
    } else if (token.kind !== 'newline' || !parent || parent.text === '{') {
      siblings.push(token);
    }
  }
  const unclosed = openGroups.at(-1);
  if (unclosed) throw new UnbalancedDelimiterError(unclosed.text, unclosed.line);
  return topLevelNodes;
}

/** Returns `node` if it is a group that opens with `bracket`. */
export function matchGroup(node: SyntaxNode | undefined, bracket: string): Group | null {
  return node?.kind === 'group' && node.text === bracket ? node : null;
}

/** Splits `nodes` at each `separator`, leaving out empty parts. */
export function splitNodes(nodes: SyntaxNode[], separator: string): SyntaxNode[][] {
  const parts: SyntaxNode[][] = [[]];
  for (const node of nodes) {
    if (node.text === separator) {
      parts.push([]);
    } else {
      parts[parts.length - 1].push(node);
    }
  }
  return parts.filter((part) => part.length > 0);
}

/** One link of `a.b(x)["y"]`. An index is named `get`, and `typeArgument` is from `named<Test>`. */
export interface Segment {
  name: string;
  typeArgument?: string;
  argumentNodes?: SyntaxNode[];
}

/** Reads the member accesses and calls at the start of `nodes`, and returns the nodes after them. */
export function parseChain(nodes: SyntaxNode[]): { segments: Segment[]; rest: SyntaxNode[] } {
  const segments: Segment[] = [];
  let index = 0;
  while (nodes[index]?.kind === 'word') {
    const segment: Segment = { name: nodes[index++].text };
    segments.push(segment);
    const typeEnd =
      nodes[index]?.text === '<'
        ? nodes.findIndex((node, at) => at > index && node.text === '>')
        : -1;
    if (typeEnd !== -1) {
      segment.typeArgument = nodes[typeEnd - 1].text;
      index = typeEnd + 1;
    }
    segment.argumentNodes = matchGroup(nodes[index], '(')?.children;
    if (segment.argumentNodes) index++;

    const subscript = matchGroup(nodes[index], '[');
    if (subscript?.start === nodes[index - 1].end) {
      segments.push({ name: 'get', argumentNodes: subscript.children });
      index++;
    }
    if (nodes[index]?.text === '!!') index++;
    if (!['.', '?.'].includes(nodes[index]?.text) || nodes[index + 1]?.kind !== 'word') break;
    index++;
  }
  return { segments, rest: nodes.slice(index) };
}
