import type { Transaction } from '@codemirror/state';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { signatureHelpRequest, type SignatureHelp } from '@/api/tooling/language';
import { DelayedRequest } from '@/lib/DelayedRequest';
import { createCompilerClient } from '../compilerClient';
import type { AppContainer } from '../container';
import { findActiveSource, getSelectionParams, watchActiveDocument } from './activeSource';

const IDLE_DELAY_MS = 150;

interface ParameterHintsState {
  hints: (SignatureHelp & { offset: number }) | null;
  showHints(): void;
  hideHints(): void;
}

export function createParameterHintsStore(container: AppContainer): StoreApi<ParameterHintsState> {
  const request = new DelayedRequest(fetchHints, hideHints);
  const store = createStore<ParameterHintsState>(() => ({ hints: null, showHints, hideHints }));
  /** True from a `(` or `,` until the caret leaves the call or the user dismisses the hints. */
  let isFollowingCaret = false;

  function showHints(): void {
    isFollowingCaret = true;
    request.schedule(IDLE_DELAY_MS);
  }

  function hideHints(): void {
    isFollowingCaret = false;
    request.cancel();
    store.setState({ hints: null });
  }

  async function fetchHints(signal: AbortSignal): Promise<void> {
    const source = findActiveSource(container);
    if (!source) return hideHints();
    const help = await container
      .get(createCompilerClient)
      .request(signatureHelpRequest, getSelectionParams(source), { signal });
    if (signal.aborted) return;
    if (!help || help.signatures.length === 0) return hideHints();
    store.setState({ hints: { ...help, offset: source.document.state.selection.main.from } });
  }

  function handleTransaction(transaction: Transaction): void {
    const offset = transaction.newSelection.main.from;
    const previousCharacter = transaction.newDoc.sliceString(Math.max(offset - 1, 0), offset);
    const isTrigger = transaction.isUserEvent('input') && ['(', ','].includes(previousCharacter);
    const { hints } = store.getState();
    if (hints)
      store.setState({ hints: { ...hints, offset: transaction.changes.mapPos(hints.offset) } });
    if (isTrigger || isFollowingCaret) showHints();
  }

  watchActiveDocument(container, { onSwitch: hideHints, onTransaction: handleTransaction });
  return store;
}
