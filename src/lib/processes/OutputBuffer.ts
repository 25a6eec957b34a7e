import { AnsiDecoder, type StyledText } from './AnsiDecoder';

type StreamName = 'stdout' | 'stderr' | 'stdin';

export interface OutputSpan extends StyledText {
  stream: StreamName;
}

/** A few lines that the output list renders as one row. Immutable, so rows can be memoized. */
export interface OutputBlock {
  key: string;
  spans: OutputSpan[];
}

const MAX_BLOCK_LINE_COUNT = 16;
export const MAX_BLOCK_LENGTH = 2000;

/** Groups a program's output into blocks of bounded size, whatever the length of its lines. */
export class OutputBuffer {
  private readonly decoders = {
    stdout: new AnsiDecoder(),
    stderr: new AnsiDecoder(),
    stdin: new AnsiDecoder(),
  };
  private readonly keyPrefix: string;
  private readonly closedBlocks: OutputBlock[] = [];
  private openSpans: OutputSpan[] = [];
  private openLineCount = 0;
  private openLength = 0;

  /** `keyPrefix` keeps the keys of this buffer's blocks distinct from those of other buffers. */
  constructor(keyPrefix: string) {
    this.keyPrefix = keyPrefix;
  }

  appendChunks(chunks: { stream: StreamName; text: string }[]): void {
    for (const { stream, text } of chunks) {
      for (const styledText of this.decoders[stream].decodeChunk(text)) {
        styledText.text.split('\r').forEach((segment, index) => {
          if (index > 0) this.eraseOpenLine();
          this.appendSpan({ stream, style: styledText.style, text: segment });
        });
      }
    }
  }

  getBlocks(): OutputBlock[] {
    return this.closedBlocks.concat(this.openSpans.length > 0 ? [this.createOpenBlock()] : []);
  }

  private appendSpan(span: OutputSpan): void {
    let startOffset = 0;
    let offset = 0;
    while (offset < span.text.length) {
      const lineEndOffset = span.text.indexOf('\n', offset) + 1 || span.text.length;
      const capacityOffset = offset + MAX_BLOCK_LENGTH - this.openLength;
      const endOffset = Math.min(lineEndOffset, skipLowSurrogate(span.text, capacityOffset));
      const isLineEnd = span.text[endOffset - 1] === '\n';
      this.openLength += endOffset - offset;
      if (isLineEnd) this.openLineCount += 1;
      offset = endOffset;

      if (this.isOpenBlockFull(isLineEnd)) {
        this.pushSpan({ ...span, text: span.text.slice(startOffset, offset) });
        this.closeBlock();
        startOffset = offset;
      }
    }
    if (startOffset < offset) this.pushSpan({ ...span, text: span.text.slice(startOffset) });
  }

  /** Closing at half the capacity means that only a line longer than that is ever split. */
  private isOpenBlockFull(isLineEnd: boolean): boolean {
    return isLineEnd
      ? this.openLineCount >= MAX_BLOCK_LINE_COUNT || this.openLength >= MAX_BLOCK_LENGTH / 2
      : this.openLength >= MAX_BLOCK_LENGTH;
  }

  private pushSpan(span: OutputSpan): void {
    const lastSpan = this.openSpans.at(-1);
    if (lastSpan?.stream === span.stream && lastSpan.style === span.style) {
      this.openSpans.splice(-1, 1, { ...span, text: lastSpan.text + span.text });
    } else {
      this.openSpans.push(span);
    }
  }

  /** A carriage return restarts the line, as progress indicators expect. */
  private eraseOpenLine(): void {
    for (let span = this.openSpans.pop(); span; span = this.openSpans.pop()) {
      const keptText = span.text.slice(0, span.text.lastIndexOf('\n') + 1);
      this.openLength -= span.text.length - keptText.length;
      if (keptText !== '') {
        this.openSpans.push({ ...span, text: keptText });
        return;
      }
    }
  }

  private createOpenBlock(): OutputBlock {
    return { key: `${this.keyPrefix}:${this.closedBlocks.length}`, spans: [...this.openSpans] };
  }

  private closeBlock(): void {
    this.closedBlocks.push(this.createOpenBlock());
    this.openSpans = [];
    this.openLineCount = 0;
    this.openLength = 0;
  }
}

export function getPlainText(blocks: OutputBlock[]): string {
  return blocks.flatMap(({ spans }) => spans.map(({ text }) => text)).join('');
}

function skipLowSurrogate(text: string, offset: number): number {
  const codeUnit = text.charCodeAt(offset);
  return codeUnit >= 0xdc00 && codeUnit <= 0xdfff ? offset + 1 : offset;
}
