import { useContext, useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';
import { ScreenFocusContext } from '@/hooks/useBackHandler';

/** The ids of the modals that are shown, topmost last. */
const useModalStack = create<{ ids: string[] }>(() => ({ ids: [] }));

export function useIsModalShown(): boolean {
  return useModalStack(({ ids }) => ids.length > 0);
}

// Android has no `aria-modal`, so whatever a modal covers must hide itself from TalkBack. Those
// views are not collapsable: flattening one would detach its children, which drops the input focus.

/** Draws each `ModalPortal` among its descendants over `children`. */
export function ModalHost({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useIsModalShown();
  return (
    <Portal.Host>
      <View
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
    </Portal.Host>
  );
}

/** A layer over the whole window. It is hidden while another screen covers its own. */
export function ModalPortal({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  const isScreenFocused = useContext(ScreenFocusContext);
  const isCovered = useModalStack(({ ids }) => ids.slice(0, -1).includes(id));

  useEffect(() => {
    if (!isScreenFocused) return;
    useModalStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useModalStack.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, isScreenFocused]);

  return (
    <Portal>
      <View
        collapsable={false}
        importantForAccessibility={isCovered || !isScreenFocused ? 'no-hide-descendants' : 'auto'}
        style={isScreenFocused ? styles.layer : styles.hiddenLayer}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  layer: { flex: 1, pointerEvents: 'box-none' },
  hiddenLayer: { flex: 1, pointerEvents: 'none', opacity: 0 },
});
