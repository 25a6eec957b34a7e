import { assert, property, string } from 'fast-check';
import { deriveProjectName } from './deriveProjectName';
import { validateProjectName } from './names';

test.each([
  ['chess-engine', 'chess-engine'],
  ['team.github.io', 'team-github-io'],
  ['.dotfiles', 'dotfiles'],
  ['Pra\u0301ctica 3 (1)', 'Práctica-3-1'],
])('derives a name from %j', (sourceName, expectedName) => {
  expect(deriveProjectName(sourceName)).toBe(expectedName);
});

test('derives a valid name from any text', () => {
  assert(
    property(string({ unit: 'binary', maxLength: 100, size: 'max' }), (sourceName) => {
      expect(validateProjectName(deriveProjectName(sourceName), [])).toBeNull();
    }),
    { seed: 1 },
  );
});
