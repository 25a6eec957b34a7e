import { parseRemote, splitUserInfo, suggestHttpsUrl } from './remoteUrl';

test.each([
  ['  https://github.com/team/chess.git\n', 'https://github.com/team/chess.git'],
  ['Github. com/team/chess/', 'https://github.com/team/chess'],
  ['git clone https://example.com/chess.git', 'https://example.com/chess.git'],
  ['https://www.github.com/team/chess?tab=readme#usage', 'https://github.com/team/chess'],
  ['https://github.com/team/chess/tree/main', 'https://github.com/team/chess'],
  ['https://github.com/team/chess/issues/4', 'https://github.com/team/chess'],
  ['https://github.com/tree/tree', 'https://github.com/tree/tree'],
  ['https://gitlab.com/school/team/chess/-/tree/main', 'https://gitlab.com/school/team/chess'],
  [
    'https://gitlab.com/school/team/tree/chess.git',
    'https://gitlab.com/school/team/tree/chess.git',
  ],
  ['https://user:secret@example.com:443/chess.git', 'https://example.com/chess.git'],
  ['localhost:8083/team/chess.git', 'http://localhost:8083/team/chess.git'],
])('normalizes %j', (input, expectedUrl) => {
  expect(parseRemote(input)?.url).toBe(expectedUrl);
});

test.each([
  '',
  'chess',
  'team/chess',
  'https://github.com',
  'file:///data/chess',
  'ext::sh',
  'git@github.com:team/chess.git',
])('rejects %j', (input) => {
  expect(parseRemote(input)).toBeNull();
});

test.each([
  ['https://github.com/team/chess/tree/fix/a%C3%B1o', ['fix', 'fix/año']],
  ['https://github.com/team/chess/releases/tag/v1.0', ['v1.0']],
  ['https://gitlab.com/team/chess/-/tree/main?ref_type=heads', ['main']],
  ['https://bitbucket.org/team/chess/src/main/', ['main']],
  ['https://codeberg.org/team/chess/src/branch/main', ['main']],
])('reads the possible ref names of %s', (input, expectedNames) => {
  expect(parseRemote(input)?.refNames).toEqual(expectedNames);
});

test('decodes the repository name', () => {
  expect(parseRemote('https://example.com/team/Mi%20A%C3%B1o.git/')?.repositoryName).toBe('Mi Año');
});

test.each([
  'git@github.com:team/chess.git',
  'ssh://git@github.com:22/team/chess.git',
  'git://github.com/team/chess.git',
])('suggests the HTTPS form of %s', (input) => {
  expect(suggestHttpsUrl(input)).toBe('https://github.com/team/chess.git');
});

test.each([
  ['https://user:s%2Fecret@example.com/a.git', 'user', 's/ecret'],
  ['https://user@mail.example:p@ss%@example.com/a.git', 'user@mail.example', 'p@ss%'],
  ['https://user@example.com/a.git', 'user', ''],
  ['https://ghp_example@example.com/a.git', '', 'ghp_example'],
])('separates the credential of %s', (input, username, token) => {
  expect(splitUserInfo(input)).toEqual({ url: 'https://example.com/a.git', username, token });
});

test('takes no credential from an @ in the path', () => {
  expect(splitUserInfo('https://example.com/@team/chess.git')).toBeNull();
});
