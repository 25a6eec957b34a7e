import type { RuntimeDirectories, RuntimeInfo } from '@/lib/jvm/runtimeInfo';

/** The supervisor refuses to start a program while this many are starting or running. */
export const MAX_RUNNING_PROCESSES = 4;

export type ProcessState = 'starting' | 'running' | 'exited' | 'killed' | 'failed';

/** The supervisor persists each record, and keeps the 50 most recent finished ones. */
export interface ProcessRecord {
  id: string;
  projectId: string | null;
  mainClass: string;
  /** 0 while `starting`. */
  pid: number;
  state: ProcessState;
  exitCode: number | null;
  /** ISO 8601. */
  startedAt: string;
  endedAt: string | null;
  /** The directory of the output log, which `readOutput` decodes. */
  outputPath: string;
  /** False after `closeInput` and after exit. */
  isInputOpen: boolean;
  metadata: Record<string, string>;
}

export interface ProgramRequest {
  projectId: string | null;
  /** Only labels the record: `arguments` decides what runs. */
  mainClass: string;
  /** Everything after `java`: `buildJvmArguments`, class path, main class, program arguments. */
  arguments: string[];
  workingDirectory: string;
  /** Deleted when the process ends or fails to start, such as a snapshot of its classes. */
  temporaryDirectory?: string;
  /** The caller's own values, persisted in the record. */
  metadata?: Record<string, string>;
}

/** `stdin` is the echo of `writeInput`. */
export type OutputStream = 'stdout' | 'stderr' | 'stdin';

/** Whole characters of one stream. A chunk can start and end in the middle of a line. */
export interface OutputChunk {
  stream: OutputStream;
  text: string;
}

/** A cursor is a byte offset into a process's output log. Dropping old lines shifts no cursor. */
export interface OutputQuery {
  /** 0, or the previous page's `nextCursor`. */
  cursor: number;
  /** Reads as if the log ended here. With `skipToTail`, this pages backwards. */
  untilCursor?: number;
  maxBytes: number;
  /** When more than `maxBytes` follow `cursor`, skips to the newest lines that fit. */
  skipToTail?: boolean;
}

export interface OutputPage {
  chunks: OutputChunk[];
  /** Where `chunks` start. Greater than the query's `cursor` if output was dropped or skipped. */
  startCursor: number;
  /** Where `chunks` end. Less than `endCursor` if more output is available. */
  nextCursor: number;
  /** The start of the retained output. Greater than 0 once the 5 MB cap has dropped lines. */
  oldestCursor: number;
  endCursor: number;
}

export type ProcessEvent =
  /** A record was added or changed. All output is readable before the final state is reported. */
  | { type: 'changed'; record: ProcessRecord }
  | { type: 'removed'; processId: string }
  /** There is new output to read. The first event is immediate; then at most one per 50 ms. */
  | { type: 'output'; processId: string };

export type ServerName = 'tooling' | 'jshell';

export interface ServerOptions {
  /** Everything after `java`. */
  arguments: string[];
  /** Receives the body of each Content-Length frame. */
  onMessage: (json: string) => void;
  /** Called once, after the last message, also when `stop` caused the exit. */
  onExit: (exitCode: number) => void;
}

export interface ServerHandle {
  /** Queues one frame. Frames keep their order, and are dropped once the server has exited. */
  send(json: string): void;
  /** Closes stdin, sends SIGKILL if the server is alive 3 s later, and resolves after the exit. */
  stop(): Promise<void>;
  /** Sends SIGKILL, and resolves after the exit. */
  kill(): Promise<void>;
}

export type ForegroundTaskKind = 'clone' | 'resolve';

/** The foreground service shows these without JavaScript. */
export interface NotificationTexts {
  channelName: string;
  /** The title for 1 to `MAX_RUNNING_PROCESSES` running processes, in that order. */
  processCountTitles: string[];
  processHint: string;
  taskTitles: Record<ForegroundTaskKind, string>;
}

/**
 * The bundled JVM and the supervisor of its processes. Failures are `AppError`s; each method lists
 * its own codes, and any that takes a `processId` can reject with PROCESS_NOT_FOUND.
 */
export interface JavaRuntime {
  readonly directories: RuntimeDirectories;

  /**
   * Extracts the runtime if needed, reporting a `fraction` from 0 to 1. Later calls are cheap and
   * return current values, so call it before each start. LOW_STORAGE, RUNTIME_UNAVAILABLE.
   */
  prepare(onProgress?: (fraction: number) => void): Promise<RuntimeInfo>;

  /** Starts a stdio server, killing a previous one of that name. PROCESS_START_FAILED. */
  startServer(name: ServerName, options: ServerOptions): Promise<ServerHandle>;

  /**
   * Resolves with the record, which is never older than the events that have already been reported
   * for it. PROCESS_LIMIT_REACHED, PROCESS_START_FAILED.
   */
  startProgram(request: ProgramRequest): Promise<ProcessRecord>;
  /**
   * Sends SIGTERM to the program and its descendants, and SIGKILL 3 s later. Resolves once the
   * record has its final state, and at once if it already has.
   */
  stopProgram(processId: string): Promise<void>;
  /** Writes `text` as is, with no added line break, and echoes it. PROCESS_INPUT_CLOSED. */
  writeInput(processId: string, text: string): Promise<void>;
  /** Signals the end of input after all pending writes. */
  closeInput(processId: string): Promise<void>;
  readOutput(processId: string, query: OutputQuery): Promise<OutputPage>;
  /** Returns all records, oldest first. Call `subscribe` first so that no change is missed. */
  listProcesses(): Promise<ProcessRecord[]>;
  /** Deletes a finished process's record and output, if they exist. PROCESS_STILL_RUNNING. */
  removeProcess(processId: string): Promise<void>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (event: ProcessEvent) => void): () => void;

  setNotificationTexts(texts: NotificationTexts): void;
  /** Holds the foreground service until `task` settles, so that it survives backgrounding. */
  runForegroundTask<Result>(kind: ForegroundTaskKind, task: () => Promise<Result>): Promise<Result>;
}
