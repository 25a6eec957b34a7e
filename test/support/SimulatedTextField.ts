import { isDeepStrictEqual } from 'node:util';
import type { FieldSelection, FieldUpdate, Shortcut } from '@/lib/editor/input/textField';

export type FieldEvent =
  | { type: 'change'; update: FieldUpdate }
  | { type: 'selection'; selection: FieldSelection }
  | { type: 'shortcut'; index: number }
  | { type: 'focus' | 'blur' };

/**
 * Android's EditText as React Native wraps it, with the keyboard's InputConnection calls. Events
 * and view commands cross threads, so each waits in a queue until the test delivers it.
 */
export class SimulatedTextField {
  text = '';
  selection: FieldSelection = { start: 0, end: 0 };
  isFocused = false;
  isKeyboardOpen = false;
  shortcuts: readonly Shortcut[] = [];
  acceptedWriteCount = 0;
  rejectedWriteCount = 0;
  /** Whether a change event reports the selection from before the change. */
  hasLaggingSelection = false;

  private eventCount = 0;
  private composingRange: FieldSelection | null = null;
  private reportedSelection = this.selection;
  private readonly events: FieldEvent[] = [];
  private readonly commands: (() => void)[] = [];

  constructor(private readonly onEvent: (event: FieldEvent) => void) {}

  get isIdle(): boolean {
    return this.events.length === 0 && this.commands.length === 0;
  }

  deliverEvents(maxCount = this.events.length): void {
    for (const event of this.events.splice(0, maxCount)) this.onEvent(event);
  }

  runCommands(): void {
    for (const command of this.commands.splice(0)) command();
  }

  flush(): void {
    while (!this.isIdle) {
      this.deliverEvents();
      this.runCommands();
    }
  }

  // View commands, from JavaScript.

  focus(): void {
    this.commands.push(() => {
      this.isKeyboardOpen = true;
      if (this.isFocused) return;
      this.isFocused = true;
      this.events.push({ type: 'focus' });
      this.setSelection(this.selection.start, this.selection.end);
    });
  }

  blur(): void {
    this.commands.push(() => {
      this.isFocused = false;
      this.isKeyboardOpen = false;
      this.events.push({ type: 'blur' });
    });
  }

  /** ReactEditText.maybeSetText drops a write with an old count, and emits no change event. */
  setTextAndSelection({ text, selection, eventCount }: FieldUpdate): void {
    this.commands.push(() => {
      if (eventCount < this.eventCount) {
        this.rejectedWriteCount++;
        return;
      }
      this.acceptedWriteCount++;
      // Strings cross to the native side as UTF-8, which cannot hold half a surrogate pair.
      this.text = Buffer.from(text).toString();
      this.composingRange = null;
      this.setSelection(selection.start, selection.end);
    });
  }

  // InputConnection calls and keys, from the keyboard.

  commitText(text: string): void {
    const { start, end } = this.composingRange ?? this.selection;
    this.composingRange = null;
    this.replaceRange(start, end, text);
  }

  setComposingText(text: string): void {
    const { start } = this.composingRange ?? this.selection;
    this.commitText(text);
    this.composingRange = { start, end: start + text.length };
  }

  deleteSurroundingText(beforeLength: number, afterLength: number): void {
    const { start, end } = this.selection;
    this.replaceRange(Math.max(start - beforeLength, 0), end + afterLength, '');
  }

  pressBackspace(): void {
    const { start, end } = this.selection;
    const previousCharacter = [...this.text.slice(0, start).slice(-2)].at(-1) ?? '';
    this.deleteSurroundingText(start === end ? previousCharacter.length : 0, 0);
  }

  /** Like the Kotlin key listener, reports only a shortcut that JavaScript asked to capture. */
  pressShortcut(shortcut: Shortcut): void {
    const index = this.shortcuts.findIndex((other) => isDeepStrictEqual(other, shortcut));
    if (index >= 0) this.events.push({ type: 'shortcut', index });
  }

  /** ReactTextInputTextWatcher ignores a replacement by equal text, and counts any other twice. */
  replaceRange(start: number, end: number, insert: string, caret = start + insert.length): void {
    const text = this.text.slice(0, start) + insert + this.text.slice(end);
    if (text !== this.text) {
      this.text = text;
      this.eventCount += 2;
      const selection = this.hasLaggingSelection ? this.selection : { start: caret, end: caret };
      this.enqueue({ type: 'change', update: { text, selection, eventCount: this.eventCount } });
    }
    this.setSelection(caret);
  }

  /** ReactTextSelectionWatcher reports only while focused, and never the same selection twice. */
  setSelection(start: number, end = start): void {
    this.selection = { start, end };
    if (!this.isFocused || isDeepStrictEqual(this.selection, this.reportedSelection)) return;
    this.reportedSelection = this.selection;
    this.enqueue({ type: 'selection', selection: this.selection });
  }

  /** React Native coalesces consecutive events of one type. */
  private enqueue(event: FieldEvent): void {
    if (this.events.at(-1)?.type === event.type) this.events.pop();
    this.events.push(event);
  }
}
