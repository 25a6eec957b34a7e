import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderProgram } from './programs';
import { renderWorkspace } from './renderApp';

/** Renders the Workspace of a project whose main method holds `statements`. */
export async function renderProgramWorkspace(statements: string) {
  const app = await renderWorkspace(
    { 'src/Main.java': renderProgram(statements) },
    { mainClass: 'Main' },
  );
  await screen.findByRole('tab', { name: 'Main.java' });
  return app;
}

/** Taps Run and waits until the program has started or was refused. */
export async function tapRun() {
  const runButton = await screen.findByRole('button', { name: 'Run' });
  fireEvent.press(runButton);
  await waitFor(() => expect(runButton).not.toBeBusy());
}
