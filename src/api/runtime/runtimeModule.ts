import type { RuntimeDirectories, RuntimeInfo } from '@/lib/jvm/runtimeInfo';
import type { FileEntry, FileVersion, TextEncoding, TextFile } from '../fileSystem';
import type {
  ForegroundTaskKind,
  NotificationTexts,
  OutputPage,
  ProcessEvent,
  ProcessRecord,
  ProgramRequest,
  ServerName,
} from '../javaRuntime';

export type RuntimeEvent =
  | ProcessEvent
  | { type: 'extractionProgress'; fraction: number }
  | { type: 'serverMessage'; serverId: string; json: string }
  | { type: 'serverExit'; serverId: string; exitCode: number };

interface NativeProgramRequest extends Omit<Required<ProgramRequest>, 'temporaryDirectory'> {
  temporaryDirectory: string | null;
}

/** The process functions of `JavaRuntimeModule.kt`. Rejections carry a string `code`. */
export interface ProcessModule {
  getDirectories(): RuntimeDirectories;
  addListener(name: 'onEvent', listener: (event: RuntimeEvent) => void): { remove(): void };
  prepare(): Promise<RuntimeInfo>;

  startServer(serverId: string, name: ServerName, jvmArguments: string[]): Promise<void>;
  sendToServer(serverId: string, json: string): void;
  stopServer(serverId: string): void;
  killServer(serverId: string): void;

  startProgram(request: NativeProgramRequest): Promise<ProcessRecord>;
  stopProgram(processId: string): Promise<void>;
  writeInput(processId: string, text: string): Promise<void>;
  closeInput(processId: string): Promise<void>;
  readOutput(
    processId: string,
    cursor: number,
    untilCursor: number,
    maxBytes: number,
    skipToTail: boolean,
  ): Promise<OutputPage>;
  listProcesses(): Promise<ProcessRecord[]>;
  removeProcess(processId: string): Promise<void>;

  setNotificationTexts(texts: NotificationTexts): void;
  setForegroundTask(kind: ForegroundTaskKind | null): void;
}

/** The file functions of `JavaRuntimeModule.kt`. Rejections carry a string `code`. */
export interface FileModule {
  listDirectory(path: string): Promise<FileEntry[]>;
  getFileEntry(path: string): Promise<FileEntry | null>;
  createFile(path: string, text: string): Promise<void>;
  move(sourcePath: string, targetPath: string): Promise<void>;
  deleteTree(path: string): Promise<void>;
  readTextFile(path: string, encoding: TextEncoding): Promise<TextFile>;
  /** Appends to the staged file `stagedId`, or to a new one if that is null, and returns its id. */
  stageText(stagedId: string | null, text: string): Promise<string>;
  replaceWithStagedText(
    stagedId: string,
    path: string,
    expectedHash: string | null,
  ): Promise<FileVersion>;
}
