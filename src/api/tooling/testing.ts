import type { StackFrame } from '@/lib/processes/stackFrames';
import type { ModuleTests, TestEvent, TestSelector } from '@/lib/testing/testTree';
import { defineRequest } from '../rpc/protocol';

/** The whole project, the file at `path`, or the method at that file's 1-based `line`. */
export interface TestScope {
  path?: string;
  line?: number;
}

export const findTestsRequest = defineRequest<TestScope, ModuleTests[]>('testing/findTests');

/** Returns the test JVM's arguments. JUNIT_MISSING, JUNIT_LAUNCHER_MISSING. */
export const prepareTestRunRequest = defineRequest<
  { classPath: string[]; selectors: TestSelector[] },
  string[]
>('testing/prepareRun');

export const readTestReportRequest = defineRequest<
  { offset: number },
  { events: TestEvent[]; nextOffset: number }
>('testing/readReport');

/** Returns the project-relative source file of a stack frame, or null for a library's frame. */
export const findFrameSourceRequest = defineRequest<
  StackFrame & { activePath: string | null },
  string | null
>('testing/findFrameSource');
