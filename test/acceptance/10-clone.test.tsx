import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../dev/git/gitHttpServer';
import { runGit } from '../../dev/git/runGit';
import { MAIN_FILE, startRemote } from '../git/remotes';
import { renderApp } from '../support/renderApp';

async function submitCloneForm(url: string, login = { username: '', token: '' }) {
  fireEvent.press(await screen.findByRole('button', { name: 'Clone from Git' }));
  fireEvent.changeText(await screen.findByLabelText('Repository URL'), url);
  fireEvent.changeText(screen.getByLabelText('Username'), login.username);
  fireEvent.changeText(screen.getByLabelText('Token'), login.token);
  fireEvent.press(screen.getByRole('button', { name: 'Clone' }));
}

test.each([
  { access: 'public', isPrivate: false },
  { access: 'private', isPrivate: true },
])(
  'cloning a $access repository and checking out a tag shows its files and the tag',
  async ({ isPrivate }) => {
    const remote = await startRemote({ ...MAIN_FILE, 'RULES.md': '' }, { isPrivate });
    remote.pushFiles({ 'RELEASE.md': '' }, 'release');
    runGit(remote.gitDirectory, 'tag', 'v1.0.0', 'release');
    await renderApp();

    await submitCloneForm(remote.url, isPrivate ? TEST_LOGIN : undefined);
    fireEvent.press(await screen.findByRole('button', { name: 'Git' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Check out v1.0.0' }));

    const sheetHeading = await screen.findByRole('heading', { name: /Current tag/ });
    expect(sheetHeading).toHaveTextContent(/v1\.0\.0$/);
    fireEvent(sheetHeading, 'close');
    fireEvent.press(screen.getByRole('button', { name: 'Package explorer' }));
    expect(await screen.findByText('RULES.md')).toBeOnTheScreen();
    expect(await screen.findByText('RELEASE.md')).toBeOnTheScreen();
  },
);

test(`cloning while offline shows "You're offline"`, async () => {
  const remote = await startRemote();
  const { services } = await renderApp();
  services.networkMonitor.setOnline(false);

  await submitCloneForm(remote.url);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
