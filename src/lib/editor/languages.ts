import type { StreamParser } from '@codemirror/language';
import { java, kotlin } from '@codemirror/legacy-modes/mode/clike';
import { groovy } from '@codemirror/legacy-modes/mode/groovy';
import { properties } from '@codemirror/legacy-modes/mode/properties';
import { toml } from '@codemirror/legacy-modes/mode/toml';
import { xml } from '@codemirror/legacy-modes/mode/xml';
import {
  classifyCodeToken,
  classifyJavaToken,
  classifyMarkupToken,
  type TokenClassifier,
} from './highlight/tokenKinds';

export interface Language {
  parser: StreamParser<unknown>;
  classifyToken: TokenClassifier;
  /** The values that CodeMirror's commands read through `EditorState.languageDataAt`. */
  data: Record<string, unknown>;
}

const plainTextParser: StreamParser<unknown> = {
  token(stream) {
    stream.skipToEnd();
    return null;
  },
};

const CODE_DATA = {
  commentTokens: { line: '//', block: { open: '/*', close: '*/' } },
  closeBrackets: { brackets: ['(', '[', '{', "'", '"'], before: ')]}:;,>' },
  indentOnInput: /^\s*[{}]$/,
};
const XML_DATA = {
  commentTokens: { block: { open: '<!--', close: '-->' } },
  closeBrackets: { brackets: ['{', '"'], before: '<"' },
  indentOnInput: /^\s*<\/$/,
};
const TEXT_DATA = { closeBrackets: { brackets: [] } };
const CONFIGURATION_DATA = { ...TEXT_DATA, commentTokens: { line: '#' } };

export const LANGUAGES = {
  java: { parser: java, classifyToken: classifyJavaToken, data: CODE_DATA },
  kotlin: { parser: kotlin, classifyToken: classifyCodeToken, data: CODE_DATA },
  groovy: { parser: groovy, classifyToken: classifyCodeToken, data: CODE_DATA },
  xml: { parser: xml, classifyToken: classifyMarkupToken, data: XML_DATA },
  properties: { parser: properties, classifyToken: classifyMarkupToken, data: CONFIGURATION_DATA },
  toml: { parser: toml, classifyToken: classifyMarkupToken, data: CONFIGURATION_DATA },
  text: { parser: plainTextParser, classifyToken: classifyMarkupToken, data: TEXT_DATA },
} satisfies Record<string, Language>;

const LANGUAGES_BY_EXTENSION = new Map<string, Language>([
  ['java', LANGUAGES.java],
  ['jsh', LANGUAGES.java],
  ['kt', LANGUAGES.kotlin],
  ['kts', LANGUAGES.kotlin],
  ['gradle', LANGUAGES.groovy],
  ['groovy', LANGUAGES.groovy],
  ['xml', LANGUAGES.xml],
  ['fxml', LANGUAGES.xml],
  ['pom', LANGUAGES.xml],
  ['properties', LANGUAGES.properties],
  ['toml', LANGUAGES.toml],
]);

export function getLanguageForFile(fileName: string): Language {
  const extension = fileName.slice(fileName.lastIndexOf('.') + 1).toLowerCase();
  return LANGUAGES_BY_EXTENSION.get(extension) ?? LANGUAGES.text;
}
