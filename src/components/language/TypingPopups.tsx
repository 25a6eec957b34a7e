import type { ReactNode } from 'react';
import { useAppStore } from '@/hooks/useAppStore';
import type { AppContainer } from '@/stores/container';
import { createCompletionStore } from '@/stores/language/completionStore';
import { createParameterHintsStore } from '@/stores/language/parameterHintsStore';
import { CompletionPopup } from './CompletionPopup';
import { ParameterHintsPopup } from './ParameterHintsPopup';

/** Shows the completion list or, while it is closed, the parameter hints. */
export function TypingPopups(): ReactNode {
  const isCompleting = useAppStore(createCompletionStore, (state) => state.items.length > 0);
  const hints = useAppStore(createParameterHintsStore, (state) => state.hints);
  if (isCompleting) return <CompletionPopup />;
  return hints && <ParameterHintsPopup {...hints} />;
}

export function closeTypingPopups(container: AppContainer): void {
  container.get(createCompletionStore).getState().closeList();
  container.get(createParameterHintsStore).getState().hideHints();
}

/** Returns whether the completion list consumed `keyName`. */
export function handleCompletionKey(container: AppContainer, keyName: string): boolean {
  const completion = container.get(createCompletionStore).getState();
  if (keyName === 'Ctrl-Space') {
    completion.openList();
    return true;
  }
  if (completion.items.length === 0) return false;
  if (keyName === 'ArrowUp' || keyName === 'ArrowDown') {
    completion.moveSelection(keyName === 'ArrowUp' ? -1 : 1);
    return true;
  }
  return (
    (keyName === 'Enter' || keyName === 'Tab') && completion.acceptItem(completion.selectedIndex)
  );
}
