export const testing = {
  emptyTitle: 'No test results yet',
  emptyMessage: 'JUnit 4 and Jupiter tests show their results here.',
  runAll: 'Run all tests',
  runFile: 'Run tests in {{name}}',
  runAtCursor: 'Run test at cursor',
  rerunFailed: 'Rerun failed',
  rerunNamed: 'Rerun {{name}}',
  starting: 'Starting tests…',
  stop: 'Stop tests',
  expected: 'Expected',
  actual: 'Actual',
  openFailure: 'Open {{location}}',
  duration: '{{durationMs}} ms',
  openDependencies: 'Open Dependencies',
  showProblems: 'Show problems',
  showOutput: 'Show output',
  counts: {
    failed_one: '{{count}} failed',
    failed_other: '{{count}} failed',
    passed_one: '{{count}} passed',
    passed_other: '{{count}} passed',
    skipped_one: '{{count}} skipped',
    skipped_other: '{{count}} skipped',
  },
  status: {
    pending: 'waiting',
    running: 'running',
    passed: 'passed',
    failed: 'failed',
    skipped: 'skipped',
  },
  errors: {
    NO_TESTS_FOUND: 'No tests found. A test is a method marked with @Test.',
    JUNIT_MISSING:
      'This project does not use JUnit. Add org.junit.jupiter:junit-jupiter as a test dependency.',
    JUNIT_LAUNCHER_MISSING:
      'Jupiter tests also need junit-platform-launcher and junit-jupiter-engine. Add both libraries.',
    TEST_RUN_STOPPED: 'Stopped. The remaining tests were skipped.',
    TEST_RUN_INCOMPLETE:
      'The tests ended early. One may have called System.exit or run out of memory.',
  },
};
