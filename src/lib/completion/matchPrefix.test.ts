import { narrowItems } from './matchPrefix';

function narrowNames(names: string[], prefix: string) {
  return narrowItems(
    names.map((filterText) => ({ filterText })),
    prefix,
  ).map(({ filterText }) => filterText);
}

test('drops the names that do not match', () => {
  expect(narrowNames(['nextInt', 'close', 'nextLine'], 'nextL')).toEqual(['nextLine']);
});

test('keeps the given order among equal matches', () => {
  expect(narrowNames(['nextLine', 'nextInt'], 'ne')).toEqual(['nextLine', 'nextInt']);
});

test('ranks exact, prefix, case-insensitive and later-word matches in that order', () => {
  expect(narrowNames(['hasNext', 'NextPage', 'nextInt', 'next'], 'next')).toEqual([
    'next',
    'nextInt',
    'NextPage',
    'hasNext',
  ]);
});

test.each([
  ['ArrayList', 'aL'],
  ['MAX_VALUE', 'val'],
])('%s matches %s', (name, prefix) => {
  expect(narrowNames([name], prefix)).toEqual([name]);
});
