import {
  normalizeName,
  validateClassName,
  validatePackageName,
  validateProjectName,
} from './names';

test('normalizeName trims spaces and composes accents', () => {
  expect(normalizeName(' an\u0303o\u00a0')).toBe('año');
});

describe('validateProjectName', () => {
  test.each(['a', 'sorting_lab-2', 'práctica', 'x'.repeat(64)])('accepts %s', (name) => {
    expect(validateProjectName(name, [])).toBeNull();
  });

  test.each([
    ['', 'NAME_REQUIRED'],
    ['x'.repeat(65), 'PROJECT_NAME_TOO_LONG'],
    ['my project', 'PROJECT_NAME_INVALID'],
    ['../other', 'PROJECT_NAME_INVALID'],
  ])('rejects "%s" with %s', (name, expectedCode) => {
    expect(validateProjectName(name, [])).toBe(expectedCode);
  });

  test('rejects a name that differs from an existing one only in case', () => {
    expect(validateProjectName('Hello', ['hello'])).toBe('PROJECT_NAME_TAKEN');
  });
});

test.each([
  ['Main', null],
  ['Año2', null],
  ['2Main', 'IDENTIFIER_INVALID'],
  ['Main.java', 'IDENTIFIER_INVALID'],
  ['class', 'IDENTIFIER_RESERVED'],
  ['record', 'IDENTIFIER_RESERVED'],
])('validateClassName("%s") returns %s', (name, expectedCode) => {
  expect(validateClassName(name)).toBe(expectedCode);
});

test.each([
  ['com.example.app', null],
  ['com..app', 'PACKAGE_NAME_INVALID'],
  ['com.', 'PACKAGE_NAME_INVALID'],
  ['com.new', 'IDENTIFIER_RESERVED'],
  ['java.homework', 'PACKAGE_NAME_RESERVED'],
])('validatePackageName("%s") returns %s', (name, expectedCode) => {
  expect(validatePackageName(name)).toBe(expectedCode);
});
