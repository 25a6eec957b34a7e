import { createStore, type StoreApi } from 'zustand/vanilla';
import { JShellSession, type Completions, type SplitSnippet } from '@/api/jshell/JShellSession';
import { toAppError, type AppError } from '@/lib/errors';
import { createFailure, type Evaluation, type JShellEntry } from '@/lib/jshell/entry';
import type { AppContainer } from './container';
import { createJShellStorage, type JShellTranscript } from './jshellStorage';
import { createSettingsStore } from './settingsStore';

const MAX_ENTRY_COUNT = 500;
const MAX_HISTORY_LENGTH = 100;
/** How long the process, and so the variables, outlive the screen. */
const CLOSED_SESSION_TIMEOUT_MS = 5 * 60 * 1000;
/** A command of the `jshell` tool, such as `/vars`. */
const COMMAND_PATTERN = /^\s*\/[a-z?!]/;

export interface JShellState extends JShellTranscript {
  isLoaded: boolean;
  isStarting: boolean;
  isEvaluating: boolean;
  startError: AppError | null;
  /** The last entry whose variables no longer exist, or 0. */
  lastExpiredEntryId: number;

  /** Loads the transcript and starts the process. */
  openConsole(): Promise<void>;
  closeConsole(): void;
  /**
   * Starts evaluating each snippet of `source` as an entry of its own. Resolves with false, and
   * evaluates nothing, if the last snippet needs more lines or another input is being evaluated.
   */
  submitInput(source: string): Promise<boolean>;
  stopEvaluation(): void;
  findCompletions(source: string, signal: AbortSignal): Promise<Completions>;
  /** Clears the entries and the variables. */
  resetSession(): Promise<void>;
}

export function createJShellStore(container: AppContainer): StoreApi<JShellState> {
  const storage = createJShellStorage();
  let session: Promise<JShellSession> | null = null;
  let stopController = new AbortController();
  let isConsoleOpen = false;
  let closeTimer: ReturnType<typeof setTimeout> | undefined;

  function getSession(): Promise<JShellSession> {
    session ??= startSession();
    return session;
  }

  async function startSession(): Promise<JShellSession> {
    store.setState({ isStarting: true, startError: null });
    try {
      const { locale, heapMb } = container.get(createSettingsStore).getState().settings;
      return await JShellSession.start(container.services.javaRuntime, {
        locale,
        heapMb,
        onOutput: (text) => updateLastEntry(({ output }) => ({ output: output + text })),
        onExit: expireSession,
      });
    } catch (error) {
      session = null;
      store.setState({ startError: toAppError(error) });
      throw error;
    } finally {
      store.setState({ isStarting: false });
    }
  }

  /** A failure is reported through `startError`. */
  async function prestartSession(): Promise<void> {
    await Promise.allSettled([getSession()]);
  }

  async function killSession(): Promise<void> {
    stopController.abort();
    await Promise.allSettled([session?.then((runningSession) => runningSession.kill())]);
  }

  function expireSession(): void {
    session = null;
    store.setState(({ entries }) => ({ lastExpiredEntryId: entries.at(-1)?.id ?? 0 }));
  }

  function updateLastEntry(getChanges: (entry: JShellEntry) => Partial<JShellEntry>): void {
    const { entries } = store.getState();
    const entry = entries.at(-1);
    if (entry)
      store.setState({ entries: [...entries.slice(0, -1), { ...entry, ...getChanges(entry) }] });
  }

  function addEntry(source: string): void {
    store.setState(({ entries }) => {
      const id = (entries.at(-1)?.id ?? 0) + 1;
      const at = new Date().toISOString();
      const entry = { id, source, at, result: '', isError: false, output: '', notices: [] };
      return { entries: [...entries, entry].slice(-MAX_ENTRY_COUNT) };
    });
  }

  async function evaluateSnippets(shell: JShellSession, snippets: SplitSnippet[]): Promise<void> {
    stopController = new AbortController();
    const { signal } = stopController;
    store.setState({ isEvaluating: true });
    for (const { typedText, source } of snippets) {
      addEntry(typedText);
      const evaluation: Evaluation = COMMAND_PATTERN.test(typedText)
        ? createFailure({ code: 'commandUnavailable' })
        : await shell.evaluateSnippet(source, signal);
      updateLastEntry(() => evaluation);
      if (signal.aborted || session === null) break;
    }
    store.setState({ isEvaluating: false });
    if (isConsoleOpen && session === null) void prestartSession();
    await storage.save(store.getState());
  }

  const store = createStore<JShellState>((set, get) => ({
    entries: [],
    history: [],
    isLoaded: false,
    isStarting: false,
    isEvaluating: false,
    startError: null,
    lastExpiredEntryId: 0,

    async openConsole() {
      isConsoleOpen = true;
      clearTimeout(closeTimer);
      if (!get().isLoaded) {
        const { entries, history } = await storage.load();
        set({ entries, history, isLoaded: true, lastExpiredEntryId: entries.at(-1)?.id ?? 0 });
      }
      await prestartSession();
    },

    closeConsole() {
      isConsoleOpen = false;
      closeTimer = setTimeout(() => void killSession(), CLOSED_SESSION_TIMEOUT_MS);
    },

    async submitInput(source) {
      const shell = await getSession();
      const input = source.trim();
      const { snippets, isComplete } = COMMAND_PATTERN.test(input)
        ? { snippets: [{ typedText: input, source: input }], isComplete: true }
        : await shell.splitInput(input);
      if (!isComplete || get().isEvaluating) return false;
      if (snippets.length > 0) {
        const otherInputs = get().history.filter((oldInput) => oldInput !== input);
        set({ history: [...otherInputs, input].slice(-MAX_HISTORY_LENGTH) });
        void evaluateSnippets(shell, snippets);
      }
      return true;
    },

    stopEvaluation: () => stopController.abort(),

    findCompletions: async (source, signal) => (await getSession()).findCompletions(source, signal),

    async resetSession() {
      set({ entries: [], lastExpiredEntryId: 0 });
      await Promise.all([killSession(), storage.save(get())]);
      await prestartSession();
    },
  }));

  container.onDispose(() => {
    isConsoleOpen = false;
    clearTimeout(closeTimer);
    return killSession();
  });
  return store;
}
