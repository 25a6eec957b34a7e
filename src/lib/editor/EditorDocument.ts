import { closeBrackets } from '@codemirror/autocomplete';
import { history, isolateHistory } from '@codemirror/commands';
import {
  Compartment,
  EditorState,
  Transaction,
  type Extension,
  type Text,
  type TransactionSpec,
} from '@codemirror/state';
import { Emitter, type Unsubscribe } from '../Emitter';
import { getTextOffset, toPosition, toTextPosition, type TextPosition } from '../lsp/positions';
import { diffLines } from './diffLines';
import { Highlighter } from './highlight/Highlighter';
import { configureIndentation } from './indentation';
import { getLanguageForFile, type Language } from './languages';
import { searchField } from './search/searchQuery';
import { setSquigglesEffect, squigglesField, type Squiggle } from './squiggles';
import { touchControlsField } from './touch/touchControls';

export interface ScrollPosition {
  /** The offset of the first character in the topmost visible row. */
  offset: number;
  /** How far that row is scrolled past the top edge, in rows. */
  rowFraction: number;
  column: number;
}

interface EditorDocumentOptions {
  tabWidth?: number;
  isReadOnly?: boolean;
  caret?: TextPosition;
}

const UNDO_DEPTH = 1000;

const languageCompartment = new Compartment();
const indentationCompartment = new Compartment();
const readOnlyCompartment = new Compartment();

/** The text, selection and undo history of one open file. It outlives the editor that shows it. */
export class EditorDocument {
  /** Where the editor last showed this document. While it is null, the editor centers the caret. */
  scrollPosition: ScrollPosition | null = null;

  private currentState: EditorState;
  private currentHighlighter: Highlighter;
  private readonly transactions = new Emitter<Transaction>();
  private readonly undeliveredTransactions: Transaction[] = [];

  /** `text` has no carriage returns and no byte order mark. `fileName` selects the language. */
  constructor(text: Text, fileName: string, options: EditorDocumentOptions = {}) {
    const { tabWidth = 4, isReadOnly = false, caret = { line: 1, col: 1 } } = options;
    const language = getLanguageForFile(fileName);
    this.currentHighlighter = new Highlighter(text, language);
    this.currentState = EditorState.create({
      doc: text,
      selection: { anchor: getTextOffset(text, caret) },
      extensions: [
        history({ minDepth: UNDO_DEPTH }),
        closeBrackets(),
        searchField,
        squigglesField,
        touchControlsField,
        languageCompartment.of(configureLanguage(language)),
        indentationCompartment.of(configureIndentation(text, tabWidth)),
        readOnlyCompartment.of(EditorState.readOnly.of(isReadOnly)),
      ],
    });
  }

  get state(): EditorState {
    return this.currentState;
  }

  get highlighter(): Highlighter {
    return this.currentHighlighter;
  }

  /** Bound, so that the document is itself a target for CodeMirror's commands: `undo(document)`. */
  readonly dispatch = (update: Transaction | TransactionSpec): void => {
    const transaction = update instanceof Transaction ? update : this.state.update(update);
    if (transaction.startState !== this.state) {
      throw new RangeError('transaction.startState is not the current state of the document');
    }
    this.currentState = transaction.state;
    if (transaction.docChanged) {
      this.highlighter.applyChanges(transaction.changes, transaction.newDoc);
    }
    this.deliverInOrder(transaction);
  };

  readonly subscribe = (listener: (transaction: Transaction) => void): Unsubscribe =>
    this.transactions.subscribe(listener);

  getCaretPosition(): TextPosition {
    return toTextPosition(toPosition(this.state.doc, this.state.selection.main.head));
  }

  /** Moves the caret to `position`, clamped to the text, and centers it if it is out of view. */
  revealPosition(position: TextPosition): void {
    const offset = getTextOffset(this.state.doc, position);
    this.revealRange(offset, offset);
  }

  /** Selects `from`..`to` and centers it if it is out of view. */
  revealRange(from: number, to: number): void {
    this.scrollPosition = null;
    this.dispatch({
      selection: { anchor: from, head: to },
      scrollIntoView: true,
      userEvent: 'select.reveal',
    });
  }

  /** Replaces the text as one undo step with the user event `reload`, and keeps the caret's line. */
  replaceText(text: Text): void {
    const change = diffLines(this.state.doc, text);
    if (change === null) return;
    const { head } = this.state.selection.main;
    const isCaretReplaced = head >= change.from && head <= change.to;
    this.dispatch({
      changes: change,
      selection: isCaretReplaced
        ? { anchor: getTextOffset(text, this.getCaretPosition()) }
        : undefined,
      annotations: isolateHistory.of('full'),
      userEvent: 'reload',
    });
  }

  /** Replaces the squiggles. Their offsets refer to the current text and follow later edits. */
  setSquiggles(squiggles: readonly Squiggle[]): void {
    this.dispatch({ effects: setSquigglesEffect.of(squiggles) });
  }

  setFileName(fileName: string): void {
    const language = getLanguageForFile(fileName);
    this.currentHighlighter = new Highlighter(this.state.doc, language);
    this.dispatch({ effects: languageCompartment.reconfigure(configureLanguage(language)) });
  }

  setTabWidth(tabWidth: number): void {
    const extension = configureIndentation(this.state.doc, tabWidth);
    this.dispatch({ effects: indentationCompartment.reconfigure(extension) });
  }

  /** A read-only document refuses the user's edits. `dispatch` and `replaceText` still apply. */
  setReadOnly(isReadOnly: boolean): void {
    const extension = EditorState.readOnly.of(isReadOnly);
    this.dispatch({ effects: readOnlyCompartment.reconfigure(extension) });
  }

  /** A listener may dispatch; the other listeners must still see the earlier transaction first. */
  private deliverInOrder(transaction: Transaction): void {
    const queue = this.undeliveredTransactions;
    queue.push(transaction);
    if (queue.length > 1) return;
    try {
      for (const queuedTransaction of queue) this.transactions.emit(queuedTransaction);
    } finally {
      queue.length = 0;
    }
  }
}

function configureLanguage(language: Language): Extension {
  return EditorState.languageData.of(() => [language.data]);
}
