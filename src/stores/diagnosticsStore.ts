import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  SEVERITY_ERROR,
  publishDiagnosticsNotification,
  type PublishedDiagnostic,
} from '@/api/tooling/diagnostics';
import type { Diagnostic } from '@/lib/diagnostics/diagnostic';
import { getProjectPath } from '@/lib/paths';
import type { AppContainer } from './container';
import { createProjectsStore, selectActiveProject } from './projectsStore';
import { createToolingClient } from './toolingClient';

export interface DiagnosticsState {
  /** The active project's problems: errors first, then by file and position. */
  diagnostics: Diagnostic[];
  errorCount: number;
  warningCount: number;
  /** Replaces the problems of the build files and their dependencies. */
  setBuildDiagnostics(diagnostics: Diagnostic[]): void;
}

export function createDiagnosticsStore(container: AppContainer): StoreApi<DiagnosticsState> {
  const tooling = container.get(createToolingClient);
  const projectsStore = container.get(createProjectsStore);
  const compilerDiagnosticsByPath = new Map<string, Diagnostic[]>();
  let buildDiagnostics: Diagnostic[] = [];

  const store = createStore<DiagnosticsState>(() => ({
    diagnostics: [],
    errorCount: 0,
    warningCount: 0,
    setBuildDiagnostics(diagnostics) {
      buildDiagnostics = diagnostics;
      publishState();
    },
  }));

  function publishState(): void {
    const paths = [...compilerDiagnosticsByPath.keys()].sort();
    const all = [
      ...buildDiagnostics,
      ...paths.flatMap((path) => compilerDiagnosticsByPath.get(path) ?? []),
    ];
    const errors = all.filter(({ severity }) => severity === 'error');
    const warnings = all.filter(({ severity }) => severity === 'warning');
    store.setState({
      diagnostics: [...errors, ...warnings],
      errorCount: errors.length,
      warningCount: warnings.length,
    });
  }

  function clearCompilerDiagnostics(): void {
    compilerDiagnosticsByPath.clear();
    publishState();
  }

  tooling.onStart(clearCompilerDiagnostics);
  tooling.onNotification(publishDiagnosticsNotification, ({ uri, diagnostics }) => {
    const project = selectActiveProject(projectsStore.getState());
    const path = project && getProjectPath(project.rootPath, uri);
    if (!project || path === null) return;
    compilerDiagnosticsByPath.set(
      path,
      diagnostics.map((diagnostic) => convertDiagnostic(project.id, path, diagnostic)),
    );
    publishState();
  });
  projectsStore.subscribe((state, previousState) => {
    if (state.activeProjectId === previousState.activeProjectId) return;
    buildDiagnostics = [];
    clearCompilerDiagnostics();
  });

  return store;
}

function convertDiagnostic(
  projectId: string,
  path: string,
  { range, severity, code, message, data }: PublishedDiagnostic,
): Diagnostic {
  return {
    projectId,
    path,
    line: range.start.line + 1,
    col: range.start.character + 1,
    endLine: range.end.line + 1,
    endCol: range.end.character + 1,
    severity: severity === SEVERITY_ERROR ? 'error' : 'warning',
    message,
    code,
    details: { arguments: data.arguments },
    requiredLanguageLevel: data.requiredLanguageLevel,
  };
}
