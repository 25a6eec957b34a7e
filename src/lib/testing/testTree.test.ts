import {
  applyTestEvents,
  countTests,
  listTestRows,
  selectTests,
  skipUnfinishedTests,
  type TestEvent,
} from './testTree';

const EVENTS: TestEvent[] = [
  { id: 'engine', name: 'JUnit Jupiter', status: 'running' },
  { id: 'a', parentId: 'engine', name: 'ATest', className: 'ATest', status: 'passed' },
  { id: 'a1', parentId: 'a', name: 'adds', isTest: 'true', status: 'passed' },
  { id: 'b', parentId: 'engine', name: 'BTest', className: 'BTest', status: 'running' },
  { id: 'b1', parentId: 'b', name: 'divides', isTest: 'true', status: 'pending' },
  { id: 'b2', parentId: 'b', name: 'rounds', isTest: 'true', status: 'pending' },
  { id: 'b1', status: 'failed' },
];
const tree = applyTestEvents(new Map(), 'app', EVENTS);

function describeRows(expansionOverrides: Record<string, boolean>) {
  return listTestRows(tree, expansionOverrides).map(
    ({ depth, node, status }) => `${depth} ${node.name} ${status}`,
  );
}

test('lists failed classes first, and expands only those', () => {
  expect(describeRows({})).toEqual([
    '0 BTest failed',
    '1 divides failed',
    '1 rounds pending',
    '0 ATest passed',
  ]);
});

test("follows the user's choice of expanded classes", () => {
  expect(describeRows({ 'app:a': true, 'app:b': false })).toEqual([
    '0 BTest failed',
    '0 ATest passed',
    '1 adds passed',
  ]);
});

test('counts unfinished tests as skipped once the run has ended', () => {
  expect(countTests(skipUnfinishedTests(tree))).toEqual({
    passed: 1,
    failed: 1,
    skipped: 1,
    pending: 0,
    running: 0,
  });
});

test('keeps the equal identifiers of two modules apart', () => {
  expect(countTests(applyTestEvents(tree, 'library', EVENTS)).passed).toBe(2);
});

test('reruns a test without a source through its nearest ancestor', () => {
  const failedNodes = [...tree.values()].filter(({ status }) => status === 'failed');

  expect(selectTests(tree, failedNodes)).toEqual([
    { moduleDirectory: 'app', selectors: [{ className: 'BTest' }] },
  ]);
});
