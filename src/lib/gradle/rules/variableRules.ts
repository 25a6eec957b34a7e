import { createBlockRule, type Declaration, type Rule } from '../Declaration';
import type { Value } from '../expressions';
import { parseChain, splitNodes } from '../syntaxTree';

export const variableRules: Rule[] = [
  createBlockRule(/^(project\.)?ext$/),
  { pattern: /(^|\.)(def|val|var|final|String)$/, read: readLocalVariable },
  {
    pattern: /^(?:project\.|rootProject\.)?(?:ext|extra)\.(.+)$/,
    read: (declaration, [, name]) =>
      declaration.statement.operator === '=' &&
      setVariable(declaration, name, declaration.getValues()[0]),
  },
  {
    // ext.set("name", value)
    pattern: /^(project\.)?(ext|extra)$/,
    read(declaration) {
      const [name, value] = declaration.getValues();
      return typeof name === 'string' && setVariable(declaration, name, value);
    },
  },
  {
    pattern: /^(?:project\.)?(group|version|description)$/,
    read: (declaration, [, name]) => setVariable(declaration, name, declaration.getValues()[0]),
  },
  {
    pattern: /^\w+$/,
    read(declaration) {
      const { name, project, statement } = declaration;
      const isReassignment = statement.operator === '=' && project.findVariable(name) !== undefined;
      return isReassignment && setVariable(declaration, name, declaration.getValues()[0]);
    },
  },
];

/** Reads `def name = value`, `val name: Type = value` and `val name by delegate`. */
function readLocalVariable(declaration: Declaration): boolean {
  const { rest, block } = declaration.statement;
  const separatorIndex = rest.findIndex(({ text }) => text === '=' || text === 'by');
  const name = splitNodes(rest.slice(0, separatorIndex), ':')[0]?.at(-1)?.text;
  if (separatorIndex === -1 || name === undefined || block) return false;

  const valueNodes = rest.slice(separatorIndex + 1);
  if (rest[separatorIndex].text === '=')
    return setVariable(declaration, name, declaration.getValues(valueNodes)[0]);
  const delegate = parseChain(valueNodes).segments.at(-1);
  if (!delegate || !['project', 'rootProject', 'settings', 'extra'].includes(delegate.name))
    return false;
  return (
    !delegate.argumentNodes ||
    setVariable(declaration, name, declaration.getValues(delegate.argumentNodes)[0])
  );
}

/** An unknown `value` is stored too, so that an earlier value of `name` is no longer used. */
function setVariable({ project }: Declaration, name: string, value: Value): boolean {
  project.variables.set(name, value);
  return value !== undefined;
}
