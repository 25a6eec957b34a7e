import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { HOST_JAR } from '../javaBuild';
import { startHostProcess } from '../server/hostProcess';
import { createHostServices, type HostServices } from './hostServices';

interface NodeRuntimeOptions {
  dataDirectory?: string;
  /** The output of `scripts/packageRuntime.ts`, to use in place of the workstation's JDK. */
  packageDirectory?: string;
}

export interface NodeRuntime extends HostServices {
  /** The process that stands in for the Android app's. */
  hostPid: number;
  /** Creates the CDS archives that a phone has, unless they exist. Takes several seconds. */
  createCdsArchives(): Promise<void>;
  /** Ends the host and every JVM that it started, and deletes a temporary data directory. */
  dispose(): Promise<void>;
}

/** The archives for the workstation's JDK are created once per build of the tooling jar. */
const SHARED_CDS_DIRECTORY = path.join(path.dirname(HOST_JAR), 'cds');

/** Starts the real supervisor for a test or a benchmark, by default in a temporary directory. */
export async function startNodeRuntime(options: NodeRuntimeOptions = {}): Promise<NodeRuntime> {
  const dataDirectory = options.dataDirectory ?? (await mkdtemp(path.join(tmpdir(), 'cortado-')));
  const cdsDirectory = options.packageDirectory
    ? path.join(dataDirectory, 'cds')
    : SHARED_CDS_DIRECTORY;
  const host = await startHostProcess(dataDirectory, cdsDirectory, options.packageDirectory);
  return {
    ...createHostServices(host.client, host.directories),
    hostPid: host.pid,
    createCdsArchives: () => host.client.callFunction('createCdsArchives'),
    dispose: async () => {
      await host.stop();
      if (!options.dataDirectory) await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}
