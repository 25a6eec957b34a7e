import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { playHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const getGroupClasses = tv({
  base: 'flex-row rounded-lg border border-border p-0.5',
  variants: { size: { large: 'min-h-11', small: 'min-h-9' } },
});

const getSegmentClasses = tv({
  base: 'min-w-10 shrink items-center justify-center rounded-md',
  variants: {
    size: { large: 'grow px-2', small: 'px-3' },
    isSelected: { true: 'bg-subtle' },
  },
});

const HIT_SLOP = { top: 7, bottom: 7 };

interface SegmentedControlProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  size?: 'large' | 'small';
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  size = 'large',
  className,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      hitSlop={HIT_SLOP}
      className={getGroupClasses({ size, className })}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={HIT_SLOP}
            className={getSegmentClasses({ size, isSelected })}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
          >
            <Text variant="label" color={isSelected ? 'foreground' : 'muted'} numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
