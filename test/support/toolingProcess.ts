import type { JavaRuntime } from '@/api/javaRuntime';
import { defineRequest } from '@/api/rpc/protocol';
import { RpcConnection } from '@/api/rpc/RpcConnection';
import { compileRequest } from '@/api/tooling/build';
import { AppError } from '@/lib/errors';
import { buildJvmArguments } from '@/lib/jvm/buildJvmArguments';
import { toFileUri } from '@/lib/paths';

/** Starts a tooling server and builds the plain project in `projectDirectory` with it. */
export async function compileWithNewServer(
  javaRuntime: JavaRuntime,
  projectDirectory: string,
  extraFlags: string[] = [],
) {
  const runtime = await javaRuntime.prepare();
  const flags = buildJvmArguments(runtime, { kind: 'tooling', locale: 'en' });
  const connection = new RpcConnection({
    sendMessage: (json) => server.send(json),
    onNotification: () => {},
  });
  const server = await javaRuntime.startServer('tooling', {
    arguments: [...flags, ...extraFlags, '-jar', runtime.toolingJar],
    onMessage: (json) => connection.receiveMessage(json),
    onExit: (exitCode) =>
      connection.close(new AppError('TOOLING_SERVER_STOPPED', `Exit code ${exitCode}`)),
  });

  await connection.request(defineRequest('initialize'), { rootUri: toFileUri(projectDirectory) });
  const { success, diagnostics } = await connection.request(compileRequest, {});
  if (!success) throw new Error(`The build failed: ${JSON.stringify(diagnostics)}`);
}
