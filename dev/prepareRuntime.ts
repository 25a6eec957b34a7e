/** Builds the outdated jars and their CDS archives, which tests and benchmarks then share. */
import { runScript } from '../scripts/support/commands';
import { buildOutdatedJars } from './javaBuild';
import { startNodeRuntime } from './services/nodeRuntime';

runScript(async () => {
  buildOutdatedJars();
  const runtime = await startNodeRuntime();
  await runtime.createCdsArchives();
  await runtime.dispose();
});
