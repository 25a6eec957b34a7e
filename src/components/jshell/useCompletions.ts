import { useEffect, useState } from 'react';
import type { Completions } from '@/api/jshell/JShellSession';
import { useAppStore } from '@/hooks/useAppStore';
import type { Draft } from '@/lib/jshell/draft';
import { createJShellStore } from '@/stores/jshellStore';

const IDLE_DELAY_MS = 200;
const NO_COMPLETIONS: Completions = { startOffset: 0, suggestions: [] };
/** The start of an identifier, or a member access that is not a decimal point. */
const TRIGGER_PATTERN = /(?:[\p{L}_$][\p{L}\p{N}_$]*\.?|[)\]"]\.)$/u;

/** Returns the suggestions at the cursor. While new ones load, it narrows the previous ones. */
export function useCompletions({ text, selection }: Draft): Completions {
  const findCompletions = useAppStore(createJShellStore, (state) => state.findCompletions);
  const [response, setResponse] = useState({ ...NO_COMPLETIONS, prefix: '' });
  const prefix = text.slice(0, selection.start);
  const isTriggered = TRIGGER_PATTERN.test(prefix.slice(-80));

  useEffect(() => {
    if (!isTriggered) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      // A failure of the process is reported by the evaluation or the start that it interrupts.
      const completions = await findCompletions(prefix, controller.signal).catch(
        () => NO_COMPLETIONS,
      );
      if (!controller.signal.aborted) setResponse({ ...completions, prefix });
    }, IDLE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [findCompletions, isTriggered, prefix]);

  const { startOffset, suggestions } = response;
  if (!isTriggered || !prefix.startsWith(response.prefix.slice(0, startOffset)))
    return NO_COMPLETIONS;
  const typedName = prefix.slice(startOffset);
  return {
    startOffset,
    suggestions: suggestions.filter((name) => name.startsWith(typedName) && name !== typedName),
  };
}
