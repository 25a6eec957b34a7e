import { screen, waitFor } from '@testing-library/react-native';
import { pressEditorKey, querySquiggles, tapEditor } from '../support/editor';
import { renderProgram } from '../support/programs';
import { renderWorkspace } from '../support/renderApp';

const STATEMENT_END = { line: 3, col: 19 };

test('removing a semicolon shows a red squiggle with "\';\' expected" and disables Run', async () => {
  await renderWorkspace({ 'src/Main.java': renderProgram('int total = 0;') });
  await tapEditor(STATEMENT_END);

  await pressEditorKey('Backspace');
  await waitFor(() => expect(querySquiggles('error')).toHaveLength(1));
  await tapEditor({ ...STATEMENT_END, col: STATEMENT_END.col - 2 });

  expect(await screen.findByText("';' expected")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
});
