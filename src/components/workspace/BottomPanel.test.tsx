import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { renderWorkspace } from '../../../test/support/renderApp';
import { showToast } from '../ui/toast';

async function renderExpandedPanel() {
  await renderWorkspace({ 'src/Main.java': 'class Main {}' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Run' }));
}

function setWidth(testId: string, width: number) {
  fireEvent(screen.getByTestId(testId, { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout: { width } },
  });
}

test('a toast appears above the expanded panel', async () => {
  await renderExpandedPanel();

  act(() => showToast('Copied'));

  const { bottom } = StyleSheet.flatten(screen.getByTestId('toast-container').props.style);
  expect(bottom).toBeGreaterThan(Dimensions.get('window').height * 0.47);
});

test('only the current tab shows its name when the names do not fit', async () => {
  await renderExpandedPanel();

  setWidth('panel-tabs', 308);
  setWidth('panel-named-tabs', 330);

  expect(screen.getByRole('tab', { name: 'Run' })).toHaveTextContent('Run');
  expect(screen.getByRole('tab', { name: 'Find' })).not.toHaveTextContent('Find');
});
