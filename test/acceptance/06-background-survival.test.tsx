import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { renderProgramWorkspace, tapRun } from '../support/runControls';
import { createTestContainer } from '../support/testContainer';

test('a process is still running, with its output, after the app closes and reopens', async () => {
  const { services, closeApp } = await renderProgramWorkspace(
    'System.out.println("before closing"); System.in.read();',
  );
  await tapRun();
  await screen.findByText('before closing');

  await closeApp();
  await renderApp({ container: await createTestContainer(services), location: '/processes' });

  expect(await screen.findByText('Running · 1 of 4')).toBeVisible();
  fireEvent.press(screen.getByText('running'));
  expect(await screen.findByText('before closing')).toBeVisible();
});
