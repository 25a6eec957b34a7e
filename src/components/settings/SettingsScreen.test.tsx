import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';

test('choosing Español translates the screen at once', async () => {
  await renderApp({ location: '/settings' });

  fireEvent.press(await screen.findByRole('radio', { name: 'Español' }));

  expect(await screen.findByText('Configuración')).toBeVisible();
});

test('a setting is restored at the next launch', async () => {
  const { closeApp } = await renderApp({ location: '/settings' });
  fireEvent.press(await screen.findByRole('radio', { name: '8' }));
  await closeApp();

  await renderApp({ location: '/settings' });

  expect(await screen.findByRole('radio', { name: '8' })).toBeChecked();
});

test('the font size stops at 10', async () => {
  await renderApp({ location: '/settings' });
  const decreaseButton = await screen.findByRole('button', { name: 'Decrease Font size' });

  for (let pressCount = 0; pressCount < 5; pressCount++) fireEvent.press(decreaseButton);

  expect(screen.getByText('10')).toBeVisible();
});
