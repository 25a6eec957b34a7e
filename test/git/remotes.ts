import { readdirSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import path from 'node:path';
import { cloneFormSchema, type CloneFormValues } from '@/lib/git/forms';
import { cloneProject } from '@/stores/cloneProject';
import type { AppContainer } from '@/stores/container';
import type { StagingOptions } from '@/stores/stagedProject';
import { createGitListener } from '../../dev/git/gitHttpServer';
import { commitAll, runGit } from '../../dev/git/runGit';
import { startLoopbackServer } from '../../dev/loopbackServer';
import { registerCleanup } from '../support/cleanup';
import { createTemporaryDirectory, writeFiles, type FileContents } from '../support/files';
import { addTestProject } from '../support/testContainer';

export const MAIN_FILE = { 'src/Main.java': 'class Main {}\n' };

/** Returns the origin of a loopback server that stops after the test. */
export async function startServer(listener: RequestListener) {
  const { origin, close } = await startLoopbackServer(listener);
  registerCleanup(close);
  return origin;
}

/** Serves a repository named `chess`, with `files` on `main`, through `git http-backend`. */
export async function startRemote(files: FileContents = MAIN_FILE, { isPrivate = false } = {}) {
  const rootDirectory = createTemporaryDirectory();
  const workTree = createTemporaryDirectory();
  const repositoryPath = `${isPrivate ? 'private' : 'team'}/chess.git`;
  const gitDirectory = path.join(rootDirectory, repositoryPath);
  runGit(rootDirectory, 'init', '--bare', '--initial-branch=main', repositoryPath);
  runGit(workTree, 'init');

  /** Commits from another clone, on top of the previous call's commit. */
  function pushFiles(newFiles: FileContents, branch = 'main') {
    writeFiles(workTree, newFiles);
    commitAll(workTree, 'Update the files');
    runGit(workTree, 'push', gitDirectory, `HEAD:refs/heads/${branch}`);
  }

  if (Object.keys(files).length > 0) pushFiles(files);
  const listener = createGitListener(rootDirectory);
  const url = `${await startServer(listener)}/${repositoryPath}`;
  return { url, host: new URL(url).host, repositoryPath, gitDirectory, listener, pushFiles };
}

/** Records a clone of `remote` that Git made, so that the test needs no JVM. */
export function addClonedProject(
  container: AppContainer,
  remote: { url: string; gitDirectory: string },
) {
  const { projects } = container.services.javaRuntime.directories;
  runGit(projects, 'clone', remote.gitDirectory);
  runGit(path.join(projects, 'chess'), 'remote', 'set-url', 'origin', remote.url);
  return addTestProject(container, {}, { name: 'chess' });
}

/** Clones as the Clone screen does when its form holds `values`. */
export function submitClone(
  container: AppContainer,
  values: Partial<CloneFormValues>,
  options: Partial<StagingOptions> = {},
) {
  const emptyValues = { branch: '', username: '', token: '', projectName: '' };
  return cloneProject(container, cloneFormSchema.parse({ ...emptyValues, ...values }), {
    chooseBuild: () => Promise.reject(new Error('chooseBuild was not expected')),
    ...options,
  });
}

/** Returns everything in the projects directory and the staging directory. */
export function listCreatedDirectories(container: AppContainer) {
  const { projects, staging } = container.services.javaRuntime.directories;
  return [...readdirSync(projects), ...readdirSync(staging)];
}
