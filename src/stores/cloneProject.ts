import type { CloneRequest } from '@/lib/git/forms';
import type { Project } from '@/lib/projects/project';
import type { AppContainer } from './container';
import { createGitClient, runTransfer } from './gitClient';
import {
  checkNameIsUnused,
  publishStagedProject,
  runInStagingDirectory,
  type StagingOptions,
} from './stagedProject';

/** Clones a repository as a new project. A typed credential is saved once the clone succeeds. */
export async function cloneProject(
  container: AppContainer,
  { url, refNames, credential, projectName }: CloneRequest,
  options: StagingOptions,
): Promise<Project> {
  const { credentialStore, javaRuntime } = container.services;
  const git = container.get(createGitClient);
  await checkNameIsUnused(container, projectName);

  return runInStagingDirectory(container, async (directory) => {
    const head = await runTransfer(container, url, (savedCredential) =>
      javaRuntime.runForegroundTask('clone', () =>
        git.cloneRepository(
          { url, refNames, directory },
          { ...options, credential: credential ?? savedCredential },
        ),
      ),
    );
    if (credential) await credentialStore.saveCredential(credential);
    const fields = { name: projectName, gitRemote: url, currentRef: head.name };
    return publishStagedProject(container, directory, fields, options);
  });
}
