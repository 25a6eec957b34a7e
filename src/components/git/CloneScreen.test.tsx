import { fireEvent, screen } from '@testing-library/react-native';
import { createProjectsStore } from '@/stores/projectsStore';
import { createFakeGit } from '../../../test/git/fakeGitClient';
import { renderApp } from '../../../test/support/renderApp';
import { createTestContainer } from '../../../test/support/testContainer';

async function renderCloneScreen(url = 'example.com/team/chess') {
  const { createGitClient, finishClone } = createFakeGit();
  const container = await createTestContainer();
  container.services.createGitClient = createGitClient;
  await renderApp({ container, location: '/clone' });
  fireEvent.changeText(await screen.findByLabelText('Repository URL'), url);
  return { container, finishClone };
}

async function startClone() {
  fireEvent.press(await screen.findByRole('button', { name: 'Clone' }));
  await screen.findByText('Receiving objects');
}

test('shows the objects received out of the total', async () => {
  await renderCloneScreen();

  await startClone();

  expect(screen.getByText('1,284 / 2,051')).toBeOnTheScreen();
});

test.each([
  ['offline', /You're offline/],
  ['authentication failed', /Authentication failed/],
  ['not found', /Repository not found/],
  ['target exists', /A folder named chess already exists/],
] as const)('shows "%s" inline', async (outcome, expectedMessage) => {
  const { finishClone } = await renderCloneScreen();
  await startClone();

  finishClone(outcome);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('acknowledges Cancel at once', async () => {
  await renderCloneScreen();
  await startClone();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByRole('button', { name: 'Canceling…' })).toBeDisabled();
});

test('returns to the form without an error after Cancel', async () => {
  await renderCloneScreen();
  await startClone();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  await screen.findByRole('button', { name: 'Clone' });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('clones under another name when the target exists', async () => {
  const { container, finishClone } = await renderCloneScreen();
  await startClone();
  finishClone('target exists');

  fireEvent.changeText(await screen.findByLabelText('Project name'), 'chess-2');
  await startClone();
  finishClone('success');

  await screen.findByRole('button', { name: 'Git' });
  expect(container.get(createProjectsStore).getState().projects).toMatchObject([
    { name: 'chess-2' },
  ]);
});

test('offers the HTTPS form of an SSH URL', async () => {
  await renderCloneScreen('git@example.com:team/chess.git');

  fireEvent.press(await screen.findByRole('button', { name: 'Use this URL' }));

  expect(await screen.findByDisplayValue('https://example.com/team/chess.git')).toBeOnTheScreen();
});

test('moves a credential from the URL to its fields', async () => {
  await renderCloneScreen('https://student:secret@example.com/team/chess.git');

  await startClone();

  expect(screen.getByLabelText('Repository URL')).toHaveDisplayValue(
    'https://example.com/team/chess.git',
  );
  expect(screen.getByLabelText('Token')).toHaveDisplayValue('secret');
});
