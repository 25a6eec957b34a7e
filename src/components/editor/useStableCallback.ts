import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function of constant identity that calls the latest `callback`. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...parameters: Arguments) => void,
): (...parameters: Arguments) => void {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...parameters) => latestCallback.current(...parameters), []);
}
