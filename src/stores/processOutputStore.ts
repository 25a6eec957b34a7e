import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JavaRuntime, OutputPage } from '@/api/javaRuntime';
import type { Unsubscribe } from '@/lib/Emitter';
import { toAppError, type AppError } from '@/lib/errors';
import { OutputBuffer, getPlainText, type OutputBlock } from '@/lib/processes/OutputBuffer';
import { sleep } from '@/lib/sleep';

const TAIL_BYTES = 32 * 1024;
const EARLIER_PAGE_BYTES = 256 * 1024;
/** While following, more loaded output than this is discarded. It stays in the supervisor's log. */
const MAX_FOLLOWED_BYTES = 1024 * 1024;
/** Android's clipboard fails near 1 MB of UTF-16. */
const MAX_COPIED_BYTES = 200 * 1024;
/** The pause between reads while a program prints more than each read returns. */
const THROTTLED_READ_INTERVAL_MS = 250;
/** Each throttled read replaces the last, so it only has to fill the screen. */
const THROTTLED_TAIL_BYTES = 8 * 1024;

const WINDOW_ERROR_PATTERN =
  /java\.awt\.HeadlessException|UnsatisfiedLinkError.*(?:awt|fontmanager)/;

export interface ProcessOutputState {
  blocks: OutputBlock[];
  isLoaded: boolean;
  /** What precedes `blocks`: nothing, output that can be loaded, or output that the cap dropped. */
  earlierOutput: 'none' | 'available' | 'dropped';
  /** Whether the program tried to open a Swing or AWT window. */
  hasWindowError: boolean;
  readError: AppError | null;

  /** Keeps `blocks` current with the end of the log until the returned function is called. */
  followOutput(): Unsubscribe;
  loadEarlierOutput(): Promise<void>;
}

function decodePage(page: OutputPage): OutputBuffer {
  const buffer = new OutputBuffer(String(page.startCursor));
  buffer.appendChunks(page.chunks);
  return buffer;
}

function describeEarlierOutput(
  startCursor: number,
  oldestCursor: number,
): ProcessOutputState['earlierOutput'] {
  if (startCursor > oldestCursor) return 'available';
  return startCursor > 0 ? 'dropped' : 'none';
}

/**
 * A window onto one process's output log. It pulls bounded pages, so its cost does not depend on
 * how much the program prints.
 */
export function createProcessOutputStore(
  javaRuntime: JavaRuntime,
  processId: string,
): StoreApi<ProcessOutputState> {
  let earlierBlocks: OutputBlock[] = [];
  let tailBuffer = new OutputBuffer('0');
  let startCursor = 0;
  let nextCursor = 0;
  let isFollowing = false;
  let isReading = false;
  let hasUnreadOutput = false;

  async function readNextPage(maxBytes: number): Promise<{ hasSkipped: boolean }> {
    const cursor = nextCursor - startCursor > MAX_FOLLOWED_BYTES ? 0 : nextCursor;
    const page = await readTail({ cursor, maxBytes });
    if (!isFollowing) return { hasSkipped: false };

    const hasSkipped = page.startCursor !== nextCursor;
    if (hasSkipped) {
      earlierBlocks = [];
      tailBuffer = decodePage(page);
      startCursor = page.startCursor;
    } else {
      tailBuffer.appendChunks(page.chunks);
    }
    nextCursor = page.nextCursor;
    publishBlocks(page);
    return { hasSkipped };
  }

  async function readNewOutput(): Promise<void> {
    hasUnreadOutput = true;
    if (isReading) return;
    isReading = true;
    try {
      let maxBytes = TAIL_BYTES;
      while (isFollowing && hasUnreadOutput) {
        hasUnreadOutput = false;
        const { hasSkipped } = await readNextPage(maxBytes);
        maxBytes = hasSkipped ? THROTTLED_TAIL_BYTES : TAIL_BYTES;
        if (hasSkipped) await sleep(THROTTLED_READ_INTERVAL_MS);
      }
    } catch (error) {
      store.setState({ readError: toAppError(error) });
    } finally {
      isReading = false;
    }
  }

  function readTail(query: {
    cursor?: number;
    untilCursor?: number;
    maxBytes: number;
  }): Promise<OutputPage> {
    return javaRuntime.readOutput(processId, { cursor: 0, ...query, skipToTail: true });
  }

  function publishBlocks({ chunks, oldestCursor }: OutputPage): void {
    store.setState(({ hasWindowError }) => ({
      blocks: earlierBlocks.concat(tailBuffer.getBlocks()),
      isLoaded: true,
      earlierOutput: describeEarlierOutput(startCursor, oldestCursor),
      hasWindowError:
        hasWindowError ||
        chunks.some(({ stream, text }) => stream === 'stderr' && WINDOW_ERROR_PATTERN.test(text)),
      readError: null,
    }));
  }

  const store = createStore<ProcessOutputState>(() => ({
    blocks: [],
    isLoaded: false,
    earlierOutput: 'none',
    hasWindowError: false,
    readError: null,

    followOutput() {
      isFollowing = true;
      const unsubscribe = javaRuntime.subscribe((event) => {
        if (event.type === 'output' && event.processId === processId) void readNewOutput();
        if (event.type === 'changed' && event.record.id === processId) void readNewOutput();
      });
      void readNewOutput();
      return () => {
        isFollowing = false;
        unsubscribe();
      };
    },

    async loadEarlierOutput() {
      const untilCursor = startCursor;
      const page = await readTail({ untilCursor, maxBytes: EARLIER_PAGE_BYTES });
      if (startCursor !== untilCursor) return;
      const blocks = decodePage(page).getBlocks();
      earlierBlocks = blocks.concat(earlierBlocks);
      startCursor = Math.min(page.startCursor, untilCursor);
      publishBlocks(page);
    },
  }));
  return store;
}

/** Returns as much of the end of a process's output as the clipboard holds, without styles. */
export async function readOutputText(
  javaRuntime: JavaRuntime,
  processId: string,
): Promise<{ text: string; isTruncated: boolean }> {
  const query = { cursor: 0, maxBytes: MAX_COPIED_BYTES, skipToTail: true };
  const page = await javaRuntime.readOutput(processId, query);
  return { text: getPlainText(decodePage(page).getBlocks()), isTruncated: page.startCursor > 0 };
}
