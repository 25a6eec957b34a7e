import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** Android's `ViewConfiguration.getDoubleTapTimeout()`. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Takes the touches in its parent just after mounting, so that a double tap's second tap does not
 * press a control that the first one revealed. Render it as the last child.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <View collapsable={false} className="absolute inset-0" />;
}
