import {
  indentOnInput,
  indentService,
  indentUnit,
  matchBrackets,
  type IndentContext,
} from '@codemirror/language';
import { EditorState, type Extension, type Text } from '@codemirror/state';

interface CodeLine {
  from: number;
  /** The line without its indentation, literals' contents and trailing comment. */
  code: string;
  indentation: number;
}

const SAMPLE_LINE_COUNT = 200;
/** Bounds the work of one line break: older lines and the start of a longer line are not read. */
const MAX_SCANNED_LINES = 50;
const MAX_SCANNED_LENGTH = 500;

const LITERAL_OR_COMMENT = /"(?:[^"\\]|\\.)*"|'(?:[^'\\]|\\.)*'|(?:^|[^:])\/\/.*/g;
const BLOCK_START = /(?:[{([]|\s->|^(?:case\b.*|default):|^<[\w.:-]+(?:\s[^<>]*[^/<>])?>)$/;
const BLOCK_END = /^\s*(?:[})\]]|<\/)/;
const HEADER_WITHOUT_BRACE = /^(?:\} ?)?(?:else|(?:else )?(?:if|for|while) ?\(.*\))$/;
const LEADING_OPERATOR = /^(?:[.?:]|\+ |&&|\|\|)/;

/** New lines are indented with `tabWidth` spaces, or with tabs if that is how `text` is indented. */
export function configureIndentation(text: Text, tabWidth: number): Extension {
  return [
    EditorState.tabSize.of(tabWidth),
    indentUnit.of(isIndentedWithTabs(text) ? '\t' : ' '.repeat(tabWidth)),
    indentService.of(computeIndentation),
    indentOnInput(),
  ];
}

function isIndentedWithTabs(text: Text): boolean {
  const lines = [...text.iterLines(1, Math.min(text.lines, SAMPLE_LINE_COUNT) + 1)];
  const countLines = (prefix: string): number =>
    lines.filter((line) => line.startsWith(prefix)).length;
  return countLines('\t') > countLines('  ');
}

/** Returns the indentation, in columns, of the line that starts at `offset`. */
function computeIndentation(context: IndentContext, offset: number): number {
  const textAfter = context.textAfterPos(offset);
  if (textAfter.trimStart().startsWith('}')) {
    const match = matchBrackets(context.state, offset + textAfter.indexOf('}') + 1, -1, {
      brackets: '{}',
    });
    if (match?.end) return getStatementIndentation(context, readLine(context, match.end.from));
  }

  const previousLine = findPreviousLine(context, offset);
  if (previousLine === null) return 0;
  const { code } = previousLine;
  const opensBlock =
    BLOCK_START.test(code) ||
    (HEADER_WITHOUT_BRACE.test(code) && !textAfter.trimStart().startsWith('{'));
  const levelChange = Number(opensBlock) - Number(BLOCK_END.test(textAfter));
  return Math.max(getStatementIndentation(context, previousLine) + levelChange * context.unit, 0);
}

/** Returns the indentation of the line on which the statement or comment that ends `line` began. */
function getStatementIndentation(context: IndentContext, line: CodeLine): number {
  if (line.code.startsWith('*') && line.code.endsWith('*/')) return line.indentation - 1;
  if (!/[;{]$/.test(line.code)) return line.indentation;

  let firstLine = line;
  let unopenedCount = countUnopenedParentheses(line.code);
  for (let count = 0; count < MAX_SCANNED_LINES; count++) {
    const previousLine = findPreviousLine(context, firstLine.from);
    if (previousLine === null) break;
    const isBody = line.code.endsWith(';') && HEADER_WITHOUT_BRACE.test(previousLine.code);
    if (unopenedCount <= 0 && !isBody && !LEADING_OPERATOR.test(firstLine.code)) break;
    firstLine = previousLine;
    unopenedCount += countUnopenedParentheses(previousLine.code);
  }
  return unopenedCount > 0 ? line.indentation : firstLine.indentation;
}

function countUnopenedParentheses(code: string): number {
  return code.split(')').length - code.split('(').length;
}

/** Returns the nearest non-blank line before the real or simulated line break at `offset`. */
function findPreviousLine(context: IndentContext, offset: number): CodeLine | null {
  let end = offset === context.simulatedBreak ? offset : offset - 1;
  for (let count = 0; end >= 0 && count < MAX_SCANNED_LINES; count++) {
    const { text, from } = context.lineAt(end, -1);
    if (/\S/.test(text)) return readLine(context, end);
    end = from - 1;
  }
  return null;
}

function readLine(context: IndentContext, offset: number): CodeLine {
  const { text, from } = context.lineAt(offset, -1);
  const code = text
    .slice(-MAX_SCANNED_LENGTH)
    .replace(LITERAL_OR_COMMENT, (match) => match[0])
    .trim();
  return { from, code, indentation: context.lineIndent(offset, -1) };
}
