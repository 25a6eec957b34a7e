import { readFileSync, rmSync } from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { AppError } from '@/lib/errors';
import { createDocumentsStore } from '@/stores/documentsStore';
import { createRuntimeStore } from '@/stores/runtimeStore';
import { changeAppState, clearAppStateListeners } from '../../../test/support/appState';
import { getEditorText } from '../../../test/support/editor';
import { writeFiles } from '../../../test/support/files';
import { renderApp, renderWorkspace } from '../../../test/support/renderApp';
import { addTestProject, createTestContainer } from '../../../test/support/testContainer';

const MAIN_PATH = 'src/Main.java';
const MAIN_SOURCE = 'class Main {}';

async function renderMainFile() {
  const app = await renderWorkspace({ [MAIN_PATH]: MAIN_SOURCE });
  await waitFor(() => expect(getEditorText()).toBe(MAIN_SOURCE));
  const document = app.container.get(createDocumentsStore).getState().getDocument(MAIN_PATH);
  return {
    ...app,
    prependText: (insert: string) =>
      act(() => document?.dispatch({ changes: { from: 0, insert } })),
  };
}

async function renderWithoutToolingServer() {
  const container = await createTestContainer();
  jest
    .spyOn(container.services.javaRuntime, 'startServer')
    .mockRejectedValue(new AppError('PROCESS_START_FAILED', 'Cannot allocate memory'));
  const { id } = await addTestProject(container, { [MAIN_PATH]: MAIN_SOURCE });
  return renderApp({ container, location: `/workspace/${id}` });
}

async function pressControl(
  role: 'button' | 'tab' | 'menuitem' | 'checkbox',
  name: string | RegExp,
) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

beforeEach(clearAppStateListeners);

test('a conflict prompt replaces the text on "Load disk version"', async () => {
  const { project, prependText } = await renderMainFile();
  prependText('// mine\n');
  writeFiles(project.rootPath, { [MAIN_PATH]: '// theirs' });

  await pressControl('button', 'Load disk version');

  await waitFor(() => expect(getEditorText()).toBe('// theirs'));
});

test('converts a UTF-16 source to UTF-8 on request', async () => {
  const text = '// año 😀\r\nclass Main {}';
  const { project } = await renderWorkspace({
    [MAIN_PATH]: Buffer.from(`\uFEFF${text}`, 'utf16le'),
  });

  await pressControl('button', 'Convert from UTF-16');

  await waitFor(() => expect(readFileSync(`${project.rootPath}/${MAIN_PATH}`, 'utf8')).toBe(text));
});

test('dismisses the keyboard when the open file is deleted on disk', async () => {
  const { project } = await renderMainFile();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  rmSync(`${project.rootPath}/${MAIN_PATH}`);

  await screen.findByText('No open files');
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('saves in the background, where no timer fires', async () => {
  const { project, prependText } = await renderMainFile();
  jest.useFakeTimers();
  prependText('// mine\n');
  jest.useRealTimers();

  changeAppState('background');

  await waitFor(() =>
    expect(readFileSync(`${project.rootPath}/${MAIN_PATH}`, 'utf8')).toContain('// mine'),
  );
});

test('refuses an existing class name inline', async () => {
  await renderMainFile();
  await pressControl('button', 'Package explorer');
  await pressControl('button', 'New');
  await pressControl('menuitem', /New class/);

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Main');

  expect(
    await screen.findByText('Something with this name already exists here.'),
  ).toBeOnTheScreen();
});

test('shows "Invalid pattern" for a regular expression that does not compile', async () => {
  await renderMainFile();
  await pressControl('button', 'Find');
  await pressControl('checkbox', 'Regular expression');

  fireEvent.changeText(screen.getByLabelText('Find in project'), '(');

  expect(await screen.findByText('Invalid pattern')).toBeOnTheScreen();
});

test('shows the editor and a notice when the tooling server cannot start', async () => {
  await renderWithoutToolingServer();

  expect(await screen.findByText('The Java tools are not running')).toBeOnTheScreen();
  await waitFor(() => expect(getEditorText()).toBe(MAIN_SOURCE));
});

test('Problems says that nothing is checked without the tooling server', async () => {
  await renderWithoutToolingServer();

  await pressControl('tab', 'Problems');

  expect(await screen.findByText('Your code is not being checked')).toBeOnTheScreen();
});

test("shows the progress of the runtime's extraction", async () => {
  const { container } = await renderMainFile();

  act(() => container.get(createRuntimeStore).setState({ extractedFraction: 0.42 }));

  expect(screen.getByText('42%')).toBeOnTheScreen();
});

test('explains a link to a project that no longer exists', async () => {
  await renderApp({ location: '/workspace/unknown' });

  expect(await screen.findByText('It is no longer in your list of projects.')).toBeOnTheScreen();
});
