import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ScreenFocusContext } from '@/hooks/useBackHandler';
import { ModalHost, ModalPortal } from './ModalPortal';

function Layers({ modalNames, isScreenFocused = true }) {
  return (
    <ModalHost>
      <Text>Screen</Text>
      <ScreenFocusContext value={isScreenFocused}>
        {modalNames.map((name) => (
          <ModalPortal key={name}>
            <Text>{name}</Text>
          </ModalPortal>
        ))}
      </ScreenFocusContext>
    </ModalHost>
  );
}

function listAccessibleTexts() {
  return screen.getAllByText(/./).map(({ props }) => props.children);
}

test('a screen reader reaches only the topmost modal', () => {
  render(<Layers modalNames={['Sheet', 'Dialog']} />);

  expect(listAccessibleTexts()).toEqual(['Dialog']);
});

test('a screen reader reaches the screen again after the last modal closes', () => {
  render(<Layers modalNames={['Sheet']} />);

  screen.rerender(<Layers modalNames={[]} />);

  expect(listAccessibleTexts()).toEqual(['Screen']);
});

test('a modal does not cover a screen that a link opens over its own', () => {
  render(<Layers modalNames={['Sheet']} />);

  screen.rerender(<Layers modalNames={['Sheet']} isScreenFocused={false} />);

  expect(listAccessibleTexts()).toEqual(['Screen']);
});
