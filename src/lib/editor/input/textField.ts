export interface FieldSelection {
  start: number;
  end: number;
}

export interface FieldContent {
  text: string;
  selection: FieldSelection;
}

/** A change that the native field reports, or a write to it. */
export interface FieldUpdate extends FieldContent {
  /** Android's count of native changes. The field drops a write whose count is out of date. */
  eventCount: number;
}

/** A hardware key with exactly these modifiers. */
export interface Shortcut {
  /** A lowercase character or a W3C key name, such as `ArrowLeft`. */
  key: string;
  ctrlKey: boolean;
  shiftKey: boolean;
  altKey: boolean;
}
