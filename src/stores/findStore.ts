import { createStore, type StoreApi } from 'zustand/vanilla';
import { filesDidChangeNotification } from '@/api/tooling/files';
import { findRequest } from '@/api/tooling/search';
import { DelayedRequest } from '@/lib/DelayedRequest';
import type { AppError } from '@/lib/errors';
import type { FindOptions, FindResult } from '@/lib/find/findMatch';
import type { AppContainer } from './container';
import { createDocumentsStore, selectActiveTab } from './documentsStore';
import { createPanelStore } from './panelStore';
import { onActiveProjectChange } from './projectsStore';
import { createToolingClient } from './toolingClient';

const SEARCH_DELAY_MS = 150;
const MAX_SELECTED_QUERY_LENGTH = 200;
/** A larger dirty buffer is searched as saved, and again after its auto-save. */
const MAX_UNSAVED_TEXT_LENGTH = 4_000_000;

export interface FindState {
  options: FindOptions;
  /** The last result, which stays while the next search runs. */
  result: (FindResult & { options: FindOptions }) | null;
  error: AppError | null;
  isSearching: boolean;
  /** True from `openFind` until the query field has taken the focus. */
  isFocusRequested: boolean;
  /** Shows the panel, with the editor's selection as the query if there is one. */
  openFind(): void;
  acknowledgeFocus(): void;
  /** Searches after a short delay. */
  updateOptions(changes: Partial<FindOptions>): void;
  /** Searches now, cancelling the previous search. Never rejects. */
  runSearch(): Promise<void>;
}

export function createFindStore(container: AppContainer): StoreApi<FindState> {
  const tooling = container.get(createToolingClient);
  const documentsStore = container.get(createDocumentsStore);
  const panelStore = container.get(createPanelStore);
  const request = new DelayedRequest(fetchMatches, reportFailure);

  const store = createStore<FindState>((set, get) => ({
    options: {
      query: '',
      scope: 'text',
      isCaseSensitive: false,
      isWholeWord: false,
      isRegex: false,
      fileMask: '',
    },
    result: null,
    error: null,
    isSearching: false,
    isFocusRequested: false,

    openFind() {
      const query = getSelectedQuery();
      if (query !== null) get().updateOptions({ query, isRegex: false });
      panelStore.setState({ activeTab: 'find', position: 'full' });
      set({ isFocusRequested: true });
    },

    acknowledgeFocus() {
      set({ isFocusRequested: false });
    },

    updateOptions(changes) {
      set({ options: { ...get().options, ...changes } });
      request.schedule(SEARCH_DELAY_MS);
    },

    runSearch: () => request.sendNow(),
  }));

  async function fetchMatches(signal: AbortSignal): Promise<void> {
    const { options } = store.getState();
    // Spaces matter in text, but around a name they come from the keyboard's word suggestions.
    const query = options.scope === 'text' ? options.query : options.query.trim();
    if (query === '') {
      store.setState({ result: null, error: null, isSearching: false });
      return;
    }
    store.setState({ isSearching: true });
    const result = await tooling.request(
      findRequest,
      { ...options, query, unsavedTexts: collectUnsavedTexts() },
      { signal },
    );
    if (signal.aborted) return;
    store.setState({ result: { ...result, options }, error: null, isSearching: false });
  }

  function reportFailure(error: AppError): void {
    store.setState({ result: null, error, isSearching: false });
  }

  function getSelectedQuery(): string | null {
    const state = selectActiveTab(documentsStore.getState())?.document?.state;
    if (!state) return null;
    const { from, to, empty } = state.selection.main;
    const isUsable =
      !empty && to - from <= MAX_SELECTED_QUERY_LENGTH && to <= state.doc.lineAt(from).to;
    return isUsable ? state.sliceDoc(from, to) : null;
  }

  function collectUnsavedTexts(): Record<string, string> {
    const { tabs, getDocumentVersion } = documentsStore.getState();
    const unsavedTexts: Record<string, string> = {};
    for (const { path, dirty, document } of tabs) {
      const isUnknownToServer = dirty && getDocumentVersion(path) === undefined;
      if (isUnknownToServer && document && document.state.doc.length <= MAX_UNSAVED_TEXT_LENGTH) {
        unsavedTexts[path] = document.state.doc.toString();
      }
    }
    return unsavedTexts;
  }

  tooling.onNotification(filesDidChangeNotification, () => {
    const { activeTab, position } = panelStore.getState();
    const { result, isSearching, runSearch } = store.getState();
    if (activeTab === 'find' && position !== 'collapsed' && result && !isSearching)
      void runSearch();
  });
  onActiveProjectChange(container, () => {
    request.cancel();
    store.setState(store.getInitialState());
  });
  container.onDispose(() => request.cancel());

  return store;
}
