import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, renderWorkspace } from '../../../test/support/renderApp';

const AD_TEXT = 'Ads keep Cortado free';

test.each(['/', '/jshell'])('the banner appears at %s', async (location) => {
  await renderApp({ location });

  expect(await screen.findByText(AD_TEXT)).toBeVisible();
});

test('the Workspace has no banner', async () => {
  await renderWorkspace({ 'src/Main.java': 'class Main {}' });
  await screen.findByTestId('code-editor');

  expect(screen.queryByText(AD_TEXT)).toBeNull();
});

test('buying the upgrade removes the banner', async () => {
  await renderApp();

  fireEvent.press(await screen.findByRole('button', { name: 'Remove ads' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Buy' }));
  await screen.findByText('Ads are removed');

  expect(screen.queryByText(AD_TEXT, { includeHiddenElements: true })).toBeNull();
});
