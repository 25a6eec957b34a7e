import { useRef, useState } from 'react';
import { toAppError, type AppError } from '@/lib/errors';

interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. A call is ignored while another is pending, so a double tap runs once. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isPending: boolean;
  error: AppError | null;
  clearError: () => void;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
  onError?: (error: AppError) => void,
): AsyncAction<Arguments> {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<AppError | null>(null);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (failure) {
      setError(toAppError(failure));
      onError?.(toAppError(failure));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error, clearError: () => setError(null) };
}
