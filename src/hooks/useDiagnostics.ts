import { useDeferredValue, useMemo } from 'react';
import type { Diagnostic } from '@/lib/diagnostics/diagnostic';
import { createDiagnosticsStore } from '@/stores/diagnosticsStore';
import { useAppStore } from './useAppStore';

/** Returns the active project's problems, or none while `isEnabled` is false. */
export function useDiagnostics(isEnabled = true): Diagnostic[] {
  // A build reports each file separately. Deferring lets one render cover many of those reports.
  const listDiagnostics = useDeferredValue(
    useAppStore(createDiagnosticsStore, (state) => (isEnabled ? state.listDiagnostics : null)),
  );
  return useMemo(() => listDiagnostics?.() ?? [], [listDiagnostics]);
}
