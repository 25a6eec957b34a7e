import { findLatestStableVersion, hasValidCoordinates, parseCoordinates } from './coordinates';

test.each([
  'org.json:json:20240303',
  ' org. json : json : 20240303\n',
  `implementation("org.json:json:20240303")`,
  'implementation ‘org.json:json:20240303’',
  '<dependency> <groupId>org.json</groupId> <artifactId>json</artifactId> <version>20240303</version> </dependency>',
])('parses the coordinates in %j', (text) => {
  expect(parseCoordinates(text)).toEqual({
    groupId: 'org.json',
    artifactId: 'json',
    version: '20240303',
  });
});

test('parses coordinates without a version', () => {
  expect(parseCoordinates('org.json:json')).toMatchObject({ version: '' });
});

test.each(['gson', 'org.json:', 'json parser: fast and small'])(
  'finds no coordinates in %j',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

test.each(['', '${version}', `1'`, '1</version>'])(
  'rejects the version %j for a build file',
  (version) => {
    expect(hasValidCoordinates({ groupId: 'g', artifactId: 'a', version })).toBe(false);
  },
);

test.each([
  [['2.0-RC1', '2.0-M1', '2.0.0.Beta1', '2.0-b01', '1.3-SNAPSHOT', '1.2'], '1.2'],
  [['33.3.1-jre', '33.3.1-android'], '33.3.1-jre'],
  [['6.6.0.Final', '5.0.RELEASE'], '6.6.0.Final'],
  [['20030203.000550', '2.16.1'], '2.16.1'],
  [['20240303', '20090211'], '20240303'],
  [['1.0-alpha2', '1.0-alpha1'], '1.0-alpha2'],
])('proposes from %j the version %s', (versions, expected) => {
  expect(findLatestStableVersion(versions)).toBe(expected);
});
