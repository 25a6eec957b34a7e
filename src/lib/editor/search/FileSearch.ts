import { isolateHistory } from '@codemirror/commands';
import { Emitter, type Unsubscribe } from '../../Emitter';
import type { EditorDocument } from '../EditorDocument';
import { findLastIndexAtMost } from '../layout/findLastIndexAtMost';
import { findAllMatches, setSearchEffect, type Match, type SearchOptions } from './searchQuery';

export interface SearchStatus {
  /** Null while the document is being searched. */
  matchCount: number | null;
  /** The 0-based index of the match that is selected, or -1. */
  selectedIndex: number;
}

/** Typing in the document restarts the search only after this pause. */
const RESCAN_DELAY_MS = 300;

/** Find and replace in one document. */
export class FileSearch {
  private readonly changes = new Emitter();
  private options: SearchOptions = { text: '', matchCase: false, wholeWord: false };
  /** The matches in the current text, or null if they are not known. */
  private matches: Match[] | null = [];
  private scanController = new AbortController();
  private rescanTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly document: EditorDocument) {}

  readonly subscribe = (listener: () => void): Unsubscribe => this.changes.subscribe(listener);

  /** Follows the document's edits. The returned function stops and removes the highlights. */
  start(): () => void {
    const unsubscribe = this.document.subscribe(({ docChanged }) => {
      if (docChanged) {
        this.discardMatches();
        this.rescanTimer = setTimeout(() => void this.scan(), RESCAN_DELAY_MS);
      }
      this.changes.emit();
    });
    return () => {
      unsubscribe();
      this.discardMatches();
      this.document.dispatch({ effects: setSearchEffect.of(null) });
    };
  }

  getStatus(): SearchStatus {
    return { matchCount: this.matches?.length ?? null, selectedIndex: this.getSelectedIndex() };
  }

  /** Highlights the matches and selects the first one from the start of the selection. */
  async setOptions(options: SearchOptions): Promise<void> {
    this.options = options;
    this.discardMatches();
    this.document.dispatch({ effects: setSearchEffect.of(options) });
    await this.selectMatch(this.document.state.selection.main.from, 0);
  }

  selectNext(): Promise<void> {
    return this.selectMatch(this.document.state.selection.main.to, 0);
  }

  selectPrevious(): Promise<void> {
    return this.selectMatch(this.document.state.selection.main.from, -1);
  }

  /** Replaces the selected match, if one is selected, and selects the next. */
  async replaceSelected(replacement: string): Promise<void> {
    const match = (await this.scan())[this.getSelectedIndex()];
    if (match && this.replaceMatches([match], replacement) > 0) {
      this.document.dispatch({ selection: { anchor: match.from + replacement.length } });
    }
    await this.selectNext();
  }

  /** Replaces every match as one undo step, and returns their count. */
  async replaceAll(replacement: string): Promise<number> {
    return this.replaceMatches(await this.scan(), replacement);
  }

  /** Selects the match `step` indexes from the first that starts at or after `offset`, cyclically. */
  private async selectMatch(offset: number, step: number): Promise<void> {
    const matches = await this.scan();
    if (matches.length === 0) return;
    const index = findLastIndexAtMost(matches, offset - 1, (match) => match.from) + 1 + step;
    const { from, to } = matches[(index + matches.length) % matches.length];
    this.document.revealRange(from, to);
  }

  private replaceMatches(matches: Match[], insert: string): number {
    if (this.document.state.readOnly) return 0;
    this.document.dispatch({
      changes: matches.map((match) => ({ ...match, insert })),
      annotations: isolateHistory.of('full'),
      userEvent: 'input.replace',
    });
    return matches.length;
  }

  private getSelectedIndex(): number {
    const matches = this.matches ?? [];
    const { from, to } = this.document.state.selection.main;
    const index = findLastIndexAtMost(matches, from, (match) => match.from);
    return matches[index]?.from === from && matches[index].to === to ? index : -1;
  }

  /** Resolves with no matches if an edit or a newer request interrupts the search. */
  private async scan(): Promise<Match[]> {
    if (this.matches) return this.matches;
    this.discardMatches();
    const { signal } = this.scanController;
    const matches = await findAllMatches(this.document.state, this.options, signal);
    if (matches === null || signal.aborted) return [];
    this.matches = matches;
    this.changes.emit();
    return matches;
  }

  private discardMatches(): void {
    clearTimeout(this.rescanTimer);
    this.scanController.abort();
    this.scanController = new AbortController();
    this.matches = null;
  }
}
