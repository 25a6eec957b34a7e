import AsyncStorage from '@react-native-async-storage/async-storage';
import { readdirSync, readFileSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import path from 'node:path';
import { TEST_LOGIN } from '../../dev/git/gitHttpServer';
import { startRemote, startServer, submitClone } from '../../test/git/remotes';
import { createTestContainer, type TestContainer } from '../../test/support/testContainer';
import { createGitOperations } from './GitOperations';
import { createWorkspaceStore } from './workspaceStore';

let container: TestContainer;
let remote: Awaited<ReturnType<typeof startRemote>>;

beforeEach(async () => {
  container = await createTestContainer();
  remote = await startRemote(undefined, { isPrivate: true });
});

const requestLogin: RequestListener = (_request, response) => {
  response.writeHead(401, { 'WWW-Authenticate': 'Basic realm="Git"' }).end();
};

test('saves the token of a successful clone for its host', async () => {
  await submitClone(container, { url: remote.url, ...TEST_LOGIN });

  expect(await container.services.credentialStore.getCredential(remote.host)).toMatchObject(
    TEST_LOGIN,
  );
});

test('uses the saved token when none is typed', async () => {
  await container.services.credentialStore.saveCredential({
    remoteHost: remote.host,
    ...TEST_LOGIN,
  });

  expect(await submitClone(container, { url: remote.url })).toMatchObject({ name: 'chess' });
});

test('does not save a rejected token', async () => {
  const clone = submitClone(container, { url: remote.url, ...TEST_LOGIN, token: 'expired' });

  await expect(clone).rejects.toMatchObject({ code: 'GIT_AUTHENTICATION_FAILED' });
  expect(await container.services.credentialStore.getCredential(remote.host)).toBeNull();
});

test('writes the token to no file and no stored record', async () => {
  const project = await submitClone(container, { url: remote.url, ...TEST_LOGIN });
  await container.get(createWorkspaceStore).getState().openProject(project.id);
  const userInfo = `${TEST_LOGIN.username}:${TEST_LOGIN.token}`;
  await container.get(createGitOperations).setRemoteUrl(remote.url.replace('//', `//${userInfo}@`));
  await container.get(createGitOperations).fetchRefs();
  await container.get(createGitOperations).pushBranch();

  const dataDirectory = path.dirname(container.services.javaRuntime.directories.projects);
  const fileTexts = readdirSync(dataDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), 'latin1'));
  const records = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const storedText = [...fileTexts, ...records.flat()].join('\n');

  expect(storedText).toContain(`url = ${remote.url}`);
  expect(storedText).not.toContain(TEST_LOGIN.token);
  expect(storedText).not.toContain(btoa(userInfo));
});

test.each([
  { target: 'another host', hostname: 'localhost' },
  { target: 'another port', hostname: '127.0.0.1' },
])('withholds the token after a redirect to $target', async ({ hostname }) => {
  const receivedHeaders = new Set<string | undefined>();
  const targetOrigin = await startServer((request, response) => {
    receivedHeaders.add(request.headers.authorization);
    requestLogin(request, response);
  });
  const origin = await startServer((request, response) => {
    const location = targetOrigin.replace('127.0.0.1', hostname) + request.url;
    if (request.headers.authorization) response.writeHead(302, { location }).end();
    else requestLogin(request, response);
  });

  const clone = submitClone(container, { url: `${origin}/team/chess.git`, ...TEST_LOGIN });

  await expect(clone).rejects.toMatchObject({ code: 'GIT_REDIRECTED' });
  expect([...receivedHeaders]).toEqual([undefined]);
});
