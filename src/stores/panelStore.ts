import { createStore, type StoreApi } from 'zustand/vanilla';

export type PanelTab = 'problems' | 'run' | 'find' | 'tests';

/** In order of increasing height. */
export const PANEL_POSITIONS = ['collapsed', 'half', 'full'] as const;

export type PanelPosition = (typeof PANEL_POSITIONS)[number];

export interface PanelState {
  activeTab: PanelTab;
  position: PanelPosition;
  /** Where the panel last came to rest. It differs from `position` during an animation. */
  settledPosition: PanelPosition;
  /** The Tests tab is hidden until it is first shown. */
  hasTestsTab: boolean;
  showPanel(tab: PanelTab): void;
  collapsePanel(): void;
  /** Lowers the panel if it covers the editor. */
  revealEditor(): void;
  settlePanel(position: PanelPosition): void;
  resetPanel(): void;
}

/** The state of the Workspace's bottom panel. */
export function createPanelStore(): StoreApi<PanelState> {
  return createStore<PanelState>((set, get, store) => ({
    activeTab: 'problems',
    position: 'collapsed',
    settledPosition: 'collapsed',
    hasTestsTab: false,

    showPanel(tab) {
      const { position, hasTestsTab } = get();
      set({
        activeTab: tab,
        position: position === 'collapsed' ? 'half' : position,
        hasTestsTab: hasTestsTab || tab === 'tests',
      });
    },

    collapsePanel() {
      set({ position: 'collapsed' });
    },

    revealEditor() {
      if (get().position === 'full') set({ position: 'half' });
    },

    settlePanel(position) {
      set({ position, settledPosition: position });
    },

    resetPanel() {
      set(store.getInitialState());
    },
  }));
}
