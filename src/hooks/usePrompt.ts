import { useEffect, useState } from 'react';
import { AppError } from '@/lib/errors';

interface PendingPrompt<Input, Answer> {
  input: Input;
  resolve: (answer: Answer) => void;
  cancel: () => void;
}

interface Prompt<Input, Answer> {
  /** Waits for the user's answer. Rejects with CANCELLED on `cancel` and on unmount. */
  requestAnswer: (input: Input) => Promise<Answer>;
  /** Render a dialog while this is not null. */
  pending: PendingPrompt<Input, Answer> | null;
}

/** Lets an asynchronous action ask a question through a dialog. */
export function usePrompt<Input, Answer>(): Prompt<Input, Answer> {
  const [pending, setPending] = useState<PendingPrompt<Input, Answer> | null>(null);
  useEffect(() => () => pending?.cancel(), [pending]);

  function requestAnswer(input: Input): Promise<Answer> {
    return new Promise<Answer>((resolve, reject) => {
      const cancel = (): void => reject(new AppError('CANCELLED', 'The prompt was dismissed'));
      setPending({ input, resolve, cancel });
    }).finally(() => setPending(null));
  }

  return { requestAnswer, pending };
}
