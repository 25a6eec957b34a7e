import { fireEvent, screen } from '@testing-library/react-native';
import { renderWorkspace } from '../support/renderApp';

test('searching "Pars" in the Classes scope lists Parser and no text matches', async () => {
  await renderWorkspace({
    'src/Parser.java': 'class Parser {}',
    'src/Main.java': 'class Main { Parser parser; /* Parsing starts here. */ }',
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Find' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Classes' }));
  fireEvent.changeText(screen.getByLabelText('Find in project'), 'Pars');

  expect(await screen.findByRole('button', { name: 'Parser' })).toBeOnTheScreen();
  expect(screen.getByText('1 result in 1 file')).toBeOnTheScreen();
});
