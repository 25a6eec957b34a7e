import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';
import type { RuntimeDirectories } from '@/lib/jvm/runtimeInfo';
import { getJdkCommand } from '../../scripts/support/commands';
import { HOST_JAR, TOOLING_JAR } from '../javaBuild';
import { HostClient } from '../services/hostServices';

export interface HostProcess {
  pid: number;
  client: HostClient;
  directories: RuntimeDirectories;
  /** Resolves once the host, and with it every JVM that it started, has exited. */
  exit: Promise<void>;
  stop(): Promise<void>;
}

const HOST_JVM_ARGUMENTS = [
  '-Xms16m',
  '-Xmx1g',
  '-XX:+UseSerialGC',
  '-XX:TieredStopAtLevel=1',
  '-XX:-UsePerfData',
  '-Xlog:disable',
];

/** Starts dev/host, which exits when its stdin closes, so it never outlives this process. */
export async function startHostProcess(
  dataDirectory: string,
  cdsDirectory: string,
  packageDirectory?: string,
): Promise<HostProcess> {
  const missingJar = [HOST_JAR, TOOLING_JAR].find((jar) => !existsSync(jar));
  if (missingJar) {
    throw new Error(
      `${missingJar} is missing; run \`npm run build:host && npm run build:tooling\``,
    );
  }

  const child = spawn(
    getJdkCommand('java'),
    [
      ...HOST_JVM_ARGUMENTS,
      '-cp',
      HOST_JAR,
      'dev.cortado.host.RuntimeHost',
      dataDirectory,
      cdsDirectory,
      packageDirectory ?? TOOLING_JAR,
    ],
    // The locale decides how the JVM encodes file names.
    { stdio: ['pipe', 'pipe', 'inherit'], env: { ...process.env, LC_ALL: 'C.UTF-8' } },
  );
  await once(child, 'spawn');

  const client = new HostClient((json) => {
    if (child.stdin.writable) child.stdin.write(`${json}\n`);
  });
  createInterface({ input: child.stdout }).on('line', (line) => client.receiveMessage(line));
  child.stdin.on('error', (error) =>
    client.close(`The runtime host's stdin failed: ${error.message}`),
  );
  const exit = once(child, 'close').then(([exitCode, signal]) =>
    client.close(`The runtime host exited with ${signal ?? `code ${exitCode}`}`),
  );

  return {
    pid: Number(child.pid),
    client,
    directories: await client.callFunction('getDirectories'),
    exit,
    stop: () => {
      child.stdin.end();
      return exit;
    },
  };
}
