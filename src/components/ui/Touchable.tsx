import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { tv } from 'tailwind-variants';

const getTouchableClasses = tv({ base: 'active:bg-subtle' });

/** A pressable surface that shows its pressed state. Its role defaults to `button`. */
export function Touchable({ className, ...props }: PressableProps): ReactNode {
  return <Pressable role="button" className={getTouchableClasses({ className })} {...props} />;
}
