import { createProjectQueue } from './projectQueue';

test('starts a task after the earlier task of its project has finished', async () => {
  const { enqueue } = createProjectQueue();
  const events: string[] = [];

  await Promise.all([
    enqueue('a', () => new Promise(setImmediate).then(() => events.push('save'))),
    enqueue('a', async () => events.push('compile')),
  ]);

  expect(events).toEqual(['save', 'compile']);
});

test('runs the next task after a failure', async () => {
  const { enqueue } = createProjectQueue();
  await expect(enqueue('a', () => Promise.reject(new Error('failed')))).rejects.toThrow();

  expect(await enqueue('a', async () => 'result')).toBe('result');
});

test('does not delay the tasks of another project', async () => {
  const { enqueue } = createProjectQueue();
  void enqueue('a', () => new Promise(() => {}));

  expect(await enqueue('b', async () => 'result')).toBe('result');
});

test('a released task still orders the next task after the earlier one', async () => {
  const { enqueue } = createProjectQueue();
  const events: string[] = [];
  void enqueue('a', () => new Promise(setImmediate).then(() => events.push('checkout')));
  void enqueue('a', () => new Promise(() => {}), AbortSignal.abort());

  await enqueue('a', async () => events.push('save'));

  expect(events).toEqual(['checkout', 'save']);
});
