import type { EditorSelection, Text } from '@codemirror/state';
import { clamp } from '../clamp';
import type { EditorDocument } from '../EditorDocument';
import {
  createWindow,
  diffContent,
  isWindowCurrent,
  MIN_SELECTION_SHIFT,
  readRevision,
  WINDOW_LENGTH,
  type RelativeEdit,
} from './inputWindow';
import type { FieldContent, FieldSelection, FieldUpdate } from './textField';

/** Field content and the document that it is a window on, if any. */
interface InputWindow extends FieldContent {
  document: EditorDocument | null;
}

const ACKNOWLEDGEMENT_TIMEOUT_MS = 250;

/**
 * Keeps a hidden native text field and a document in step. The keyboard edits the field at any
 * time, and Android silently drops a write that crosses such an edit. So each write carries a
 * revision tag that tells which text a later change was made to, and that change is applied at the
 * document's own selection. docs/editor.md describes the protocol.
 */
export class InputSynchronizer {
  private document: EditorDocument | null = null;
  private isFocused = false;
  private areWritesSuspended = false;
  private eventCount = 0;
  private revision = 0;
  /** What the field held at the last event that was processed. */
  private field: InputWindow = { text: '', selection: { start: 0, end: 0 }, document: null };
  private pendingWrite: InputWindow | null = null;
  /** Selection events do not say which text they refer to, so they wait for the write's outcome. */
  private deferredSelections: FieldSelection[] = [];
  /** A selection longer than the window that the keyboard has just collapsed. */
  private collapsed: { selection: EditorSelection; text: Text } | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly writeField: (update: FieldUpdate) => void) {}

  /** Mirrors `document` until the returned function is called. */
  attach(document: EditorDocument): () => void {
    this.document = document;
    // Text that is typed before the first write belongs to this document.
    if (this.revision === 0) this.field = { ...this.field, document };
    const unsubscribe = document.subscribe(() => this.synchronize());
    this.synchronize();
    return () => {
      unsubscribe();
      clearTimeout(this.timer);
      this.document = null;
    };
  }

  setFocused(isFocused: boolean): void {
    this.isFocused = isFocused;
    this.synchronize();
  }

  /** Calls `applyEdit` with the user's edit, unless it was not made to the attached document. */
  handleChange(change: FieldUpdate, applyEdit: (edit: RelativeEdit) => void): void {
    this.eventCount = change.eventCount;
    const revision = readRevision(change.text);
    this.suspendWrites(() => {
      if (this.pendingWrite) this.completeWrite(revision === this.revision);

      const { field } = this;
      const wasTagSelected = field.selection.end === field.text.length;
      // Any other tag means that native undo restored an old window or that the tag was edited.
      const isEditOfField = revision === readRevision(field.text) || wasTagSelected;
      if (!isEditOfField || field.document !== this.document) {
        this.field = { text: change.text, selection: change.selection, document: null };
        return;
      }

      const edit = diffContent(field, change);
      const caret = field.selection.start - edit.deletedBefore.length + edit.insert.length;
      this.field = { ...field, text: change.text, selection: { start: caret, end: caret } };
      applyEdit(this.restoreCollapsedSelection(edit));
      // A selection event follows every change, except one that leaves the caret where it was.
      const isCaret = change.selection.start === change.selection.end;
      if (isCaret && change.text.length === field.text.length) this.moveSelection(change.selection);
    });
  }

  handleSelectionChange(selection: FieldSelection): void {
    this.suspendWrites(() => {
      if (this.pendingWrite === null) {
        this.moveSelection(selection);
        return;
      }
      this.deferredSelections.push(selection);
      if (areSelectionsEqual(selection, this.pendingWrite.selection)) this.completeWrite(true);
      else this.startTimeout(this.pendingWrite);
    });
  }

  private synchronize(): void {
    const { document, field } = this;
    if (document === null || !this.isFocused || this.pendingWrite || this.areWritesSuspended)
      return;
    if (field.document === document && isWindowCurrent(field, document.state)) return;

    this.revision++;
    const content = createWindow(document.state, this.revision, field.selection);
    this.pendingWrite = { ...content, document };
    this.startTimeout(this.pendingWrite);
    this.writeField({ ...content, eventCount: this.eventCount });
  }

  /** Runs `processEvent`, which may dispatch several transactions, and then writes at most once. */
  private suspendWrites(processEvent: () => void): void {
    this.areWritesSuspended = true;
    try {
      processEvent();
    } finally {
      this.areWritesSuspended = false;
    }
    this.synchronize();
  }

  private completeWrite(wasAccepted: boolean): void {
    const selections = wasAccepted ? this.deferredSelections.slice(-1) : this.deferredSelections;
    if (wasAccepted && this.pendingWrite) this.field = this.pendingWrite;
    clearTimeout(this.timer);
    this.pendingWrite = null;
    this.deferredSelections = [];
    for (const selection of selections) this.moveSelection(selection);
  }

  /** Without an acknowledgement, either a caret move was coalesced with it or the write was lost. */
  private startTimeout({ text, selection }: FieldContent): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      const lastStart = this.deferredSelections.at(-1)?.start ?? Infinity;
      if (Math.abs(lastStart - selection.start) < MIN_SELECTION_SHIFT / 2) {
        this.suspendWrites(() => this.completeWrite(true));
      } else {
        this.writeField({ text, selection, eventCount: this.eventCount });
      }
    }, ACKNOWLEDGEMENT_TIMEOUT_MS);
  }

  /** Moves the document's selection by as much as the field's selection moved. */
  private moveSelection(selection: FieldSelection): void {
    const { document, field } = this;
    if (areSelectionsEqual(selection, field.selection)) return;
    this.field = { ...field, selection };
    if (document === null || field.document !== document) return;

    const { doc, selection: documentSelection } = document.state;
    const { from, to } = documentSelection.main;
    const { start, end } = field.selection;
    const isAllSelected = selection.start === 0 && selection.end === field.text.length;
    const mapOffset = (offset: number): number =>
      clamp(offset < end ? from + offset - start : to + offset - end, 0, doc.length);

    const isCollapse = to - from > WINDOW_LENGTH && selection.start === end;
    this.collapsed = isCollapse ? { selection: documentSelection, text: doc } : null;
    document.dispatch({
      selection: isAllSelected
        ? { anchor: 0, head: doc.length }
        : { anchor: mapOffset(selection.start), head: mapOffset(selection.end) },
      scrollIntoView: !isAllSelected,
      userEvent: 'select',
    });
  }

  /**
   * Keyboards delete a selection by collapsing it and deleting its length. They saw only the part
   * that fits the window, so the whole selection is restored and replaced.
   */
  private restoreCollapsedSelection(edit: RelativeEdit): RelativeEdit {
    const { collapsed, document } = this;
    this.collapsed = null;
    const deletesSelection =
      collapsed !== null &&
      collapsed.text === document?.state.doc &&
      collapsed.selection.main.to === document.state.selection.main.from &&
      edit.deletedBefore.length > WINDOW_LENGTH / 2;
    if (!deletesSelection) return edit;

    // What the diff took for an unchanged start of the selection is a part of the typed text.
    const { from } = collapsed.selection.main;
    const prefix = document.state.sliceDoc(from, from + WINDOW_LENGTH - edit.deletedBefore.length);
    document.dispatch({ selection: collapsed.selection });
    return { ...edit, deletedBefore: '', insert: prefix + edit.insert };
  }
}

function areSelectionsEqual(first: FieldSelection, second: FieldSelection): boolean {
  return first.start === second.start && first.end === second.end;
}
