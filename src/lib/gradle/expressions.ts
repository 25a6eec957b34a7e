import {
  matchGroup,
  parseChain,
  parseNodes,
  splitNodes,
  type Segment,
  type SyntaxNode,
} from './syntaxTree';
import type { StringPart } from './tokens';

/** A call that the reader of the enclosing declaration interprets, such as `platform(...)`. */
export class Call {
  readonly name: string;
  readonly values: Value[];

  constructor(name: string, values: Value[]) {
    this.name = name;
    this.values = values;
  }
}

/** Numbers and booleans are strings. `undefined` is a value that cannot be determined. */
export type Value = string | Value[] | Map<string, Value> | Call | undefined;

/** Returns the variable, property or catalog entry with the dotted `name`. */
export type VariableLookup = (name: string) => Value;

const LIST_FUNCTIONS = ['listOf', 'mutableListOf', 'setOf', 'arrayOf'];
const NOTATION_FUNCTIONS = ['platform', 'enforcedPlatform', 'project', 'files', 'fileTree'];
const IDENTITY_FUNCTIONS = ['uri', 'file', 'JavaLanguageVersion.of', 'JavaVersion.toVersion'];
const CONVERSIONS = ['get', 'asProvider', 'toString', 'toInt', 'toInteger', 'trim'];
const PROPERTY_GETTERS = ['get', 'property', 'findProperty', 'getProperty', 'gradleProperty'];
const PROPERTY_OWNERS = /^((project|ext|extra|properties|providers)\.)+/;

/** Evaluates the constant expressions that build scripts use, and executes nothing. */
function evaluateExpression(nodes: SyntaxNode[], lookup: VariableLookup): Value {
  const alternatives = splitNodes(nodes, '?:');
  if (alternatives.length > 1) {
    return alternatives
      .map((part) => evaluateExpression(part, lookup))
      .find((value) => value !== undefined);
  }
  const [uncastNodes = []] = splitNodes(nodes, 'as');
  const terms = splitNodes(uncastNodes, '+').map((term) => evaluateTerm(term, lookup));
  return terms.length > 1 ? joinStrings(terms) : terms[0];
}

/** Returns the positional values, followed by one map of the named ones if there are any. */
export function evaluateArguments(nodes: SyntaxNode[], lookup: VariableLookup): Value[] {
  const positionalValues: Value[] = [];
  const namedValues = new Map<string, Value>();
  for (const argument of splitNodes(nodes, ',')) {
    const [name, separator, ...valueNodes] = argument;
    if ([':', '=', 'to'].includes(separator?.text)) {
      namedValues.set(
        name.text.replace(/^['"]|['"]$/g, ''),
        evaluateExpression(valueNodes, lookup),
      );
    } else {
      positionalValues.push(evaluateExpression(argument, lookup));
    }
  }
  return namedValues.size > 0 ? [...positionalValues, namedValues] : positionalValues;
}

export function flattenValues(values: Value[]): Value[] {
  return values.flatMap((value) => (Array.isArray(value) ? flattenValues(value) : [value]));
}

/** Returns `values` without nesting, or null unless all of them are strings. */
export function matchStrings(values: Value[]): string[] | null {
  const items = flattenValues(values);
  return items.every((item) => typeof item === 'string') ? items : null;
}

function evaluateTerm(nodes: SyntaxNode[], lookup: VariableLookup): Value {
  const [node] = nodes;
  if (node.kind === 'word') {
    const { segments, rest } = parseChain(nodes);
    return rest.length === 0 ? evaluateChain(segments, lookup) : undefined;
  }
  if (nodes.length > 1) return undefined;
  if (node.kind === 'number') return node.text;
  if (node.kind === 'string')
    return joinStrings(node.parts.map((part) => evaluatePart(part, lookup)));

  const parentheses = matchGroup(node, '(');
  if (parentheses) return evaluateExpression(parentheses.children, lookup);
  const brackets = matchGroup(node, '[');
  const items = brackets ? evaluateArguments(brackets.children, lookup) : undefined;
  return items?.length === 1 && items[0] instanceof Map ? items[0] : items;
}

function evaluatePart(part: StringPart, lookup: VariableLookup): Value {
  if (typeof part === 'string') return part;
  // Without a slash, an expression has the same tokens in both DSLs.
  return /[/\\]/.test(part.expression)
    ? undefined
    : evaluateExpression(parseNodes(part.expression, 'groovy'), lookup);
}

function evaluateChain(allSegments: Segment[], lookup: VariableLookup): Value {
  const segments = allSegments.filter(
    ({ name, argumentNodes }) => !(CONVERSIONS.includes(name) && argumentNodes?.length === 0),
  );
  const names = segments.map((segment) => getPropertyName(segment, lookup));
  if (names.every((name) => name !== null)) return evaluateName(names.join('.'), lookup);
  if (names.slice(0, -1).includes(null)) return undefined;

  const functionName = segments
    .map(({ name }) => name)
    .join('.')
    .replace(PROPERTY_OWNERS, '');
  const values = evaluateArguments(segments[segments.length - 1].argumentNodes ?? [], lookup);
  if (LIST_FUNCTIONS.includes(functionName)) return values;
  if (functionName === 'mapOf' || IDENTITY_FUNCTIONS.includes(functionName)) return values[0];
  return NOTATION_FUNCTIONS.includes(functionName) ? new Call(functionName, values) : undefined;
}

/** Returns `name` for `.name`, `["name"]` and `property("name")`, and null for any other call. */
function getPropertyName({ name, argumentNodes }: Segment, lookup: VariableLookup): string | null {
  if (!argumentNodes) return name;
  const key = PROPERTY_GETTERS.includes(name) && evaluateExpression(argumentNodes, lookup);
  return typeof key === 'string' ? key : null;
}

function evaluateName(qualifiedName: string, lookup: VariableLookup): Value {
  if (qualifiedName === 'true' || qualifiedName === 'false') return qualifiedName;
  const javaVersion = /JavaVersion\.VERSION_([\d_]+)$/.exec(qualifiedName);
  if (javaVersion) return javaVersion[1].replace('_', '.');

  const name = qualifiedName
    .replace('rootProject.projectDir', 'rootDir')
    .replace(/^rootProject\./, '')
    .replace(PROPERTY_OWNERS, '');
  const value = lookup(name);
  const dotIndex = name.lastIndexOf('.');
  if (value !== undefined || dotIndex === -1) return value;
  const owner = evaluateName(name.slice(0, dotIndex), lookup);
  return owner instanceof Map ? owner.get(name.slice(dotIndex + 1)) : undefined;
}

function joinStrings(values: Value[]): Value {
  return values.every((value) => typeof value === 'string') ? values.join('') : undefined;
}
