import { useEffect, useRef, useState } from 'react';
import type { Progress, RequestOptions } from '@/api/rpc/protocol';
import { hasErrorCode, type AppError } from '@/lib/errors';
import { useAsyncAction } from './useAsyncAction';

export interface CancellableAction<Arguments extends unknown[]> {
  run: (...actionArguments: Arguments) => Promise<void>;
  cancel: () => void;
  isPending: boolean;
  /** Null until the pending action's first report. */
  progress: Progress | null;
  /** Null after a cancellation. */
  error: AppError | null;
  clearError: () => void;
}

/** Like `useAsyncAction`, for a request that reports progress. Unmounting cancels it. */
export function useCancellableAction<Arguments extends unknown[]>(
  action: (options: Required<RequestOptions>, ...actionArguments: Arguments) => Promise<void>,
  onError?: (error: AppError) => void,
): CancellableAction<Arguments> {
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);

  const asyncAction = useAsyncAction((...actionArguments: Arguments) => {
    controllerRef.current = new AbortController();
    setProgress(null);
    const options = { signal: controllerRef.current.signal, onProgress: setProgress };
    return action(options, ...actionArguments);
  }, onError);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    ...asyncAction,
    progress,
    cancel: () => controllerRef.current?.abort(),
    error: hasErrorCode(asyncAction.error, 'CANCELLED') ? null : asyncAction.error,
  };
}
