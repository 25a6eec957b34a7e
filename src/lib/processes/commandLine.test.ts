import { splitCommandLine } from './commandLine';

test.each([
  ['', []],
  ['  a \t b ', ['a', 'b']],
  ['"two words" --name=\'x y\'', ['two words', '--name=x y']],
  ['"" "it\'s"', ['', "it's"]],
  ['“dos palabras”', ['dos palabras']],
  ['\\d+ $HOME *', ['\\d+', '$HOME', '*']],
])('splits %j', (commandLine, expectedArguments) => {
  expect(splitCommandLine(commandLine)).toEqual(expectedArguments);
});

test('rejects an unclosed quote', () => {
  expect(() => splitCommandLine('"open')).toThrow(
    expect.objectContaining({ code: 'UNCLOSED_QUOTE' }),
  );
});
