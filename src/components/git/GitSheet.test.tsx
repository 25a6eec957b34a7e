import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../../dev/git/gitHttpServer';
import { commitAll, runGit } from '../../../dev/git/runGit';
import { addClonedProject, MAIN_FILE, startRemote } from '../../../test/git/remotes';
import { writeFiles } from '../../../test/support/files';
import { renderApp, renderWorkspace } from '../../../test/support/renderApp';
import { createTestContainer } from '../../../test/support/testContainer';

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Opens the Git sheet of a clone in which `a.txt` and `b.txt` have uncommitted changes. */
async function openSheet() {
  const remote = await startRemote({ ...MAIN_FILE, 'a.txt': 'main\n', 'b.txt': 'main\n' });
  remote.pushFiles({ 'a.txt': 'topic\n' }, 'topic');
  const container = await createTestContainer();
  const { id, rootPath } = await addClonedProject(container, remote);
  writeFiles(rootPath, { 'a.txt': 'edited\n', 'b.txt': 'edited\n' });
  await renderApp({ container, location: `/workspace/${id}` });
  await pressButton('Git');
  return { remote, rootPath, credentialStore: container.services.credentialStore };
}

test('offers to create a repository for a project that has none', async () => {
  await renderWorkspace(MAIN_FILE);
  await pressButton('Git');

  await pressButton('Create repository');

  expect(await screen.findByText('No commits yet')).toBeOnTheScreen();
});

test('discards only the conflicting change on a confirmed checkout', async () => {
  const { rootPath } = await openSheet();

  await pressButton('Check out origin/topic');
  await pressButton('Discard and check out');

  await screen.findByText('Checked out origin/topic');
  expect(runGit(rootPath, 'status', '--short')).toBe(' M b.txt');
});

test('rolls back, on opening, a checkout during which the app was killed', async () => {
  const remote = await startRemote({ 'a.txt': 'main\n' });
  remote.pushFiles({ 'a.txt': 'topic\n' }, 'topic');
  const container = await createTestContainer();
  const { id, rootPath } = await addClonedProject(container, remote);
  const journal = runGit(rootPath, 'rev-parse', 'HEAD', 'origin/topic').replace('\n', ' ');
  writeFiles(rootPath, { '.git/CORTADO_CHECKOUT': journal, 'a.txt': 'topic\n' });

  await renderApp({ container, location: `/workspace/${id}` });

  expect(await screen.findByText(/checkout or pull was interrupted/)).toBeOnTheScreen();
  expect(runGit(rootPath, 'status', '--short')).toBe('');
});

test('keeps the commit message when its dialog is dismissed', async () => {
  await openSheet();
  fireEvent.press(await screen.findByRole('radio', { name: 'Changes (2)' }));
  await pressButton('Commit 2 files');
  fireEvent.changeText(await screen.findByLabelText('Commit message'), 'Edit both files');

  await pressButton('Cancel');
  await pressButton('Commit 2 files');

  expect(await screen.findByLabelText('Commit message')).toHaveDisplayValue('Edit both files');
});

test('repeats a refused push once a token is entered', async () => {
  const { remote, rootPath } = await openSheet();
  await screen.findByText('Changes (2)');
  commitAll(rootPath, 'Edit both files');
  await pressButton('Push');

  await pressButton('Enter a token');
  fireEvent.changeText(await screen.findByLabelText('Username'), TEST_LOGIN.username);
  fireEvent.changeText(screen.getByLabelText('Token'), TEST_LOGIN.token);
  await pressButton('Save');

  await screen.findByText('Your commits are on the server');
  expect(runGit(remote.gitDirectory, 'log', '-1', '--format=%s')).toBe('Edit both files');
});

test("shows the server's reason for a declined push", async () => {
  const { remote, rootPath, credentialStore } = await openSheet();
  await credentialStore.saveCredential({ remoteHost: remote.host, ...TEST_LOGIN });
  const hook = '#!/bin/sh\necho "main is protected"\nexit 1\n';
  writeFileSync(path.join(remote.gitDirectory, 'hooks/pre-receive'), hook, { mode: 0o755 });
  await screen.findByText('Changes (2)');
  commitAll(rootPath, 'Edit both files');
  await pressButton('Push');

  await pressButton('See why');

  expect(await screen.findByText(/main is protected/)).toBeOnTheScreen();
});

test('removes a saved token', async () => {
  const { remote, credentialStore } = await openSheet();
  await credentialStore.saveCredential({ remoteHost: remote.host, ...TEST_LOGIN });

  await pressButton('More Git actions');
  fireEvent.press(await screen.findByRole('menuitem', { name: /^Token/ }));
  await pressButton('Remove saved token');

  await screen.findByText('Token removed');
  expect(await credentialStore.getCredential(remote.host)).toBeNull();
});
