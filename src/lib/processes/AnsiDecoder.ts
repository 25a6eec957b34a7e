import Anser from 'anser';

const COLOR_NAMES = [
  'black',
  'red',
  'green',
  'yellow',
  'blue',
  'magenta',
  'cyan',
  'white',
] as const;

export type AnsiColorName = (typeof COLOR_NAMES)[number];

/** One of the 16 basic colors, which the theme defines, or an exact one. */
export type AnsiColor = { name: AnsiColorName } | { rgb: string };

export interface AnsiStyle {
  color?: AnsiColor;
  backgroundColor?: AnsiColor;
  isBold: boolean;
  isUnderlined: boolean;
}

export interface StyledText {
  text: string;
  style: AnsiStyle | null;
}

/** The start of an escape sequence, or a carriage return that a line feed may follow. */
const INCOMPLETE_SUFFIX_PATTERN = /(?:\u001b(?:\[[\d;?]{0,64})?|\r)$/;

/** Anser reports colors as RGB triples. Normal (30-37) and bright (90-97) ones share a name. */
const COLOR_NAMES_BY_RGB = new Map(
  [30, 90].flatMap((firstCode) =>
    COLOR_NAMES.map((name, index) => {
      const entry = new Anser().processChunkJson(`${firstCode + index}m`, {}, true);
      return [entry.fg, name] as const;
    }),
  ),
);

/** Converts one output stream to styled text. Styles and escape sequences can span chunks. */
export class AnsiDecoder {
  private readonly anser = new Anser();
  private style: AnsiStyle | null = null;
  private incompleteSuffix = '';

  decodeChunk(chunk: string): StyledText[] {
    const input = this.incompleteSuffix + chunk;
    this.incompleteSuffix = INCOMPLETE_SUFFIX_PATTERN.exec(input)?.[0] ?? '';
    const text = input.slice(0, input.length - this.incompleteSuffix.length);

    return this.anser.ansiToJson(text.replaceAll('\r\n', '\n')).flatMap((entry, index) => {
      // The first entry precedes every escape sequence of this chunk.
      if (index > 0) this.style = convertStyle(entry);
      return entry.content === '' ? [] : [{ text: entry.content, style: this.style }];
    });
  }
}

function convertStyle(entry: Anser.AnserJsonEntry): AnsiStyle | null {
  if (!entry.was_processed) return null;
  return {
    color: convertColor(entry.fg),
    backgroundColor: convertColor(entry.bg),
    isBold: entry.decorations.includes('bold'),
    isUnderlined: entry.decorations.includes('underline'),
  };
}

function convertColor(rgbTriple: string | null): AnsiColor | undefined {
  if (rgbTriple === null) return undefined;
  const name = COLOR_NAMES_BY_RGB.get(rgbTriple);
  return name ? { name } : { rgb: `rgb(${rgbTriple})` };
}
