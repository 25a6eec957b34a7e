import { fireEvent, screen } from '@testing-library/react-native';
import { tapEditor, typeInEditor } from '../support/editor';
import { renderApp } from '../support/renderApp';
import { tapRun } from '../support/runControls';

test('a new project prints "Hi" and exits with code 0, while offline', async () => {
  const { services } = await renderApp();
  services.networkMonitor.setOnline(false);
  fireEvent.press(await screen.findByRole('button', { name: 'New project' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'hello');
  fireEvent.press(screen.getByRole('button', { name: 'Create' }));

  await tapEditor({ line: 3, col: 9 });
  await typeInEditor('System.out.println("Hi");');
  await tapRun();

  expect(await screen.findByText('Hi')).toBeOnTheScreen();
  expect(await screen.findByText('Main · exited · code 0')).toBeOnTheScreen();
});
