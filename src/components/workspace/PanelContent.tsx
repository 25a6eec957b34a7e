import { memo, type ComponentType, type ReactNode } from 'react';
import { useAppStore } from '@/hooks/useAppStore';
import { createPanelStore, type PanelTab } from '@/stores/panelStore';
import { FindPanel } from '../find/FindPanel';
import { ProblemsPanel } from '../language/ProblemsPanel';
import { RunPanel } from '../processes/RunPanel';
import { TestsPanel } from '../testing/TestsPanel';

const PANELS: Record<PanelTab, ComponentType> = {
  problems: ProblemsPanel,
  run: RunPanel,
  find: FindPanel,
  tests: TestsPanel,
};

/** Memoized because the panel's frame renders on each step of the keyboard's animation. */
export const PanelContent = memo(function PanelContent(): ReactNode {
  const ActivePanel = PANELS[useAppStore(createPanelStore, (state) => state.activeTab)];
  return <ActivePanel />;
});
