import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  SEVERITY_ERROR,
  publishDiagnosticsNotification,
  type PublishedDiagnostic,
} from '@/api/tooling/diagnostics';
import type { Diagnostic } from '@/lib/diagnostics/diagnostic';
import { getTextOffset, toTextPosition } from '@/lib/lsp/positions';
import { getProjectPath } from '@/lib/paths';
import type { AppContainer } from './container';
import { createDocumentsStore } from './documentsStore';
import { createProjectsStore, onActiveProjectChange, selectActiveProject } from './projectsStore';
import { createToolingClient } from './toolingClient';

export interface DiagnosticsState {
  /** The active project's problems: errors first, then by file and position. */
  diagnostics: Diagnostic[];
  errorCount: number;
  warningCount: number;
  /** A squiggle's `id` is an index into this list. */
  getFileDiagnostics(path: string): Diagnostic[];
  /** Replaces the problems of the build files and their dependencies. */
  setBuildDiagnostics(diagnostics: Diagnostic[]): void;
}

export function createDiagnosticsStore(container: AppContainer): StoreApi<DiagnosticsState> {
  const tooling = container.get(createToolingClient);
  const projectsStore = container.get(createProjectsStore);
  const documentsStore = container.get(createDocumentsStore);
  const compilerDiagnosticsByPath = new Map<string, Diagnostic[]>();
  let buildDiagnostics: Diagnostic[] = [];

  const store = createStore<DiagnosticsState>(() => ({
    diagnostics: [],
    errorCount: 0,
    warningCount: 0,
    getFileDiagnostics,
    setBuildDiagnostics(diagnostics) {
      const changedPaths = new Set([...buildDiagnostics, ...diagnostics].map(({ path }) => path));
      buildDiagnostics = diagnostics;
      publishChanges(changedPaths);
    },
  }));

  function getFileDiagnostics(path: string): Diagnostic[] {
    return [
      ...buildDiagnostics.filter((diagnostic) => diagnostic.path === path),
      ...(compilerDiagnosticsByPath.get(path) ?? []),
    ];
  }

  function updateSquiggles(path: string): void {
    const document = documentsStore.getState().getDocument(path);
    document?.setSquiggles(
      getFileDiagnostics(path).map(({ line, col, endLine, endCol, severity }, id) => ({
        id,
        severity,
        from: getTextOffset(document.state.doc, { line, col }),
        to: getTextOffset(document.state.doc, { line: endLine, col: endCol }),
      })),
    );
  }

  function publishChanges(changedPaths: Iterable<string>): void {
    for (const path of changedPaths) updateSquiggles(path);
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
    const changedPaths = [...compilerDiagnosticsByPath.keys()];
    compilerDiagnosticsByPath.clear();
    publishChanges(changedPaths);
  }

  tooling.onStart(clearCompilerDiagnostics);
  tooling.onNotification(publishDiagnosticsNotification, ({ uri, version, diagnostics }) => {
    const project = selectActiveProject(projectsStore.getState());
    const path = project && getProjectPath(project.rootPath, uri);
    if (!project || path === null) return;
    const currentVersion = documentsStore.getState().getDocumentVersion(path);
    if (version !== undefined && currentVersion !== undefined && version < currentVersion) return;
    compilerDiagnosticsByPath.set(
      path,
      diagnostics.map((diagnostic) => convertDiagnostic(project.id, path, diagnostic)),
    );
    publishChanges([path]);
  });
  documentsStore.subscribe(({ tabs }, previousState) => {
    const knownDocuments = new Set(previousState.tabs.map(({ document }) => document));
    for (const { path, document } of tabs) {
      if (!knownDocuments.has(document)) updateSquiggles(path);
    }
  });
  onActiveProjectChange(container, () => {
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
  const end = toTextPosition(range.end);
  return {
    projectId,
    path,
    ...toTextPosition(range.start),
    endLine: end.line,
    endCol: end.col,
    severity: severity === SEVERITY_ERROR ? 'error' : 'warning',
    message,
    code,
    details: { arguments: data.arguments },
    requiredLanguageLevel: data.requiredLanguageLevel,
  };
}
