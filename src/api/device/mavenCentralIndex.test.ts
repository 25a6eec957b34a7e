import { AxiosError, create } from 'axios';
import { createMavenCentralIndex } from './mavenCentralIndex';

function searchWithAdapter(
  query: string,
  adapter: jest.Mock,
  signal = new AbortController().signal,
) {
  return createMavenCentralIndex(create({ adapter })).searchArtifacts(query, signal);
}

const createAdapter = (docs: object[] = []) =>
  jest.fn().mockResolvedValue({ status: 200, data: { response: { numFound: docs.length, docs } } });

test.each([
  ['Gson', 'gson'],
  ['jackson databind', '(jackson AND databind) OR a:jackson-databind'],
  ['(csv*', 'csv'],
])('sends %j as the query %j, with a 15 s timeout', async (text, q) => {
  const adapter = createAdapter();

  await searchWithAdapter(text, adapter);

  expect(adapter.mock.calls).toMatchObject([[{ params: { q, wt: 'json' }, timeout: 15_000 }]]);
});

test('sends no request for coordinates, which already name the library', async () => {
  const adapter = createAdapter();

  await searchWithAdapter('org.json:json:1', adapter);

  expect(adapter).not.toHaveBeenCalled();
});

test('ranks the library whose name and group match first', async () => {
  const adapter = createAdapter([
    { g: 'org.example', a: 'guava-extras' },
    { g: 'org.fork', a: 'guava' },
    { g: 'com.google.guava', a: 'guava' },
  ]);

  const artifacts = await searchWithAdapter('guava', adapter);

  expect(artifacts.map(({ groupId }) => groupId)).toEqual([
    'com.google.guava',
    'org.fork',
    'org.example',
  ]);
});

test('converts the documents of the response', async () => {
  const adapter = createAdapter([
    { id: 'org.json:json', g: 'org.json', a: 'json', latestVersion: '20240303', p: 'jar' },
  ]);

  expect(await searchWithAdapter('json', adapter)).toEqual([
    { groupId: 'org.json', artifactId: 'json', latestVersion: '20240303' },
  ]);
});

test.each([
  ['ARTIFACT_INDEX_TIMEOUT', new AxiosError('timeout', AxiosError.ECONNABORTED)],
  ['OFFLINE', new AxiosError('Network Error', AxiosError.ERR_NETWORK)],
  [
    'ARTIFACT_INDEX_REFUSED',
    Object.assign(new AxiosError('Refused'), { response: { status: 429 } }),
  ],
])('rejects with %s', async (code, error) => {
  await expect(searchWithAdapter('gson', jest.fn().mockRejectedValue(error))).rejects.toMatchObject(
    { code },
  );
});

test('rejects the page of a captive portal', async () => {
  const adapter = jest.fn().mockResolvedValue({ status: 200, data: '<html>Sign in</html>' });

  await expect(searchWithAdapter('gson', adapter)).rejects.toMatchObject({
    code: 'ARTIFACT_INDEX_INVALID_RESPONSE',
  });
});

test('rejects an aborted search as cancelled', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(searchWithAdapter('gson', createAdapter(), controller.signal)).rejects.toMatchObject(
    { code: 'CANCELLED' },
  );
});
