import type { BuildFileLocation, BuildProblem } from '../build/buildModel';
import { getRelativePath, joinPath } from '../paths';
import { evaluateArguments, type Value } from './expressions';
import type { GradleBuild } from './GradleBuild';
import type { GradleProject } from './GradleProject';
import { getArgumentNodes, listBlockStatements, parseScript, type Statement } from './statements';
import type { Segment, SyntaxNode } from './syntaxTree';
import { UnbalancedDelimiterError, getDsl } from './tokens';

/** Reads the declarations whose `name` matches `pattern`. */
export interface Rule {
  pattern: RegExp;
  /** Returns false if it did not understand `declaration`, which the next rule then gets. */
  read(declaration: Declaration, match: RegExpExecArray): boolean | Promise<boolean>;
}

interface Script {
  build: GradleBuild;
  rules: Rule[];
  path: string;
  source: string;
}

/** Calls that select a named element, so that `named("main")` means the same as `main`. */
const SELECTORS = ['named', 'getByName', 'get', 'withType', 'register', 'create'];
const TRANSPARENT_CALLS = ['configure', 'configureEach', 'set', 'get'];
const MAX_EXCERPT_LENGTH = 60;

/** One statement of a script, as it applies to one project. */
export class Declaration {
  readonly build: GradleBuild;
  readonly project: GradleProject;
  readonly statement: Statement;
  readonly location: BuildFileLocation;
  /** Includes the enclosing blocks: `java { toolchain.x = 1 }` is named `java.toolchain.x`. */
  readonly name: string;
  private readonly script: Script;

  constructor(script: Script, project: GradleProject, statement: Statement, blockName: string) {
    this.script = script;
    this.build = script.build;
    this.project = project;
    this.statement = statement;
    this.location = { path: script.path, line: statement.line };
    const names = statement.segments.flatMap((segment) => this.getSegmentNames(segment));
    this.name = (blockName === '' ? names : [blockName, ...names]).join('.');
  }

  /** Evaluates `nodes`, by default the statement's arguments or assigned value. */
  getValues(nodes: SyntaxNode[] = getArgumentNodes(this.statement)): Value[] {
    const { files, rootProject } = this.build;
    return evaluateArguments(nodes, (name) => {
      if (name === 'projectDir') return joinPath(files.rootPath, this.project.directory);
      if (name === 'rootDir') return joinPath(files.rootPath, rootProject.directory);
      return this.project.findVariable(name);
    });
  }

  /** Returns the first of `getValues`, if it is a string. */
  getString(nodes?: SyntaxNode[]): string | null {
    const [value] = this.getValues(nodes);
    return typeof value === 'string' ? value : null;
  }

  listChildren(blockName = this.name, project = this.project): Declaration[] {
    return listBlockStatements(this.statement).map(
      (child) => new Declaration(this.script, project, child, blockName),
    );
  }

  /** Reads each statement of the block. Returns false if the statement is not just a block. */
  async readBlock(blockName = this.name, project = this.project): Promise<boolean> {
    if (!this.statement.block || this.statement.operator || this.statement.rest.length > 0)
      return false;
    for (const child of this.listChildren(blockName, project)) await child.read();
    return true;
  }

  /** Reads another script into this project. Returns false if there is none at `path`. */
  readScript(path: string): Promise<boolean> {
    return readScript(this.build, this.project, path, this.script.rules);
  }

  async read(): Promise<void> {
    for (const rule of this.script.rules) {
      const match = rule.pattern.exec(this.name);
      if (match && (await rule.read(this, match))) return;
    }
    this.reportUnsupported();
  }

  /** Returns the script's `path` relative to the Cortado project, or null if it lies outside. */
  resolvePath(path: string): string | null {
    const { rootPath } = this.build.files;
    const absolutePath = path.startsWith('/')
      ? path
      : joinPath(rootPath, this.project.directory, path);
    const names: string[] = [];
    for (const name of absolutePath.split(/[/\\]/)) {
      if (name === '..') names.pop();
      else if (name !== '.') names.push(name);
    }
    return getRelativePath(rootPath, `/${joinPath(...names)}`);
  }

  reportProblem(
    severity: BuildProblem['severity'],
    code: BuildProblem['code'],
    detail: string,
  ): void {
    this.build.addProblem({ severity, code, detail, ...this.location });
  }

  reportUnsupported(): void {
    const text = this.script.source
      .slice(this.statement.start, this.statement.end)
      .replace(/\s+/g, ' ');
    const excerpt =
      text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
    this.reportProblem('warning', 'UNSUPPORTED_DECLARATION', excerpt);
  }

  private getSegmentNames({ name, typeArgument, argumentNodes = [] }: Segment): string[] {
    const selectedName =
      SELECTORS.includes(name) &&
      (this.getString(argumentNodes) ?? typeArgument ?? argumentNodes[0]?.text);
    if (selectedName) return [selectedName];
    return TRANSPARENT_CALLS.includes(name) ? [] : [name];
  }
}

/** Applies `rules` to the script at `path`, once for each project. Returns false if it is absent. */
export async function readScript(
  build: GradleBuild,
  project: GradleProject,
  path: string,
  rules: Rule[],
): Promise<boolean> {
  if (project.appliedScripts.has(path)) return true;
  const source = await build.readSource(path);
  if (source === null) return false;
  project.appliedScripts.add(path);
  try {
    for (const statement of parseScript(source, getDsl(path))) {
      await new Declaration({ build, rules, path, source }, project, statement, '').read();
    }
  } catch (error) {
    if (!(error instanceof UnbalancedDelimiterError)) throw error;
    const { delimiter: detail, line } = error;
    build.addProblem({ severity: 'error', code: 'UNBALANCED_DELIMITER', detail, path, line });
  }
  return true;
}

/** Returns a rule that reads the statements inside the blocks that match `pattern`. */
export function createBlockRule(pattern: RegExp): Rule {
  return { pattern, read: (declaration) => declaration.readBlock() };
}

/** Returns a rule for declarations that only state what Cortado does anyway. */
export function createDefaultRule(pattern: RegExp): Rule {
  return { pattern, read: ({ statement }) => statement.block === null };
}
