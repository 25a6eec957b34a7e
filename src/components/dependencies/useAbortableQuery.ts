import { useEffect, useState } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { toAppError, type AppError } from '@/lib/errors';

type Loader<Data> = (signal: AbortSignal) => Promise<Data>;

/** While the query is pending, it has neither `data` nor `error`. */
export interface Query<Data> {
  data?: Data;
  error?: AppError;
  retry: () => void;
}

/** Runs the memoized `load` after `delayMs`, and again when it or the connectivity changes. */
export function useAbortableQuery<Data>(load: Loader<Data>, delayMs = 0): Query<Data> {
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ load: Loader<Data>; data?: Data; error?: AppError }>();

  useEffect(() => {
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const outcome = await load(controller.signal).then(
        (data) => ({ data }),
        (error: unknown) => ({ error: toAppError(error) }),
      );
      if (!controller.signal.aborted) setResult({ load, ...outcome });
    }, delayMs);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [load, delayMs, isOnline, retryCount]);

  function retry(): void {
    setResult(undefined);
    setRetryCount(retryCount + 1);
  }

  return result?.load === load ? { data: result.data, error: result.error, retry } : { retry };
}
