import type { FileSystem } from '@/api/fileSystem';
import type { JavaRuntime } from '@/api/javaRuntime';
import { defineNotification, defineRequest } from '@/api/rpc/protocol';
import { RpcConnection } from '@/api/rpc/RpcConnection';
import { createFileSystem } from '@/api/runtime/createFileSystem';
import { createJavaRuntime } from '@/api/runtime/createJavaRuntime';
import type { RuntimeEvent } from '@/api/runtime/runtimeModule';
import { Emitter } from '@/lib/Emitter';
import { AppError } from '@/lib/errors';
import type { RuntimeDirectories } from '@/lib/jvm/runtimeInfo';

export interface HostServices {
  javaRuntime: JavaRuntime;
  fileSystem: FileSystem;
}

const SIGKILL_EXIT_CODE = 137;

/** Calls the functions of dev/host, which are those of the native module, over any channel. */
export class HostClient {
  readonly events = new Emitter<RuntimeEvent>();
  private readonly connection: RpcConnection;
  private readonly serverIds = new Set<string>();

  constructor(sendMessage: (json: string) => void) {
    this.connection = new RpcConnection({
      sendMessage,
      onNotification: (_method, event) => this.events.emit(event as RuntimeEvent),
    });
  }

  callFunction<Result>(name: string, params: unknown[] = []): Promise<Result> {
    if (name === 'startServer') this.serverIds.add(String(params[0]));
    return this.connection.request(defineRequest<unknown[], Result>(name), params);
  }

  callProcedure(name: string, params: unknown[]): void {
    this.connection.notify(defineNotification<unknown[]>(name), params);
  }

  receiveMessage(json: string): void {
    this.connection.receiveMessage(json);
  }

  /** Rejects pending and later calls, and reports every server as killed. */
  close(reason: string): void {
    this.connection.close(new AppError('HOST_DISCONNECTED', reason));
    for (const serverId of this.serverIds) {
      this.events.emit({ type: 'serverExit', serverId, exitCode: SIGKILL_EXIT_CODE });
    }
  }
}

/** Builds the services with the code that the phone uses, on the host in place of the module. */
export function createHostServices(
  client: HostClient,
  directories: RuntimeDirectories,
): HostServices {
  function bindFunction<Result>(name: string): (...params: unknown[]) => Promise<Result> {
    return (...params) => client.callFunction(name, params);
  }
  function bindProcedure(name: string): (...params: unknown[]) => void {
    return (...params) => client.callProcedure(name, params);
  }

  return {
    javaRuntime: createJavaRuntime({
      getDirectories: () => directories,
      addListener: (_name, listener) => ({ remove: client.events.subscribe(listener) }),
      prepare: bindFunction('prepare'),
      startServer: bindFunction('startServer'),
      sendToServer: bindProcedure('sendToServer'),
      stopServer: bindProcedure('stopServer'),
      killServer: bindProcedure('killServer'),
      startProgram: bindFunction('startProgram'),
      stopProgram: bindFunction('stopProgram'),
      writeInput: bindFunction('writeInput'),
      closeInput: bindFunction('closeInput'),
      readOutput: bindFunction('readOutput'),
      listProcesses: bindFunction('listProcesses'),
      removeProcess: bindFunction('removeProcess'),
      // A workstation keeps processes running without a foreground service.
      setNotificationTexts: () => {},
      setForegroundTask: () => {},
    }),
    fileSystem: createFileSystem(
      {
        listDirectory: bindFunction('listDirectory'),
        getFileEntry: bindFunction('getFileEntry'),
        createFile: bindFunction('createFile'),
        move: bindFunction('move'),
        deleteTree: bindFunction('deleteTree'),
        readTextFile: bindFunction('readTextFile'),
        stageText: bindFunction('stageText'),
        replaceWithStagedText: bindFunction('replaceWithStagedText'),
      },
      {
        createDirectory: bindFunction('createDirectory'),
        getFileHash: bindFunction('getFileHash'),
      },
    ),
  };
}
