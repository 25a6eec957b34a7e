import { useEffect, useState } from 'react';
import { DelayedRequest } from '@/lib/DelayedRequest';
import type { AppError } from '@/lib/errors';
import { useIsOnline } from './useIsOnline';

type Loader<Data> = (signal: AbortSignal) => Promise<Data>;

interface QueryOptions {
  delayMs?: number;
  /** Whether to load again when the connectivity changes. */
  usesNetwork?: boolean;
}

/** While the query is pending, it has neither `data` nor `error`. */
export interface Query<Data> {
  data?: Data;
  error?: AppError;
  retry: () => void;
}

/** Runs the memoized `load` after `delayMs`, and again when it changes. Unmounting aborts it. */
export function useAbortableQuery<Data>(
  load: Loader<Data>,
  { delayMs = 0, usesNetwork = false }: QueryOptions = {},
): Query<Data> {
  const isOnline = useIsOnline();
  const isNetworkMissing = usesNetwork && !isOnline;
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ load: Loader<Data>; data?: Data; error?: AppError }>();

  useEffect(() => {
    const request = new DelayedRequest(
      async (signal) => {
        const data = await load(signal);
        if (!signal.aborted) setResult({ load, data });
      },
      (error) => setResult({ load, error }),
    );
    request.schedule(delayMs);
    return () => request.cancel();
  }, [load, delayMs, isNetworkMissing, retryCount]);

  function retry(): void {
    setResult(undefined);
    setRetryCount(retryCount + 1);
  }

  return result?.load === load ? { data: result.data, error: result.error, retry } : { retry };
}
