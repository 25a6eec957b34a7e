const MAX_LINE_COUNT = 512;
/** Each keystroke in a 1 MB line creates a 1 MB key, so the keys' total length is limited too. */
const MAX_TOTAL_LENGTH = 4_000_000;

/** Memoizes a function of a line's text for the most recently used lines. */
export class LineCache<Value> {
  private recentValues = new Map<string, Value>();
  private olderValues = new Map<string, Value>();
  private totalLength = 0;

  constructor(private readonly createValue: (text: string) => Value) {}

  get(text: string): Value {
    const recentValue = this.recentValues.get(text);
    if (recentValue !== undefined) return recentValue;

    const value = this.olderValues.get(text) ?? this.createValue(text);
    if (this.recentValues.size >= MAX_LINE_COUNT || this.totalLength >= MAX_TOTAL_LENGTH) {
      this.olderValues = this.recentValues;
      this.recentValues = new Map();
      this.totalLength = 0;
    }
    this.recentValues.set(text, value);
    this.totalLength += text.length;
    return value;
  }
}
