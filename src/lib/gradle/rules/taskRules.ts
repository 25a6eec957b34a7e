import type { Declaration, Rule } from '../Declaration';

/** Reports every task but those for compiling, running and testing. */
export const taskRules: Rule[] = [
  {
    pattern:
      /^(?:tasks\.(?!(?:[tT]est|run|compileJava|JavaCompile)\b)([^.]+)|(jar|war|shadowJar|bootJar|javadoc|wrapper|clean|processResources)\b)/,
    read: (declaration, [, registeredName, builtInName]) =>
      reportTask(declaration, registeredName ?? builtInName),
  },
  {
    pattern: /^task$/,
    read: (declaration) =>
      reportTask(declaration, declaration.getString() ?? declaration.statement.rest[0]?.text),
  },
];

function reportTask(declaration: Declaration, taskName: string | undefined): boolean {
  if (taskName === undefined) return false;
  declaration.project.mainClass ??= findManifestMainClass(declaration);
  declaration.reportProblem('warning', 'UNSUPPORTED_TASK', taskName);
  return true;
}

function findManifestMainClass(declaration: Declaration): string | undefined {
  const [value] = declaration.getValues();
  const isAttribute = declaration.name.endsWith('attributes.Main-Class');
  const mainClass = value instanceof Map ? value.get('Main-Class') : isAttribute && value;
  if (typeof mainClass === 'string') return mainClass;
  return declaration
    .listChildren()
    .map(findManifestMainClass)
    .find((name) => name !== undefined);
}
