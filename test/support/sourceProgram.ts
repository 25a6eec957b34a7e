import path from 'node:path';
import type { AppContainer } from '@/stores/container';
import { createProcessStore } from '@/stores/processStore';
import { createTemporaryDirectory, writeFiles } from './files';
import { renderProgram } from './programs';

/** Runs `statements` through the launcher's source-file mode, which needs no tooling server. */
export function startSourceProgram(
  container: AppContainer,
  statements: string,
  projectId = 'first',
) {
  const workingDirectory = createTemporaryDirectory();
  writeFiles(workingDirectory, { 'Main.java': renderProgram(statements) });
  return container
    .get(createProcessStore)
    .getState()
    .startProcess({
      projectId,
      mainClass: 'Main',
      workingDirectory,
      javaArguments: ['-XX:TieredStopAtLevel=1', path.join(workingDirectory, 'Main.java')],
    });
}
