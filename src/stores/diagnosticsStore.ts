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
  errorCount: number;
  warningCount: number;
  /**
   * Builds the list of the active project's problems: errors first, then by file and position.
   * Each change replaces this function, so that its result can be memoized.
   */
  listDiagnostics(): Diagnostic[];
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
  const counts = { errorCount: 0, warningCount: 0 };
  let buildDiagnostics: Diagnostic[] = [];

  const store = createStore<DiagnosticsState>(() => ({
    ...counts,
    listDiagnostics,
    getFileDiagnostics,
    setBuildDiagnostics,
  }));

  function listDiagnostics(): Diagnostic[] {
    const paths = [...compilerDiagnosticsByPath.keys()].sort();
    const all = [
      ...buildDiagnostics,
      ...paths.flatMap((path) => compilerDiagnosticsByPath.get(path) ?? []),
    ];
    return [
      ...all.filter(({ severity }) => severity === 'error'),
      ...all.filter(({ severity }) => severity === 'warning'),
    ];
  }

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

  function updateCounts(removed: Diagnostic[], added: Diagnostic[]): void {
    for (const { severity } of removed) counts[`${severity}Count`] -= 1;
    for (const { severity } of added) counts[`${severity}Count`] += 1;
  }

  function publishChanges(changedPaths: Iterable<string>): void {
    for (const path of changedPaths) updateSquiggles(path);
    store.setState({ ...counts, listDiagnostics: () => listDiagnostics() });
  }

  function setBuildDiagnostics(diagnostics: Diagnostic[]): void {
    const changedPaths = new Set([...buildDiagnostics, ...diagnostics].map(({ path }) => path));
    updateCounts(buildDiagnostics, diagnostics);
    buildDiagnostics = diagnostics;
    publishChanges(changedPaths);
  }

  function setCompilerDiagnostics(path: string, diagnostics: Diagnostic[]): void {
    updateCounts(compilerDiagnosticsByPath.get(path) ?? [], diagnostics);
    compilerDiagnosticsByPath.set(path, diagnostics);
    publishChanges([path]);
  }

  function clearCompilerDiagnostics(): void {
    const changedPaths = [...compilerDiagnosticsByPath.keys()];
    updateCounts([...compilerDiagnosticsByPath.values()].flat(), []);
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
    setCompilerDiagnostics(
      path,
      diagnostics.map((diagnostic) => convertDiagnostic(project.id, path, diagnostic)),
    );
  });
  documentsStore.subscribe(({ tabs }, previousState) => {
    const knownDocuments = new Set(previousState.tabs.map(({ document }) => document));
    for (const { path, document } of tabs) {
      if (!knownDocuments.has(document)) updateSquiggles(path);
    }
  });
  onActiveProjectChange(container, () => {
    setBuildDiagnostics([]);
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
