import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Consumes Android's Back while `isEnabled`. The handler that was enabled last takes precedence. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
