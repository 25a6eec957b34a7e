import { defineRequest } from '../rpc/protocol';

export interface MainClass {
  /** The binary name that the Java launcher takes, such as `com.example.Outer$Inner`. */
  className: string;
  /** The project-relative source file. */
  path: string;
  moduleDirectory: string;
}

/** A compiler error. `path` is project-relative; lines and columns are 1-based. */
export interface CompileError {
  path: string;
  line: number;
  col: number;
  code: string;
  message: string;
}

/** Absolute paths, inside `snapshotDirectory` when the request has one and `build/` otherwise. */
export interface ModuleOutput {
  moduleDirectory: string;
  /** The module's classes and resources, those of the modules that it uses, then its libraries. */
  runtimeClassPath: string[];
  /** Present with `includeTests`. */
  testClassesDirectory?: string;
  /** Present with `includeTests`: the whole class path of a test run. */
  testClassPath?: string[];
}

export interface CompileParams {
  /** Also compiles test sources. Rejects with TEST_DEPENDENCIES_UNRESOLVED until they resolve. */
  includeTests?: boolean;
  /** An absolute directory that receives a copy of the output. The caller deletes it. */
  snapshotDirectory?: string;
}

export interface CompileResult {
  success: boolean;
  /** Errors only. They and the warnings are published as diagnostics before the response. */
  diagnostics: CompileError[];
  /** Empty unless `success`. */
  mainClasses: MainClass[];
  /** Empty unless `success`. */
  modules: ModuleOutput[];
}

/** Compiles what changed. Cancellable; progress counts source files under the task `compile`. */
export const compileRequest = defineRequest<CompileParams, CompileResult>('build/compile');
