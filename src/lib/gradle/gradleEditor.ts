import {
  appendToBlock,
  createNotEditableError,
  deleteRange,
  findOwnIndentation,
  type BuildFileEditor,
  type ExistingDependency,
} from '../build/buildFileEdits';
import type { DependencyScope } from '../build/buildModel';
import { formatLibrary, type Library } from '../build/coordinates';
import { getArgumentNodes, listBlockStatements, parseScript, type Statement } from './statements';
import { splitNodes, type SyntaxNode } from './syntaxTree';
import type { Dsl } from './tokens';

const CONFIGURATIONS: Record<DependencyScope, string> = {
  compile: 'implementation',
  provided: 'compileOnly',
  runtime: 'runtimeOnly',
  test: 'testImplementation',
};

export function createGradleEditor(dsl: Dsl): BuildFileEditor {
  return {
    addDependency(text, dependency) {
      const statements = parseScript(text, dsl);
      const list = statements.find(isDependenciesBlock);
      const neighbor = list && listBlockStatements(list).at(-1);
      const indentation =
        [neighbor, ...statements.flatMap(listBlockStatements)]
          .map((statement) => findOwnIndentation(text, statement?.start))
          .find(Boolean) ?? '    ';
      const notation = `${formatLibrary(dependency)}:${dependency.version}`;
      const line =
        indentation + CONFIGURATIONS[dependency.scope] + formatArgument(notation, dsl, neighbor);
      if (list) return appendToBlock(text, list.end - 1, [line]);

      const separator = text.endsWith('\n') ? '\n' : '\n\n';
      return {
        from: text.length,
        to: text.length,
        insert: `${separator}dependencies {\n${line}\n}\n`,
      };
    },

    removeDependency(text, dependency) {
      const statement = findDeclaration(parseScript(text, dsl), dependency);
      const nodes = getArgumentNodes(statement);
      const positionalArguments = splitNodes(nodes, ',').filter(
        (argument) => !getArgumentName(argument),
      );
      if (positionalArguments.length <= 1) return deleteRange(text, statement.start, statement.end);

      const index = positionalArguments.findIndex(
        (argument) => argument.length === 1 && isNotationOf(argument[0], dependency),
      );
      if (index === -1) throw createNotEditableError(dependency);
      const [{ start, end }] = positionalArguments[index];
      const previousEnd = positionalArguments[index - 1]?.at(-1)?.end;
      return previousEnd === undefined
        ? { from: start, to: positionalArguments[1][0].start, insert: '' }
        : { from: previousEnd, to: end, insert: '' };
    },

    changeVersion(text, dependency, version) {
      const statement = findDeclaration(parseScript(text, dsl), dependency);
      for (const argument of splitNodes(getArgumentNodes(statement), ',')) {
        const to = argument[argument.length - 1].end;
        if (isNotationOf(argument[0], dependency)) {
          const { text: literal, start } = argument[0];
          const suffix = literal.slice(1, -1).replace(/^[^:]*:[^:@]*(:[^:@]*)?/, '');
          return {
            from: start,
            to,
            insert: `${literal[0]}${formatLibrary(dependency)}:${version}${suffix}${literal[0]}`,
          };
        }
        if (getArgumentName(argument) === 'version') {
          const quote = argument[2].text.startsWith("'") ? "'" : '"';
          return { from: argument[2].start, to, insert: quote + version + quote };
        }
      }
      throw createNotEditableError(dependency);
    },
  };
}

/** In Groovy, follows the parentheses and quotes of `neighbor`. */
function formatArgument(notation: string, dsl: Dsl, neighbor: Statement | undefined): string {
  if (dsl === 'kotlin') return `("${notation}")`;
  const hasDoubleQuotes = neighbor && getArgumentNodes(neighbor)[0]?.text.startsWith('"');
  const literal = hasDoubleQuotes ? `"${notation}"` : `'${notation}'`;
  return neighbor?.segments[0]?.argumentNodes && !neighbor.block ? `(${literal})` : ` ${literal}`;
}

function findDeclaration(statements: Statement[], dependency: ExistingDependency): Statement {
  const candidates = listDeclarations(statements).filter(({ line }) => line === dependency.line);
  const isUnambiguous = candidates.length === 1 && !dependency.sharesLine;
  const declaration = candidates.find(
    (candidate) =>
      isUnambiguous || getArgumentNodes(candidate).some((node) => isNotationOf(node, dependency)),
  );
  if (!declaration) throw createNotEditableError(dependency);
  return declaration;
}

function listDeclarations(statements: Statement[]): Statement[] {
  return statements.flatMap((statement) => {
    const children = listBlockStatements(statement);
    return isDependenciesBlock(statement) ? children : listDeclarations(children);
  });
}

function isDependenciesBlock({ segments, block }: Statement): boolean {
  return block !== null && segments.length === 1 && segments[0].name === 'dependencies';
}

function isNotationOf({ kind, text }: SyntaxNode, library: Library): boolean {
  return (
    kind === 'string' && text.slice(1, -1).split(/[:@]/, 2).join(':') === formatLibrary(library)
  );
}

function getArgumentName(argument: SyntaxNode[]): string | null {
  return argument.length > 2 && [':', '='].includes(argument[1].text) ? argument[0].text : null;
}
