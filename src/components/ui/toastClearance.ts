import { useContext, useEffect } from 'react';
import { create } from 'zustand';
import { ScreenFocusContext } from '@/hooks/useBackHandler';
import { useIsModalShown } from './ModalPortal';

/** Clears the editor's key rows and a screen's bottom action. */
export const MIN_TOAST_CLEARANCE = 96;

const useReservation = create<{ height: number }>(() => ({ height: 0 }));

/** Keeps toasts out of the bottom `height` dp of the calling screen, while that screen is focused. */
export function useReserveToastClearance(height: number): void {
  const isScreenFocused = useContext(ScreenFocusContext);
  useEffect(() => {
    if (!isScreenFocused) return;
    useReservation.setState({ height });
    return () => useReservation.setState({ height: 0 });
  }, [height, isScreenFocused]);
}

/** Returns the height above the keyboard or the navigation bar that a toast must not cover. */
export function useToastClearance(): number {
  const reservedHeight = useReservation(({ height }) => height);
  const isModalShown = useIsModalShown();
  return isModalShown ? MIN_TOAST_CLEARANCE : Math.max(reservedHeight, MIN_TOAST_CLEARANCE);
}
