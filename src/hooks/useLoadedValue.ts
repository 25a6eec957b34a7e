import { useEffect, useEffectEvent, useState } from 'react';
import { toAppError, type AppError } from '@/lib/errors';

export type LoadState<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; error: AppError };

/** Calls `loadValue` once, on mount. Change the component's `key` to load again. */
export function useLoadedValue<Value>(
  loadValue: (signal: AbortSignal) => Promise<Value>,
): LoadState<Value> {
  const [state, setState] = useState<LoadState<Value>>({ status: 'loading' });
  const startLoading = useEffectEvent(loadValue);

  useEffect(() => {
    const controller = new AbortController();
    startLoading(controller.signal).then(
      (value) => setState({ status: 'loaded', value }),
      (error: unknown) => setState({ status: 'failed', error: toAppError(error) }),
    );
    return () => controller.abort();
  }, []);

  return state;
}
