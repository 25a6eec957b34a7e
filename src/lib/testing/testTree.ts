import type { StackFrame } from '../processes/stackFrames';

export type TestStatus = 'pending' | 'running' | 'passed' | 'failed' | 'skipped';

/** Without `methodName`, the whole class. */
export interface TestSelector {
  className: string;
  methodName?: string;
}

/** The tests that run in one JVM. */
export interface ModuleTests {
  moduleDirectory: string;
  selectors: TestSelector[];
}

/** A line of the runner's report. The first event of a node names it, and the last ends it. */
export interface TestEvent extends Partial<TestSelector> {
  id: string;
  status: TestStatus;
  parentId?: string;
  name?: string;
  isTest?: 'true' | 'false';
  durationMs?: string;
  message?: string;
  expected?: string;
  actual?: string;
  frameClassName?: string;
  frameFileName?: string;
  frameLine?: string;
}

/** A test or a container of tests: all of its events, merged. */
export interface TestNode extends TestEvent {
  moduleDirectory: string;
}

/** Nodes by `id`, parents first. */
export type TestTree = ReadonlyMap<string, TestNode>;

export interface TestRow {
  node: TestNode;
  /** For a container, the most significant status in its subtree. */
  status: TestStatus;
  depth: number;
  /** Null for a row without children. */
  isExpanded: boolean | null;
}

const STATUSES_BY_SIGNIFICANCE = ['failed', 'running', 'pending', 'passed', 'skipped'] as const;

export function applyTestEvents(
  tree: TestTree,
  moduleDirectory: string,
  events: TestEvent[],
): TestTree {
  const nodes = new Map(tree);
  for (const event of events) {
    const id = `${moduleDirectory}:${event.id}`;
    const previous = nodes.get(id);
    const parentId = event.parentId ? `${moduleDirectory}:${event.parentId}` : previous?.parentId;
    nodes.set(id, { ...previous, ...event, id, parentId, moduleDirectory });
  }
  return nodes;
}

/** Marks what a finished JVM left unfinished, such as the tests of a class whose set-up failed. */
export function skipUnfinishedTests(tree: TestTree): TestTree {
  const nodes = new Map(tree);
  for (const node of tree.values()) {
    if (node.status === 'pending' || node.status === 'running') {
      nodes.set(node.id, { ...node, status: 'skipped' });
    }
  }
  return nodes;
}

/** Counts tests by status. A container counts only for a failure of its own. */
export function countTests(tree: TestTree): Record<TestStatus, number> {
  const counts = { pending: 0, running: 0, passed: 0, failed: 0, skipped: 0 };
  for (const { isTest, status } of tree.values()) {
    if (isTest === 'true' || status === 'failed') counts[status] += 1;
  }
  return counts;
}

/** Returns what to run to repeat `nodes`. A dynamic test repeats with the method that creates it. */
export function selectTests(tree: TestTree, nodes: TestNode[]): ModuleTests[] {
  const selectorsByModule = new Map<string, TestSelector[]>();
  for (const node of nodes) {
    const selector = findSelector(tree, node);
    if (!selector) continue;
    const selectors = selectorsByModule.get(node.moduleDirectory) ?? [];
    selectors.push(selector);
    selectorsByModule.set(node.moduleDirectory, selectors);
  }
  return [...selectorsByModule].map(([moduleDirectory, selectors]) => ({
    moduleDirectory,
    selectors,
  }));
}

function findSelector(tree: TestTree, node: TestNode | undefined): TestSelector | null {
  if (!node) return null;
  const { className, methodName, parentId = '' } = node;
  return className ? { className, methodName } : findSelector(tree, tree.get(parentId));
}

export function getFailureFrame(node: TestNode): StackFrame | null {
  const { frameClassName: className, frameFileName: fileName } = node;
  return className && fileName ? { className, fileName, line: Number(node.frameLine) } : null;
}

/**
 * Flattens the tree. A container starts expanded if it holds a failure or has no sibling, until
 * `expansionOverrides` holds the user's choice.
 */
export function listTestRows(
  tree: TestTree,
  expansionOverrides: Record<string, boolean>,
): TestRow[] {
  const childrenById = new Map<string | undefined, TestNode[]>();
  for (const node of tree.values()) {
    const siblings = childrenById.get(node.parentId) ?? [];
    siblings.push(node);
    childrenById.set(node.parentId, siblings);
  }

  function getStatus(node: TestNode): TestStatus {
    const statuses = childrenById.get(node.id)?.map(getStatus);
    if (!statuses || node.status === 'failed') return node.status;
    return STATUSES_BY_SIGNIFICANCE.find((status) => statuses.includes(status)) ?? node.status;
  }

  function listRows(nodes: TestNode[], depth: number): TestRow[] {
    return nodes.flatMap((node) => {
      const status = getStatus(node);
      const children = childrenById.get(node.id);
      if (!children) return [{ node, status, depth, isExpanded: null }];
      const isExpanded = expansionOverrides[node.id] ?? (status === 'failed' || nodes.length === 1);
      const row: TestRow = { node, status, depth, isExpanded };
      return isExpanded ? [row, ...listRows(children, depth + 1)] : [row];
    });
  }

  // An engine such as "JUnit Jupiter" has no class, and needs a row only to show its own failure.
  const roots = (childrenById.get(undefined) ?? []).flatMap((root) =>
    root.className || root.status === 'failed' ? [root] : (childrenById.get(root.id) ?? []),
  );
  const failedRoots = roots.filter((root) => getStatus(root) === 'failed');
  return listRows([...new Set([...failedRoots, ...roots])], 0);
}
