import { buildMavenCommand } from '@/lib/maven/mavenCommand';
import { joinPath } from '@/lib/paths';
import { splitCommandLine } from '@/lib/processes/commandLine';
import { createBuildModelStore } from './buildModelStore';
import type { AppContainer } from './container';
import { createDocumentsStore } from './documentsStore';
import { createPanelStore } from './panelStore';
import { createProcessStore, isRunning } from './processStore';
import { createProjectsStore, getActiveProject } from './projectsStore';

export interface MavenGoalRunner {
  /** Starts the bundled Maven with the goals and options in `commandLine`, and shows its output. */
  runGoals(commandLine: string): Promise<void>;
}

export function createMavenGoalRunner(container: AppContainer): MavenGoalRunner {
  const { javaRuntime, networkMonitor } = container.services;

  // A goal can generate sources and download libraries, and neither causes a file event.
  const unsubscribe = javaRuntime.subscribe((event) => {
    if (
      event.type !== 'changed' ||
      event.record.metadata.tool !== 'maven' ||
      isRunning(event.record)
    )
      return;
    if (event.record.projectId === container.get(createProjectsStore).getState().activeProjectId) {
      void container.get(createBuildModelStore).getState().reloadModel();
    }
  });
  container.onDispose(unsubscribe);

  return {
    async runGoals(commandLine) {
      const project = getActiveProject(container);
      await container.get(createDocumentsStore).getState().saveAll();
      const { mavenHome } = await javaRuntime.prepare();
      const buildDirectory = joinPath(project.rootPath, project.buildRoot);
      const offlineOption = (await networkMonitor.isOnline()) ? [] : ['--offline'];
      await container
        .get(createProcessStore)
        .getState()
        .startProcess({
          projectId: project.id,
          mainClass: `mvn ${commandLine}`,
          workingDirectory: buildDirectory,
          jvmKind: 'maven',
          javaArguments: buildMavenCommand(mavenHome, buildDirectory, [
            ...offlineOption,
            ...splitCommandLine(commandLine),
          ]),
          metadata: { tool: 'maven' },
        });
      container.get(createPanelStore).getState().showPanel('run');
    },
  };
}
