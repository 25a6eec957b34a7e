import {
  appendToBlock,
  createNotEditableError,
  deleteRange,
  findOwnIndentation,
  getLineIndentation,
  type BuildFileEditor,
  type ExistingDependency,
} from '../build/buildFileEdits';
import type { NewDependency } from '../build/coordinates';
import { findChild, parseRootElement, type XmlElement } from './xmlElements';

export const pomEditor: BuildFileEditor = {
  addDependency(text, dependency) {
    const project = parseRootElement(text);
    const indentUnit = findOwnIndentation(text, project.children[0]?.start) || '  ';
    const list = findChild(project, 'dependencies');
    const listIndentation = list ? getLineIndentation(text, list.start) : indentUnit;
    const indentation =
      findOwnIndentation(text, list?.children.at(-1)?.start) ?? listIndentation + indentUnit;
    const lines = renderDependency(dependency, indentUnit).map((line) => indentation + line);
    const newList = ['<dependencies>', ...lines, `${listIndentation}</dependencies>`].join('\n');

    if (!list) return appendToBlock(text, project.contentEnd, ['', listIndentation + newList]);
    if (list.contentEnd === list.end) return { from: list.start, to: list.end, insert: newList };
    return appendToBlock(text, list.contentEnd, lines);
  },

  removeDependency(text, dependency) {
    const { start, end } = findDeclaration(text, dependency);
    return deleteRange(text, start, end);
  },

  changeVersion(text, dependency, version) {
    const declaration = findDeclaration(text, dependency);
    const element = findChild(declaration, 'version');
    const markup = `<version>${version}</version>`;
    if (element) return { from: element.start, to: element.end, insert: markup };

    const artifactId = findChild(declaration, 'artifactId');
    if (!artifactId) throw createNotEditableError(dependency);
    const indentation = findOwnIndentation(text, artifactId.start);
    const separator = indentation === null ? '' : `\n${indentation}`;
    return { from: artifactId.end, to: artifactId.end, insert: separator + markup };
  },
};

function renderDependency(
  { groupId, artifactId, version, scope }: NewDependency,
  indentUnit: string,
): string[] {
  const fields = { groupId, artifactId, version, ...(scope === 'compile' ? {} : { scope }) };
  const lines = Object.entries(fields).map(
    ([name, value]) => `${indentUnit}<${name}>${value}</${name}>`,
  );
  return ['<dependency>', ...lines, '</dependency>'];
}

/** Matches by line, because the coordinates may be written as properties. */
function findDeclaration(text: string, dependency: ExistingDependency): XmlElement {
  const project = parseRootElement(text);
  const getLine = (offset: number): number => text.slice(0, offset).split('\n').length;
  const hasValue = (element: XmlElement, name: 'groupId' | 'artifactId'): boolean => {
    const child = findChild(element, name);
    return text.slice(child?.contentStart, child?.contentEnd).trim() === dependency[name];
  };
  const declaration = [project, ...(findChild(project, 'profiles')?.children ?? [])]
    .flatMap((owner) => findChild(owner, 'dependencies')?.children ?? [])
    .filter((element) => getLine(element.contentStart) === dependency.line)
    .find(
      (element) =>
        !dependency.sharesLine || (hasValue(element, 'groupId') && hasValue(element, 'artifactId')),
    );
  if (!declaration) throw createNotEditableError(dependency);
  return declaration;
}
