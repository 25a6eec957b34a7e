import { AppError, hasErrorCode, toAppError } from '@/lib/errors';
import { createFailure, type Evaluation } from '@/lib/jshell/entry';
import { buildJvmArguments, type JvmLocale } from '@/lib/jvm/buildJvmArguments';
import type { JavaRuntime, ServerHandle } from '../javaRuntime';
import { defineNotification, defineRequest } from '../rpc/protocol';
import { RpcConnection } from '../rpc/RpcConnection';

/** `source` is `typedText` with the semicolon that it may lack. */
export interface SplitSnippet {
  typedText: string;
  source: string;
}

/** `isComplete` is false when text that needs more lines follows `snippets`. */
interface SplitInput {
  snippets: SplitSnippet[];
  isComplete: boolean;
}

/** Each suggestion replaces the text from `startOffset` to the cursor. */
export interface Completions {
  startOffset: number;
  suggestions: string[];
}

interface SessionOptions {
  locale: JvmLocale;
  heapMb: number;
  onOutput: (text: string) => void;
  onExit: () => void;
}

/** javac shares the heap with the snippets. */
const COMPILER_HEAP_MB = 96;
const STOP_TIMEOUT_MS = 3000;

const splitRequest = defineRequest<{ source: string }, SplitInput>('jshell/split');
const evaluateRequest = defineRequest<{ source: string }, Evaluation>('jshell/evaluate');
const completeRequest = defineRequest<{ source: string }, Completions>('jshell/complete');
const outputNotification = defineNotification<{ text: string }>('jshell/output');

/** One JShell process, and with it one set of variables. */
export class JShellSession {
  private readonly connection: RpcConnection;
  private readonly server: ServerHandle;

  private constructor(connection: RpcConnection, server: ServerHandle) {
    this.connection = connection;
    this.server = server;
  }

  /** Resolves when the session can evaluate snippets. */
  static async start(
    javaRuntime: JavaRuntime,
    { locale, heapMb, onOutput, onExit }: SessionOptions,
  ): Promise<JShellSession> {
    const runtime = await javaRuntime.prepare();
    const connection = new RpcConnection({
      sendMessage: (json) => server.send(json),
      onNotification: (method, params) => {
        if (method === outputNotification.method) onOutput((params as { text: string }).text);
      },
    });
    const options = { kind: 'jshell', locale, heapMb: heapMb + COMPILER_HEAP_MB } as const;
    const server = await javaRuntime.startServer('jshell', {
      arguments: [...buildJvmArguments(runtime, options), '-jar', runtime.toolingJar, '--jshell'],
      onMessage: (json) => connection.receiveMessage(json),
      onExit: (exitCode) => {
        onExit();
        connection.close(
          new AppError('JSHELL_EXITED', `JShell exited with code ${exitCode}`, { exitCode }),
        );
      },
    });
    const session = new JShellSession(connection, server);
    await session.splitInput('');
    return session;
  }

  splitInput(source: string): Promise<SplitInput> {
    return this.connection.request(splitRequest, { source });
  }

  /** `source` is the text before the cursor. */
  findCompletions(source: string, signal: AbortSignal): Promise<Completions> {
    return this.connection.request(completeRequest, { source }, { signal });
  }

  /**
   * Describes every outcome as an evaluation, also one that ends the process. Aborting `signal`
   * stops the snippet, and kills the process if the snippet is still running 3 s later.
   */
  async evaluateSnippet(source: string, signal: AbortSignal): Promise<Evaluation> {
    let killTimer: ReturnType<typeof setTimeout> | undefined;
    const scheduleKill = (): void => {
      killTimer = setTimeout(() => void this.kill(), STOP_TIMEOUT_MS);
    };
    signal.addEventListener('abort', scheduleKill);
    try {
      return await this.connection.request(evaluateRequest, { source }, { signal });
    } catch (error) {
      return await this.recoverFromError(toAppError(error), signal.aborted);
    } finally {
      signal.removeEventListener('abort', scheduleKill);
      clearTimeout(killTimer);
    }
  }

  kill(): Promise<void> {
    return this.server.kill();
  }

  private async recoverFromError(error: AppError, wasStopped: boolean): Promise<Evaluation> {
    if (hasErrorCode(error, 'CANCELLED')) return createFailure({ code: 'stopped' });
    if (hasErrorCode(error, 'JSHELL_EXITED')) {
      const exitCode = Number(error.details.exitCode);
      return createFailure(wasStopped ? { code: 'killed' } : { code: 'exited', exitCode });
    }
    if (hasErrorCode(error, 'JSHELL_HEAP_EXHAUSTED')) {
      await this.kill();
      return createFailure({ code: 'heapExhausted' });
    }
    return { result: error.message, isError: true, notices: [] };
  }
}
