import { openJShell } from '../../test/support/jshell';
import { waitUntil } from '../../test/support/waitUntil';

function matchCompilerError(text: string) {
  return {
    isError: true,
    notices: [{ code: 'compilerError', message: { text: expect.stringContaining(text) } }],
  };
}

test('evaluates nothing while the last snippet is incomplete', async () => {
  const { getState } = await openJShell();

  expect(await getState().submitInput('int a = 1; int twice(int n) {')).toBe(false);
  expect(getState().entries).toEqual([]);
});

test('gives each snippet of an input an entry with its own outcome', async () => {
  const { getState, evaluateInput } = await openJShell();

  await evaluateInput(
    'int twice(int n) { return n * 2; } System.out.print("¿Año? 😀"); twice("4"); 1 / 0',
  );

  expect(getState().entries).toMatchObject([
    { notices: [{ code: 'created', kind: 'method', name: 'twice(int)' }] },
    { output: '¿Año? 😀', result: '' },
    matchCompilerError('String cannot be converted to int'),
    {
      isError: true,
      notices: [{ code: 'exception', stackTrace: 'java.lang.ArithmeticException: / by zero' }],
    },
  ]);
});

test('names what a declaration still lacks', async () => {
  const { evaluateInput } = await openJShell();

  expect(
    await evaluateInput('double tax(double price) { return price * rate; } tax(1)'),
  ).toMatchObject({
    isError: true,
    notices: [{ code: 'unusable', name: 'tax(double)', missingNames: ['rate'] }],
  });
});

test("hides the server's libraries from snippets", async () => {
  const { evaluateInput } = await openJShell();

  expect(await evaluateInput('new com.google.gson.Gson()')).toMatchObject(
    matchCompilerError('does not exist'),
  );
});

test('completes the members of a variable', async () => {
  const { getState, evaluateInput } = await openJShell();
  await evaluateInput('String name = "Java"');

  expect(await getState().findCompletions('name.toUp', new AbortController().signal)).toEqual({
    startOffset: 5,
    suggestions: ['toUpperCase('],
  });
});

test.each([
  ['System.exit(3)', { code: 'exited', exitCode: 3 }],
  ['new Scanner(System.in).nextLine()', { code: 'inputUnavailable' }],
  ['Stream.generate(() -> "ñ").forEach(System.out::print)', { code: 'outputLimit' }],
  [
    'List<long[]> all = new LinkedList<>(); while (true) all.add(new long[999]);',
    { code: 'heapExhausted' },
  ],
  ['/vars', { code: 'commandUnavailable' }],
])('explains %s and keeps a working prompt', async (source, notice) => {
  const { evaluateInput } = await openJShell();

  expect(await evaluateInput(source)).toMatchObject({ isError: true, notices: [notice] });
  expect(await evaluateInput('System.out.print("ok")')).toMatchObject({ output: 'ok' });
});

async function stopEndlessSnippet(statements: string) {
  const shell = await openJShell();
  await shell
    .getState()
    .submitInput(`int kept = 7; { System.out.print("started"); ${statements} }`);
  await waitUntil(() => shell.getState().entries.at(-1)?.output);
  shell.getState().stopEvaluation();
  return { ...shell, entry: await shell.waitForResult() };
}

test('stops an endless snippet and keeps the variables', async () => {
  const { entry, evaluateInput } = await stopEndlessSnippet('while (true) {}');

  expect(entry?.notices).toEqual([{ code: 'stopped' }]);
  expect((await evaluateInput('kept'))?.result).toBe('kept ==> 7');
});

test('restarts the process when a snippet ignores Stop', async () => {
  // Reading a pipe blocks in native code, where neither an interrupt nor Thread.stop reaches.
  const { entry, evaluateInput } = await stopEndlessSnippet(
    'new ProcessBuilder("cat").start().getInputStream().read();',
  );

  expect(entry?.notices).toEqual([{ code: 'killed' }]);
  expect(await evaluateInput('kept')).toMatchObject(matchCompilerError('cannot find symbol'));
});

test('clears the entries and variables on Reset, and keeps the history', async () => {
  const { getState, evaluateInput } = await openJShell();
  await evaluateInput('int total = 1');

  await getState().resetSession();
  await evaluateInput('total');

  expect(getState()).toMatchObject({
    entries: [{ isError: true }],
    history: ['int total = 1', 'total'],
  });
});

test('restores the entries of an earlier launch as an expired session', async () => {
  const firstLaunch = await openJShell();
  await firstLaunch.evaluateInput('2 + 3; int a = 1.5');
  await firstLaunch.container.dispose();

  const { getState } = await openJShell(firstLaunch.container.services);

  expect(getState()).toMatchObject({
    entries: [{ id: 1, result: '$1 ==> 5' }, matchCompilerError('possible lossy conversion')],
    lastExpiredEntryId: 2,
  });
});
