import type { EditorState, Transaction } from '@codemirror/state';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  completionRequest,
  type CompletionItem,
  type CompletionList,
} from '@/api/tooling/language';
import { insertSnippet } from '@/lib/completion/insertSnippet';
import { narrowItems } from '@/lib/completion/matchPrefix';
import { toOffset, toOffsetEdit } from '@/lib/lsp/positions';
import { DelayedRequest } from '@/lib/DelayedRequest';
import { createCompilerClient } from '../compilerClient';
import type { AppContainer } from '../container';
import {
  findActiveSource,
  getActiveSource,
  getSelectionParams,
  watchActiveDocument,
} from './activeSource';

const IDLE_DELAY_MS = 300;
const PREFIX_PATTERN = /^[\p{L}\p{Nd}_$]*$/u;
const TRIGGER_PATTERN = /([\p{L}\p{Nd}_$.@]|::|\b(new|case) )$/u;
const TRIGGER_CONTEXT_LENGTH = 6;

interface CompletionState {
  /** Empty while the list is closed. */
  items: CompletionItem[];
  selectedIndex: number;
  /** The typed text that an item replaces, and its offset. */
  prefix: string;
  prefixOffset: number;
  openList(): void;
  closeList(): void;
  moveSelection(step: 1 | -1): void;
  /** Returns false if the item would change nothing. */
  acceptItem(index: number): boolean;
}

export function createCompletionStore(container: AppContainer): StoreApi<CompletionState> {
  const request = new DelayedRequest(fetchItems, closeList);
  /** The server's last response, and the prefix that it was computed for. */
  let response: (CompletionList & { prefix: string }) | null = null;

  const store = createStore<CompletionState>((set) => ({
    items: [],
    selectedIndex: 0,
    prefix: '',
    prefixOffset: 0,
    openList: () => request.schedule(0),
    closeList,
    acceptItem,
    moveSelection: (step) =>
      set(({ selectedIndex, items }) => ({
        selectedIndex: (selectedIndex + step + items.length) % items.length,
      })),
  }));

  function closeList(): void {
    request.cancel();
    response = null;
    if (store.getState().items.length > 0) store.setState({ items: [] });
  }

  async function fetchItems(signal: AbortSignal): Promise<void> {
    const source = findActiveSource(container);
    if (!source || source.document.state.readOnly) return;
    const list = await container
      .get(createCompilerClient)
      .request(completionRequest, getSelectionParams(source), { signal });
    if (signal.aborted) return;
    if (list.items.length === 0) return closeList();

    const { doc, selection } = source.document.state;
    const prefixOffset = toOffset(doc, list.items[0].textEdit.range.start);
    const prefix = doc.sliceString(prefixOffset, selection.main.from);
    response = { ...list, prefix };
    store.setState({ items: list.items, selectedIndex: 0, prefix, prefixOffset });
  }

  function acceptItem(index: number): boolean {
    const { items, prefix, prefixOffset } = store.getState();
    const item = items.at(index);
    closeList();
    if (!item || (item.textEdit.newText === prefix && item.additionalTextEdits.length === 0))
      return false;

    // Since the response, only the prefix has changed, so an import's position above it is still valid.
    const { state, dispatch } = getActiveSource(container).document;
    const imports = item.additionalTextEdits.map((edit) => toOffsetEdit(state.doc, edit));
    dispatch(
      insertSnippet(
        state,
        { from: prefixOffset, to: state.selection.main.to, insert: item.textEdit.newText },
        imports,
      ),
    );
    return true;
  }

  /** Returns the text from the list's start to the caret, or null once the caret has left the word. */
  function readPrefix({ doc, selection }: EditorState): string | null {
    const { prefixOffset } = store.getState();
    const prefix = doc.sliceString(prefixOffset, selection.main.head);
    return selection.main.head >= prefixOffset && PREFIX_PATTERN.test(prefix) ? prefix : null;
  }

  function handleTransaction(transaction: Transaction): void {
    const isTyping =
      transaction.isUserEvent('input.type') ||
      (response !== null && transaction.isUserEvent('delete.backward'));
    if (!isTyping || !isAfterTrigger(transaction.state)) return closeList();

    const prefix = response && readPrefix(transaction.state);
    if (response && prefix !== null) {
      store.setState({ items: narrowItems(response.items, prefix), selectedIndex: 0, prefix });
      if (!response.isIncomplete && response.prefix !== '' && prefix.startsWith(response.prefix))
        return request.cancel();
    } else {
      closeList();
    }
    request.schedule(IDLE_DELAY_MS);
  }

  watchActiveDocument(container, { onSwitch: closeList, onTransaction: handleTransaction });
  return store;
}

function isAfterTrigger({ doc, selection }: EditorState): boolean {
  const { head } = selection.main;
  return TRIGGER_PATTERN.test(doc.sliceString(Math.max(head - TRIGGER_CONTEXT_LENGTH, 0), head));
}
