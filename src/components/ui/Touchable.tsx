import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { tv } from 'tailwind-variants';
import { i18n } from '@/i18n/i18n';

const getTouchableClasses = tv({ base: 'active:bg-subtle' });

interface TouchableProps extends PressableProps {
  /** Opens a menu. TalkBack lists it among the element's actions. */
  onLongPress?: () => void;
}

/** A pressable surface that shows its pressed state. Its role defaults to `button`. */
export function Touchable({ className, onLongPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={getTouchableClasses({ className })}
      accessibilityActions={
        onLongPress && [{ name: 'longpress', label: i18n.t('common.moreActions') }]
      }
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      {...props}
    />
  );
}
