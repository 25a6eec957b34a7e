import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** False inside a screen that another screen covers. */
export const ScreenFocusContext = createContext(true);

/** Consumes Android's Back while `isEnabled`. The handler that was enabled last takes precedence. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const isScreenFocused = useContext(ScreenFocusContext);
  const handleBack = useEffectEvent(() => {
    if (isScreenFocused) onBack();
    return isScreenFocused;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
