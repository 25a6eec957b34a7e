import { getPlainText } from '@/lib/processes/OutputBuffer';
import { registerCleanup } from '../../test/support/cleanup';
import { waitForExit } from '../../test/support/programs';
import { startSourceProgram } from '../../test/support/sourceProgram';
import { createTestContainer } from '../../test/support/testContainer';
import { waitUntil } from '../../test/support/waitUntil';
import { createProcessOutputStore } from './processOutputStore';

async function startProgram(statements: string) {
  const container = await createTestContainer();
  const { javaRuntime } = container.services;
  const record = await startSourceProgram(container, statements);
  const { getState } = createProcessOutputStore(javaRuntime, record.id);
  return {
    container,
    javaRuntime,
    record,
    getState,
    getText: () => getPlainText(getState().blocks),
  };
}

async function loadWholeOutput(statements: string) {
  const { container, record, getState, getText } = await startProgram(statements);
  await waitForExit(container, record);
  const stopFollowing = getState().followOutput();
  await waitUntil(getText);
  stopFollowing();
  while (getState().earlierOutput === 'available') await getState().loadEarlierOutput();
  return { text: getText(), earlierOutput: getState().earlierOutput };
}

test('shows a prompt, the echoed input and the answer in order', async () => {
  const { javaRuntime, record, getState, getText } = await startProgram(
    'System.out.print("Edad: "); System.err.print(new java.util.Scanner(System.in).nextLine() + "!");',
  );
  registerCleanup(getState().followOutput());

  await waitUntil(() => getText() === 'Edad: ');
  await javaRuntime.writeInput(record.id, '¿Año? 😀\n');
  await waitUntil(() => getText().endsWith('!'));

  expect(getState().blocks[0].spans).toMatchObject([
    { stream: 'stdout', text: 'Edad: ' },
    { stream: 'stdin', text: '¿Año? 😀\n' },
    { stream: 'stderr', text: '¿Año? 😀!' },
  ]);
});

test('pages back to the first line without losing or repeating one', async () => {
  const lineCount = 100_000;

  const { text } = await loadWholeOutput(
    `for (int i = 0; i < ${lineCount}; i++) System.out.println(i);`,
  );

  expect(text).toBe(Array.from({ length: lineCount }, (_, index) => `${index}\n`).join(''));
});

test('reports that the 5 MB cap dropped the oldest output', async () => {
  const { earlierOutput } = await loadWholeOutput(
    'for (int i = 0; i < 7000; i++) System.out.println("x".repeat(1000));',
  );

  expect(earlierOutput).toBe('dropped');
});

test.each(['println', 'print'])('holds a bounded window of an endless %s', async (method) => {
  const { javaRuntime, record, getState, getText } = await startProgram(
    `while (true) System.out.${method}("x".repeat(1000));`,
  );
  registerCleanup(getState().followOutput());

  await waitUntil(async () => {
    const { endCursor } = await javaRuntime.readOutput(record.id, { cursor: 0, maxBytes: 16 });
    return endCursor > 20_000_000 && getText();
  });

  expect(getText().length).toBeLessThan(1_100_000);
});

test('detects an attempt to open a Swing window', async () => {
  const { getState, getText } = await startProgram('new javax.swing.JFrame();');
  registerCleanup(getState().followOutput());

  await waitUntil(() => getText().includes('Main.java'));

  expect(getState().hasWindowError).toBe(true);
});
