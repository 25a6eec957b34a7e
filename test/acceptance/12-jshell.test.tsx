import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('entering 2 + 3 in JShell shows $1 ==> 5', async () => {
  await renderApp();
  await userEvent.press(await screen.findByRole('button', { name: 'Open JShell' }));

  await userEvent.type(await screen.findByLabelText('Type Java here'), '2 + 3\n');

  expect(await screen.findByText('$1 ==> 5')).toBeVisible();
});
