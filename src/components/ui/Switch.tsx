import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './Touchable';
import { playHaptic } from './haptics';

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      className="h-11 justify-center rounded-full"
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
    >
      <View
        className={`w-12 rounded-full border p-[3px] ${value ? 'items-end border-primary bg-primary' : 'border-border bg-subtle'}`}
      >
        <View className={`size-5 rounded-full ${value ? 'bg-card' : 'bg-muted'}`} />
      </View>
    </Touchable>
  );
}
