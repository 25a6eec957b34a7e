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
  /** Counts the calls of `showPanel`, including those that change nothing else. */
  showCount: number;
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
    showCount: 0,

    showPanel(tab) {
      const { position, showCount } = get();
      set({
        activeTab: tab,
        position: position === 'collapsed' ? 'half' : position,
        showCount: showCount + 1,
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
