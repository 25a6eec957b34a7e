import type { JavaRuntime } from '@/api/javaRuntime';
import { buildJvmArguments } from '@/lib/jvm/buildJvmArguments';
import { startNodeRuntime } from '../../dev/services/nodeRuntime';
import { registerCleanup } from './cleanup';
import { writeFiles } from './files';

/** Starts the runtime services alone, without the app's stores. */
export async function startTestRuntime(...options: Parameters<typeof startNodeRuntime>) {
  const runtime = await startNodeRuntime(...options);
  registerCleanup(runtime.dispose);
  return runtime;
}

/** Runs `java` with a program's flags and `javaArguments` until it ends, and returns its output. */
export async function runProgram(
  javaRuntime: JavaRuntime,
  javaArguments: string[],
  jvmOptions = {},
) {
  const flags = buildJvmArguments(await javaRuntime.prepare(), {
    kind: 'program',
    locale: 'en',
    heapMb: 128,
    ...jvmOptions,
  });
  const exit = waitForNextExit(javaRuntime);
  const { id } = await javaRuntime.startProgram({
    projectId: null,
    mainClass: 'Main',
    arguments: [...flags, ...javaArguments],
    workingDirectory: javaRuntime.directories.temporary,
  });
  await exit;
  const { chunks } = await javaRuntime.readOutput(id, { cursor: 0, maxBytes: 100_000 });
  return chunks.map((chunk) => chunk.text).join('');
}

export function runSourceProgram(javaRuntime: JavaRuntime, statements: string, jvmOptions = {}) {
  const source = `class Main { public static void main(String[] args) throws Exception { ${statements} } }`;
  writeFiles(javaRuntime.directories.temporary, { 'Main.java': source });
  return runProgram(javaRuntime, ['-XX:TieredStopAtLevel=1', 'Main.java'], jvmOptions);
}

function waitForNextExit(javaRuntime: JavaRuntime) {
  return new Promise<void>((resolve) => {
    const unsubscribe = javaRuntime.subscribe((event) => {
      if (event.type !== 'changed' || event.record.endedAt === null) return;
      unsubscribe();
      resolve();
    });
  });
}
