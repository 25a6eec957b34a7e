import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { compileRequest } from '@/api/tooling/build';
import { TEST_LOGIN } from '../../dev/git/gitHttpServer';
import { runGit } from '../../dev/git/runGit';
import { addClonedProject, startRemote, submitClone } from '../../test/git/remotes';
import { createTestContainer } from '../../test/support/testContainer';
import { waitUntil } from '../../test/support/waitUntil';
import { createBuildModelStore } from './buildModelStore';
import { createDocumentsStore } from './documentsStore';
import { createGitIdentityStore } from './gitIdentityStore';
import { createGitOperations } from './GitOperations';
import { createGitStore } from './gitStore';
import { createToolingClient } from './toolingClient';
import { createWorkspaceStore } from './workspaceStore';

const IDENTITY = { name: 'Test', email: 'test@example.com' };
const TOPIC = { name: 'origin/topic', fullName: 'refs/remotes/origin/topic' };

/** Clones a repository and opens its `notes.txt` in the editor. */
async function openClone({ isClonedByApp = false } = {}) {
  const container = await createTestContainer();
  const startServer = jest.spyOn(container.services.javaRuntime, 'startServer');
  const remote = await startRemote({ 'notes.txt': 'main\n', 'src/Main.java': 'class Main {}\n' });
  const { id, rootPath } = isClonedByApp
    ? await submitClone(container, { url: remote.url })
    : await addClonedProject(container, remote);
  await container.services.credentialStore.saveCredential({
    remoteHost: remote.host,
    ...TEST_LOGIN,
  });
  await container.get(createWorkspaceStore).getState().openProject(id);
  const documents = container.get(createDocumentsStore).getState();
  await documents.openFile('notes.txt');
  const operations = container.get(createGitOperations);

  function typeText(text: string) {
    documents.getDocument('notes.txt')?.dispatch({ changes: { from: 0, insert: text } });
  }

  function commitText(text: string) {
    typeText(text);
    return operations.commitChanges({
      paths: ['notes.txt'],
      message: 'Edit notes',
      identity: IDENTITY,
    });
  }

  return {
    container,
    remote,
    rootPath,
    operations,
    typeText,
    commitText,
    killServer: async () => (await startServer.mock.results.at(-1)?.value).kill(),
    getEditorText: () => documents.getDocument('notes.txt')?.state.doc.toString(),
    getGitState: () => container.get(createGitStore).getState(),
  };
}

test('building a fresh clone leaves no uncommitted changes', async () => {
  const { container, rootPath } = await openClone({ isClonedByApp: true });
  await container.get(createBuildModelStore).getState().waitUntilConfigured();

  await container.get(createToolingClient).request(compileRequest, {});

  expect(runGit(rootPath, 'status', '--short', '--ignored')).toBe('!! build/');
});

test('agrees with Git after a clone, a fetch and a checkout', async () => {
  const { remote, rootPath, operations, getGitState } = await openClone({ isClonedByApp: true });
  remote.pushFiles({ 'notes.txt': 'topic\n' }, 'topic');

  await operations.fetchRefs();
  await operations.applyUpdate(await operations.planCheckout(TOPIC));

  expect(getGitState().status).toMatchObject({
    head: { name: 'topic' },
    upstream: TOPIC,
    changes: [],
  });
  expect(runGit(rootPath, 'status', '--short', '--branch')).toBe('## topic...origin/topic');
  expect(runGit(rootPath, 'fsck', '--strict')).toBe('');
});

test('a fetch drops the branches that the remote has deleted', async () => {
  const { remote, operations, getGitState } = await openClone();
  remote.pushFiles({ 'notes.txt': 'topic\n' }, 'topic');
  await operations.fetchRefs();
  runGit(remote.gitDirectory, 'branch', '--move', 'topic', 'renamed');

  await operations.fetchRefs();

  expect(getGitState().refs.map(({ name }) => name)).toEqual(['main', 'origin/renamed']);
});

test('a checkout plan includes an unsaved edit', async () => {
  const { remote, operations, typeText } = await openClone();
  remote.pushFiles({ 'notes.txt': 'topic\n' }, 'topic');
  await operations.fetchRefs();

  typeText('unsaved ');

  expect(await operations.planCheckout(TOPIC)).toMatchObject({ conflictingPaths: ['notes.txt'] });
});

test('a checkout does not discard an edit made after its plan', async () => {
  const { remote, rootPath, operations, typeText } = await openClone();
  remote.pushFiles({ 'notes.txt': 'topic\n' }, 'topic');
  await operations.fetchRefs();
  const plan = await operations.planCheckout(TOPIC);

  typeText('late ');

  await expect(operations.applyUpdate(plan)).rejects.toMatchObject({
    code: 'GIT_CHANGES_CONFLICT',
  });
  expect(readFileSync(path.join(rootPath, 'notes.txt'), 'utf8')).toBe('late main\n');
});

test('a checkout is rolled back when the tooling server is killed during it', async () => {
  const { remote, rootPath, operations, killServer, getEditorText } = await openClone();
  remote.pushFiles({ 'notes.txt': 'topic\n' }, 'topic');
  runGit(rootPath, 'fetch', remote.gitDirectory, 'topic:topic');
  // JGit appends to the reflog after it writes the files and before it moves HEAD. A FIFO blocks it.
  rmSync(path.join(rootPath, '.git/logs/HEAD'));
  execFileSync('mkfifo', [path.join(rootPath, '.git/logs/HEAD')]);
  const plan = await operations.planCheckout({ name: 'topic', fullName: 'refs/heads/topic' });
  const checkout = operations.applyUpdate(plan);
  await waitUntil(() => readFileSync(path.join(rootPath, 'notes.txt'), 'utf8') === 'topic\n');

  await killServer();

  await expect(checkout).rejects.toMatchObject({ code: 'GIT_UPDATE_INTERRUPTED' });
  expect(runGit(rootPath, 'status', '--short', '--branch')).toBe('## main...origin/main');
  expect(getEditorText()).toBe('main\n');
});

test('a pull updates the open file', async () => {
  const { remote, operations, getEditorText } = await openClone();
  remote.pushFiles({ 'notes.txt': 'pulled\n' });

  await operations.applyUpdate((await operations.planPull())!);

  expect(getEditorText()).toBe('pulled\n');
});

test('discarding restores the open file', async () => {
  const { operations, typeText, getEditorText } = await openClone();
  typeText('unsaved ');

  await operations.discardChanges(['notes.txt']);

  expect(getEditorText()).toBe('main\n');
});

test('a commit stores its identity for the next launch', async () => {
  const { commitText } = await openClone();
  await commitText('edited ');

  const identityStore = createGitIdentityStore();
  await identityStore.getState().loadIdentity();

  expect(identityStore.getState().identity).toEqual(IDENTITY);
});

test('pushing a new branch creates it on the remote and tracks it', async () => {
  const { remote, operations, commitText, getGitState } = await openClone();
  await operations.createBranch({ name: 'topic', resetsPreviousBranch: false });
  await commitText('edited ');

  await operations.pushBranch();

  expect(runGit(remote.gitDirectory, 'show', 'topic:notes.txt')).toBe('edited main');
  expect(getGitState().status?.upstream).toEqual({ ...TOPIC, aheadCount: 0, behindCount: 0 });
});

test("a declined push reports the server's reason", async () => {
  const { remote, operations, commitText } = await openClone();
  const hook = '#!/bin/sh\necho "main is protected"\nexit 1\n';
  writeFileSync(path.join(remote.gitDirectory, 'hooks/pre-receive'), hook, { mode: 0o755 });
  await commitText('edited ');

  await expect(operations.pushBranch()).rejects.toMatchObject({
    code: 'GIT_PUSH_DECLINED',
    details: { reason: expect.stringContaining('main is protected') },
  });
});

describe('when both sides have new commits', () => {
  async function openDivergedClone() {
    const clone = await openClone();
    clone.remote.pushFiles({ 'notes.txt': 'theirs\n' });
    await clone.commitText('mine ');
    return clone;
  }

  test("a push is rejected and keeps the remote's commit", async () => {
    const { remote, operations } = await openDivergedClone();

    await expect(operations.pushBranch()).rejects.toMatchObject({ code: 'GIT_PUSH_BEHIND' });

    expect(runGit(remote.gitDirectory, 'show', 'main:notes.txt')).toBe('theirs');
  });

  test('a pull is refused and keeps the local commit', async () => {
    const { rootPath, operations } = await openDivergedClone();

    await expect(operations.planPull()).rejects.toMatchObject({ code: 'GIT_BRANCH_DIVERGED' });

    expect(runGit(rootPath, 'show', 'main:notes.txt')).toBe('mine main');
  });

  test('moving the commits to a new branch ends the divergence', async () => {
    const { rootPath, operations } = await openDivergedClone();
    await operations.fetchRefs();

    await operations.createBranch({ name: 'topic', resetsPreviousBranch: true });

    expect(runGit(rootPath, 'show', 'topic:notes.txt', 'main:notes.txt')).toBe('mine main\ntheirs');
  });
});
