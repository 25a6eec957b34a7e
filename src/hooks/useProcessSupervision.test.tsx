import { act, screen } from '@testing-library/react-native';
import { createSettingsStore } from '@/stores/settingsStore';
import { renderApp } from '../../test/support/renderApp';

test("gives the foreground service its texts in the user's language", async () => {
  const { container, services } = await renderApp({ location: '/processes' });
  await screen.findByText('No processes yet');
  const setNotificationTexts = jest.spyOn(services.javaRuntime, 'setNotificationTexts');

  await act(() =>
    container.get(createSettingsStore).getState().updateSettings({ locale: 'es-419' }),
  );

  expect(setNotificationTexts.mock.lastCall?.[0].processCountTitles).toEqual([
    '1 programa en ejecución',
    '2 programas en ejecución',
    '3 programas en ejecución',
    '4 programas en ejecución',
  ]);
});
