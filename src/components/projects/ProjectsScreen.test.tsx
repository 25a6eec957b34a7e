import { existsSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { changeAppState, clearAppStateListeners } from '../../../test/support/appState';
import { writeFiles } from '../../../test/support/files';
import { renderApp } from '../../../test/support/renderApp';
import { addTestProject, createTestContainer } from '../../../test/support/testContainer';

async function renderWithProject(location = '/') {
  const container = await createTestContainer();
  const project = await addTestProject(container, { 'src/Main.java': '' }, { name: 'hello' });
  await renderApp({ container, location });
  return project;
}

async function chooseProjectAction(name: string) {
  fireEvent(await screen.findByRole('button', { name: /^hello,/ }), 'longPress');
  fireEvent.press(await screen.findByRole('menuitem', { name }));
}

beforeEach(clearAppStateListeners);

test('a project that another app copied in is listed on return to the foreground', async () => {
  const { services } = await renderApp();
  await screen.findByText('No projects yet');
  writeFiles(services.javaRuntime.directories.projects, { 'copied/pom.xml': '' });

  changeAppState('active');

  expect(await screen.findByRole('button', { name: /^copied, Maven/ })).toBeVisible();
});

test('Rename shows the new name in the list', async () => {
  await renderWithProject();
  await chooseProjectAction('Rename');

  fireEvent.changeText(await screen.findByLabelText('Name'), ' greeter ');
  fireEvent.press(screen.getByRole('button', { name: 'Rename' }));

  expect(
    await screen.findByRole('button', { name: 'greeter, Plain, Opened just now' }),
  ).toBeVisible();
});

test('Delete removes the files only after confirmation', async () => {
  const { rootPath } = await renderWithProject();
  await chooseProjectAction('Delete');
  await screen.findByText('Delete hello?');
  expect(existsSync(rootPath)).toBe(true);

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  await screen.findByText('No projects yet');
  expect(existsSync(rootPath)).toBe(false);
});

test('New project reports a taken name while it is typed', async () => {
  await renderWithProject('/new-project');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Hello');

  expect(await screen.findByText('A project with this name already exists.')).toBeVisible();
});
