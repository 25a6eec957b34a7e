import { fireEvent, screen } from '@testing-library/react-native';
import { TICKING_STATEMENTS, getLastProcess, readOutput } from '../support/programs';
import { renderProgramWorkspace, tapRun } from '../support/runControls';

test('stopping the first of two looping programs leaves the second printing', async () => {
  const { container } = await renderProgramWorkspace(TICKING_STATEMENTS);
  await tapRun();
  await tapRun();

  fireEvent.press(screen.getAllByRole('tab', { name: /^Main, / })[0]);
  fireEvent.press(screen.getByLabelText('Stop'));
  expect(await screen.findByRole('tab', { name: 'Main, killed' })).toBeSelected();

  const nextTick = (await readOutput(container, getLastProcess(container))).split('\n').length;
  fireEvent.press(screen.getByRole('tab', { name: 'Main, running' }));
  expect(await screen.findByText(new RegExp(`tick ${nextTick}\\b`))).toBeOnTheScreen();
});
