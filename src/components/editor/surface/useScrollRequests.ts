import { useEffectEvent, useLayoutEffect } from 'react';
import type { ScrollAxis } from '@/lib/editor/viewport/ScrollAxis';
import { useViewportValue } from '../editorContext';

const MAX_RETRY_COUNT = 6;

/**
 * Applies the scroll requests of `axis`. Android runs a scroll command before it mounts the same
 * frame's views, and so clamps it to the old content. The command is therefore repeated on the
 * next frames until a scroll event confirms it.
 */
export function useScrollRequests(axis: ScrollAxis, onScrollTo: (offset: number) => void): void {
  const request = useViewportValue(() => axis.request);
  const scrollTo = useEffectEvent(onScrollTo);

  useLayoutEffect(() => {
    let frameId = 0;
    const sendCommand = (retryCount: number): void => {
      if (request === null || axis.request !== request || !axis.isAwaitingRequest) return;
      scrollTo(request.offset);
      if (retryCount === MAX_RETRY_COUNT) axis.expireRequest();
      else frameId = requestAnimationFrame(() => sendCommand(retryCount + 1));
    };
    sendCommand(0);
    return () => cancelAnimationFrame(frameId);
  }, [axis, request]);
}
