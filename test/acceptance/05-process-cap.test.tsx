import { screen } from '@testing-library/react-native';
import { renderProgramWorkspace, tapRun } from '../support/runControls';

test('a fifth Run is refused with "Stop a process first"', async () => {
  await renderProgramWorkspace('System.in.read();');

  for (let runCount = 0; runCount < 5; runCount++) await tapRun();

  expect(await screen.findByText('Stop a process first')).toBeOnTheScreen();
  expect(screen.getAllByRole('tab', { name: /^Main, / })).toHaveLength(4);
});
