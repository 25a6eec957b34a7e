import { useState, type Dispatch, type SetStateAction } from 'react';
import { useAppStore } from '@/hooks/useAppStore';
import {
  createDraft,
  isSubmittingEnter,
  removeSubmittedText,
  replaceText,
  type Draft,
} from '@/lib/jshell/draft';
import { createJShellStore } from '@/stores/jshellStore';
import { showErrorToast } from '../ui/toast';

interface SnippetDraft {
  draft: Draft;
  setDraft: Dispatch<SetStateAction<Draft>>;
  /** Applies an edit. Enter evaluates a complete snippet, and stays a line break in any other. */
  changeText: (text: string) => void;
  /** Acts as Enter at the end of the text. */
  submitDraft: () => void;
}

export function useSnippetDraft(): SnippetDraft {
  const submitInput = useAppStore(createJShellStore, (state) => state.submitInput);
  const [draft, setDraft] = useState(() => createDraft(''));

  function handleEnter(draftWithLineBreak: Draft): void {
    setDraft(draftWithLineBreak);
    submitInput(draft.text).then((isAccepted) => {
      if (isAccepted) setDraft((current) => removeSubmittedText(current, draftWithLineBreak.text));
    }, showErrorToast);
  }

  return {
    draft,
    setDraft,
    changeText(text) {
      if (isSubmittingEnter(draft.text, text)) {
        handleEnter(replaceText(draft, text));
      } else {
        setDraft((current) => replaceText(current, text));
      }
    },
    submitDraft: () => handleEnter(createDraft(`${draft.text}\n`)),
  };
}
