import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createDocumentsStore } from '@/stores/documentsStore';
import { getLastProcess, renderProgram } from '../../../test/support/programs';
import { renderWorkspace } from '../../../test/support/renderApp';
import { renderProgramWorkspace, tapRun } from '../../../test/support/runControls';

test('sends typed lines to the program until End input', async () => {
  await renderProgramWorkspace(`int sum = 0;
    for (java.util.Scanner in = new java.util.Scanner(System.in); in.hasNext(); ) sum += in.nextInt();
    System.exit(sum);`);
  await tapRun();

  const input = await screen.findByLabelText('Type input for Main');
  fireEvent.changeText(input, '1 2');
  fireEvent(input, 'submitEditing');
  fireEvent.press(screen.getByLabelText('End input'));

  expect(await screen.findByText('Main · exited · code 3')).toBeOnTheScreen();
});

test('opens the line of a stack frame', async () => {
  const { container } = await renderProgramWorkspace('Integer.parseInt("n/a");');
  const { getDocument } = container.get(createDocumentsStore).getState();
  await tapRun();

  fireEvent.press(await screen.findByRole('link', { name: 'Main.java:3' }));

  await waitFor(() => expect(getDocument('src/Main.java')?.getCaretPosition().line).toBe(3));
});

test('shows a program that the system killed as failed, with its output', async () => {
  const { container } = await renderProgramWorkspace('System.out.print("kept"); System.in.read();');
  await tapRun();
  await screen.findByText('kept');

  process.kill(getLastProcess(container).pid, 'SIGKILL');

  expect(await screen.findByText(/^Main · failed/)).toBeOnTheScreen();
  expect(screen.getByText('kept')).toBeOnTheScreen();
});

test('runs a program and warns when notifications are denied', async () => {
  const { services } = await renderProgramWorkspace('System.in.read();');
  services.notificationPermission.status = 'denied';

  await tapRun();

  expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
  expect(screen.getByText(/^Main · running/)).toBeOnTheScreen();
});

test('runs the main class that the user chooses', async () => {
  await renderWorkspace({
    'src/Main.java': renderProgram(''),
    'src/Report.java': renderProgram('', 'Report'),
  });
  await screen.findByRole('tab', { name: 'Main.java' });
  await tapRun();

  fireEvent.press(await screen.findByRole('menuitem', { name: 'Report' }));

  expect(await screen.findByText('Report · exited · code 0')).toBeOnTheScreen();
});
