import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { realpathSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { REPOSITORY_ROOT, runScript } from '../scripts/support/commands';
import { startSampleRepository } from './git/sampleRepository';
import { buildOutdatedJars } from './javaBuild';
import { checkPrerequisites } from './prerequisites';
import { startDevServer } from './server/devServer';
import { startHostProcess } from './server/hostProcess';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

async function runPreview(): Promise<void> {
  const previewPort = Number(process.env.PORT || 8081);
  const gitPort = previewPort + 2;
  const dataDirectory = path.resolve(process.env.DEV_DATA_DIR || '.dev-data');
  checkPrerequisites();
  await checkPortIsFree(previewPort);
  await checkPortIsFree(gitPort);
  buildOutdatedJars();

  const host = await startHostProcess(dataDirectory, path.join(dataDirectory, 'cds'));
  host.client.callProcedure('createCdsArchives', []);
  const devServer = await startDevServer({
    host: host.client,
    dataDirectory: realpathSync(dataDirectory),
    previewPort,
  });
  const sampleRepository = await startSampleRepository({
    directory: path.join(dataDirectory, 'git'),
    port: gitPort,
  });
  console.log(`Projects are in ${host.directories.projects}\n${sampleRepository.description}`);

  const metro = startMetro(previewPort, { url: devServer.url, directories: host.directories });
  const metroExit = once(metro, 'exit');
  const stopSignal = new Promise((resolve) =>
    STOP_SIGNALS.forEach((name) => process.on(name, resolve)),
  );
  await Promise.race([metroExit, host.exit, stopSignal]);

  metro.kill();
  devServer.close();
  await Promise.all([metroExit, host.stop(), sampleRepository.close()]);
  process.exitCode = metro.exitCode ?? 0;
}

/** Expo would move to another port, whose origin the dev server rejects. */
async function checkPortIsFree(port: number): Promise<void> {
  const probe = createServer();
  try {
    await once(probe.listen(port, 'localhost'), 'listening');
  } catch {
    throw new Error(
      `Port ${port} is not available. The preview uses PORT (8081 by default) and PORT + 2.`,
    );
  }
  await once(probe.close(), 'close');
}

function startMetro(port: number, devServerConfiguration: object): ChildProcess {
  return spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--web',
      '--localhost',
      '--port',
      String(port),
    ],
    {
      cwd: REPOSITORY_ROOT,
      stdio: 'inherit',
      env: {
        ...process.env,
        // The preview needs no Expo account, version check or desktop debugger.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_DEV_SERVER: JSON.stringify(devServerConfiguration),
      },
    },
  );
}

runScript(runPreview);
