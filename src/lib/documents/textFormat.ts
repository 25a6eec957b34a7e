import {
  MapMode,
  RangeSet,
  RangeSetBuilder,
  RangeValue,
  Text,
  type ChangeDesc,
} from '@codemirror/state';
import { sleep } from '../sleep';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK_PATTERN = /\r\n?|\n/g;
const PARSE_CHUNK_LENGTH = 128 * 1024;
const SERIALIZE_CHUNK_LENGTH = 8 * 1024;

/** Marks the line break after an offset. It follows that break, and is deleted with it. */
class LineBreakMark extends RangeValue {
  override startSide = 1;
  override endSide = 1;
  override mapMode = MapMode.TrackAfter;
  readonly lineBreak: string;

  constructor(lineBreak: string) {
    super();
    this.lineBreak = lineBreak;
  }
}

/** What a file holds beyond the editor's text, whose line breaks are all `\n`. */
export interface TextFormat {
  hasByteOrderMark: boolean;
  /** The file's first line break, which new lines use. */
  lineBreak: string;
  /** The line breaks that differ from `lineBreak`. */
  otherLineBreaks: RangeSet<LineBreakMark>;
}

export interface FormattedText {
  text: Text;
  format: TextFormat;
}

/** Parses `fileText` in chunks, between which the event loop runs. */
export async function parseFileText(fileText: string): Promise<FormattedText> {
  const hasByteOrderMark = fileText.startsWith(BYTE_ORDER_MARK);
  const [firstMatch] = fileText.matchAll(LINE_BREAK_PATTERN);
  const lineBreak = firstMatch?.[0] ?? '\n';
  const marks = new RangeSetBuilder<LineBreakMark>();
  let text = Text.empty;
  let chunkStart = hasByteOrderMark ? 1 : 0;
  while (chunkStart < fileText.length) {
    if (text.length > 0) await sleep(0);
    const chunkEnd = fileText.indexOf('\n', chunkStart + PARSE_CHUNK_LENGTH) + 1 || fileText.length;
    const chunk = fileText.slice(chunkStart, chunkEnd);
    const lines = chunk.split(chunk.includes('\r') ? LINE_BREAK_PATTERN : '\n');
    if (lines.join(lineBreak) !== chunk) {
      let offset = text.length - 1;
      chunk.match(LINE_BREAK_PATTERN)?.forEach((actualBreak, lineIndex) => {
        offset += lines[lineIndex].length + 1;
        if (actualBreak !== lineBreak) marks.add(offset, offset, new LineBreakMark(actualBreak));
      });
    }
    text = text.append(Text.of(lines));
    chunkStart = chunkEnd;
  }
  return { text, format: { hasByteOrderMark, lineBreak, otherLineBreaks: marks.finish() } };
}

/** Returns the format of the text that results from `changes`. */
export function mapTextFormat(format: TextFormat, changes: ChangeDesc): TextFormat {
  return { ...format, otherLineBreaks: format.otherLineBreaks.map(changes) };
}

/** Yields the file's text in chunks of whole lines. */
export function* serializeText({ text, format }: FormattedText): Generator<string> {
  const marks = format.otherLineBreaks.iter();
  let parts = format.hasByteOrderMark ? [BYTE_ORDER_MARK] : [];
  let offset = 0;
  let chunkStart = 0;
  for (const cursor = text.iter(); !cursor.next().done; offset += cursor.value.length) {
    if (offset - chunkStart >= SERIALIZE_CHUNK_LENGTH) {
      yield parts.join('');
      parts = [];
      chunkStart = offset;
    }
    if (!cursor.lineBreak) {
      parts.push(cursor.value);
    } else if (marks.value && marks.from === offset) {
      parts.push(marks.value.lineBreak);
      marks.next();
    } else {
      parts.push(format.lineBreak);
    }
  }
  yield parts.join('');
}
