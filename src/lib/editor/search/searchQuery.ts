import { SearchQuery } from '@codemirror/search';
import { StateEffect, StateField, type EditorState } from '@codemirror/state';
import { sleep } from '../../sleep';

export interface SearchOptions {
  text: string;
  matchCase: boolean;
  wholeWord: boolean;
}

export interface Match {
  from: number;
  to: number;
}

/** A slice of this many characters is searched in a few milliseconds. */
const SLICE_LENGTH = 50_000;
const NO_MATCHES: Match[] = [];

export const setSearchEffect = StateEffect.define<SearchOptions | null>();

/** The search whose matches are highlighted. */
export const searchField = StateField.define<SearchOptions | null>({
  create: () => null,
  update(options, { effects }) {
    for (const effect of effects) {
      if (effect.is(setSearchEffect)) return effect.value?.text ? effect.value : null;
    }
    return options;
  },
});

/** Returns the highlighted matches that overlap a range, which is computed only during a search. */
export function findVisibleMatches(state: EditorState, getRange: () => Match): Match[] {
  const options = state.field(searchField);
  if (options === null) return NO_MATCHES;
  const { from, to } = getRange();
  return findMatchesStartingIn(state, options, Math.max(from - options.text.length + 1, 0), to);
}

/** Searches the whole document, yielding to the event loop between slices. Null if aborted. */
export async function findAllMatches(
  state: EditorState,
  options: SearchOptions,
  signal: AbortSignal,
): Promise<Match[] | null> {
  const matches: Match[] = [];
  if (options.text === '') return matches;
  for (let from = 0; from < state.doc.length;) {
    if (from > 0) await sleep(0);
    if (signal.aborted) return null;
    for (const match of findMatchesStartingIn(state, options, from, from + SLICE_LENGTH)) {
      matches.push(match);
    }
    from = Math.max(from + SLICE_LENGTH, matches.at(-1)?.to ?? 0);
  }
  return matches;
}

function findMatchesStartingIn(
  state: EditorState,
  { text, matchCase, wholeWord }: SearchOptions,
  from: number,
  to: number,
): Match[] {
  // CodeMirror's literal search normalizes each character in JavaScript; its RegExp search is native.
  const query = new SearchQuery({
    search: text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'),
    regexp: true,
    caseSensitive: matchCase,
    wholeWord,
  });
  const cursor = query.getCursor(state, from, Math.min(to + text.length - 1, state.doc.length));
  const matches: Match[] = [];
  for (let result = cursor.next(); !result.done; result = cursor.next()) {
    matches.push({ from: result.value.from, to: result.value.to });
  }
  return matches;
}
