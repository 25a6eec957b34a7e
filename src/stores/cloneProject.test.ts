import { randomBytes } from 'node:crypto';
import { statSync } from 'node:fs';
import path from 'node:path';
import { createToolingGitClient } from '@/api/tooling/git';
import { runGit } from '../../dev/git/runGit';
import { startNodeRuntime } from '../../dev/services/nodeRuntime';
import {
  listCreatedDirectories,
  startRemote,
  startServer,
  submitClone,
} from '../../test/git/remotes';
import { registerCleanup } from '../../test/support/cleanup';
import { createTemporaryDirectory } from '../../test/support/files';
import {
  addTestProject,
  createTestContainer,
  type TestContainer,
} from '../../test/support/testContainer';
import { waitUntil } from '../../test/support/waitUntil';
import { createBuildModelStore } from './buildModelStore';
import { createWorkspaceStore } from './workspaceStore';

let container: TestContainer;

beforeEach(async () => {
  container = await createTestContainer();
});

/** Returns the URL of a remote that stops sending in the middle of the pack. */
async function startStallingRemote() {
  const files = Array.from({ length: 20 }, (_, index) => [`${index}.bin`, randomBytes(50_000)]);
  const remote = await startRemote(Object.fromEntries(files));
  let dropConnection = () => {};
  const origin = await startServer((request, response) => {
    const write = response.write.bind(response);
    response.write = (chunk) => request.socket.bytesWritten > 300_000 || write(chunk);
    const end = response.end.bind(response);
    response.end = () => (request.socket.bytesWritten > 300_000 ? response : end());
    dropConnection = () => request.socket.destroy();
    remote.listener(request, response);
  });
  return { url: `${origin}/${remote.repositoryPath}`, dropConnection: () => dropConnection() };
}

async function readFailure(clone: Promise<unknown>) {
  const { code } = await clone.catch((error) => error);
  return { code, directories: listCreatedDirectories(container) };
}

describe('a successful clone', () => {
  test('records the remote, the branch and the build type', async () => {
    const { url } = await startRemote({ 'pom.xml': '<project/>' });

    expect(await submitClone(container, { url })).toMatchObject({
      name: 'chess',
      buildType: 'maven',
      gitRemote: url,
      currentRef: 'main',
    });
  });

  test('reports the objects received out of the total', async () => {
    const { url } = await startRemote();
    const onProgress = jest.fn();

    await submitClone(container, { url }, { onProgress });

    expect(onProgress).toHaveBeenCalledWith({ task: 'receivingObjects', completed: 4, total: 4 });
  });

  test('checks out the branch of a browser link to a directory', async () => {
    const remote = await startRemote();
    remote.pushFiles({ 'src/Fix.java': '' }, 'fix/rounding');

    const url = remote.url.replace('.git', '/tree/fix/rounding/src');
    const { rootPath } = await submitClone(container, { url });

    expect(runGit(rootPath, 'status', '--short', '--branch')).toBe(
      '## fix/rounding...origin/fix/rounding',
    );
  });

  test('starts an empty repository on main', async () => {
    const { url } = await startRemote({});

    expect(await submitClone(container, { url })).toMatchObject({ currentRef: 'main' });
  });

  test('lets the user choose among build files in subdirectories', async () => {
    const { url } = await startRemote({ 'complete/pom.xml': '', 'initial/pom.xml': '' });

    const project = await submitClone(
      container,
      { url },
      { chooseBuild: async (choices) => choices[1] },
    );

    expect(project).toMatchObject({ buildType: 'maven', buildRoot: 'initial' });
  });

  test('derives the source root from package declarations', async () => {
    const { url } = await startRemote({ 'games/chess/Main.java': 'package games.chess;' });
    const project = await submitClone(container, { url });

    await container.get(createWorkspaceStore).getState().openProject(project.id);

    const model = await container.get(createBuildModelStore).getState().waitUntilConfigured();
    expect(model.modules[0].sourceRoots).toEqual(['']);
  });

  test('includes an 80 MB blob', async () => {
    const size = 80 * 1024 * 1024;
    const { url } = await startRemote({ 'video.bin': Buffer.alloc(size, randomBytes(1000)) });

    const { rootPath } = await submitClone(container, { url });

    expect(statSync(path.join(rootPath, 'video.bin')).size).toBe(size);
  });
});

describe('a failed clone names the cause and leaves no directory', () => {
  test('when the repository is missing', async () => {
    const url = (await startRemote()).url.replace('chess', 'checkers');

    const failure = await readFailure(submitClone(container, { url }));

    expect(failure).toEqual({ code: 'GIT_REPOSITORY_NOT_FOUND', directories: [] });
  });

  test('when the URL is a web page', async () => {
    const origin = await startServer((_request, response) => response.end('<html></html>'));

    const failure = await readFailure(submitClone(container, { url: `${origin}/team/chess` }));

    expect(failure).toEqual({ code: 'GIT_REPOSITORY_NOT_FOUND', directories: [] });
  });

  test('when the branch is missing', async () => {
    const { url } = await startRemote();

    const failure = await readFailure(submitClone(container, { url, branch: 'missing' }));

    expect(failure).toEqual({ code: 'GIT_REF_NOT_FOUND', directories: [] });
  });

  test("when the remote's default branch was never pushed", async () => {
    const { url, pushFiles } = await startRemote({});
    pushFiles({ 'notes.txt': '' }, 'trunk');

    const failure = await readFailure(submitClone(container, { url }));

    expect(failure).toEqual({ code: 'GIT_NO_DEFAULT_BRANCH', directories: [] });
  });

  test('when storage is low', async () => {
    container.services.createGitClient = (tooling) =>
      createToolingGitClient(tooling, Number.MAX_SAFE_INTEGER);
    const { url } = await startRemote();

    const failure = await readFailure(submitClone(container, { url }));

    expect(failure).toEqual({ code: 'LOW_STORAGE', directories: [] });
  });

  test('when the user cancels a stalled download', async () => {
    const { url } = await startStallingRemote();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    const failure = await readFailure(submitClone(container, { url }, options));

    expect(failure).toEqual({ code: 'CANCELLED', directories: [] });
  });

  test('when the connection drops', async () => {
    const { url, dropConnection } = await startStallingRemote();

    const failure = await readFailure(
      submitClone(container, { url }, { onProgress: dropConnection }),
    );

    expect(failure).toEqual({ code: 'GIT_CONNECTION_LOST', directories: [] });
  });

  test('when the phone goes offline during the download', async () => {
    const { url, dropConnection } = await startStallingRemote();
    function goOffline() {
      container.services.networkMonitor.setOnline(false);
      dropConnection();
    }

    const failure = await readFailure(submitClone(container, { url }, { onProgress: goOffline }));

    expect(failure).toEqual({ code: 'OFFLINE', directories: [] });
  });

  test('when the app is killed and launched again', async () => {
    const { url } = await startStallingRemote();
    const dataDirectory = createTemporaryDirectory();
    const { javaRuntime, fileSystem, hostPid, dispose } = await startNodeRuntime({ dataDirectory });
    registerCleanup(dispose);
    const killedApp = await createTestContainer({ ...container.services, javaRuntime, fileSystem });
    const onProgress = jest.fn().mockImplementationOnce(() => process.kill(hostPid, 'SIGKILL'));
    await Promise.allSettled([submitClone(killedApp, { url }, { onProgress })]);
    expect(listCreatedDirectories(killedApp)).toHaveLength(1);

    registerCleanup((await startNodeRuntime({ dataDirectory })).dispose);

    await waitUntil(() => listCreatedDirectories(killedApp).length === 0);
  });

  test('when the tooling server is killed', async () => {
    const { url } = await startStallingRemote();
    const { results } = jest.spyOn(container.services.javaRuntime, 'startServer').mock;
    const killServer = async () => (await results[0].value).kill();

    const failure = await readFailure(submitClone(container, { url }, { onProgress: killServer }));

    expect(failure).toEqual({ code: 'TOOLING_SERVER_STOPPED', directories: [] });
  });

  test('when the target exists', async () => {
    const { url } = await startRemote();
    await addTestProject(container, { 'notes.txt': '' }, { name: 'Chess' });

    const failure = await readFailure(submitClone(container, { url }));

    expect(failure).toEqual({ code: 'TARGET_EXISTS', directories: ['Chess'] });
  });
});
