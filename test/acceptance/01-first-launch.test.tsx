import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('a fresh install shows the empty Projects state with New and Clone', async () => {
  await renderApp();

  expect(await screen.findByText('No projects yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'New project' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Clone from Git' })).toBeEnabled();
});
