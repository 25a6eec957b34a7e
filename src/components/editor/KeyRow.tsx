import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, ScrollView, View, type ViewStyle } from 'react-native';
import { tv } from 'tailwind-variants';
import { MIN_TARGET_SIZE } from '@/theme/tokens';
import { playHaptic } from '../ui/haptics';
import { Icon, type IconComponent } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface Key {
  /** The accessible name. It is also shown, unless there is a `text` or an `icon`. */
  label: string;
  text?: string;
  icon?: IconComponent;
  onPress: () => void;
  /** Whether holding the key repeats it. */
  isRepeating?: boolean;
  disabled?: boolean;
}

interface KeyRowProps {
  keys: Key[];
  /** Whether the keys keep their width and scroll. Otherwise they share the row's width. */
  isScrollable?: boolean;
}

/** The symbols that phone keyboards hide behind a mode switch, by their frequency in Java. */
const SYMBOLS = [...'{}();"=.,<>[]+-*/!&|:?\'_@\\%#$^~'];
const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 50;

const getKeycapClasses = tv({
  base: 'flex-1 items-center justify-center rounded-md border border-border bg-popover',
  variants: { pressed: { true: 'bg-subtle' }, disabled: { true: 'opacity-40' } },
});

export function createSymbolKeys(onInsert: (symbol: string) => void): Key[] {
  return SYMBOLS.map((symbol) => ({ label: symbol, onPress: () => onInsert(symbol) }));
}

/** A row of keys above the keyboard. Pressing one leaves the focus where it is. */
export function KeyRow({ keys, isScrollable = false }: KeyRowProps): ReactNode {
  const style = isScrollable ? { width: MIN_TARGET_SIZE } : { flex: 1 };
  const buttons = keys.map((key) => <KeyButton key={key.label} {...key} style={style} />);
  if (!isScrollable) return <View className="flex-row bg-card px-1">{buttons}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      fadingEdgeLength={32}
      className="shrink-0 grow-0 bg-card"
      contentContainerClassName="px-1"
    >
      {buttons}
    </ScrollView>
  );
}

function KeyButton({
  label,
  text = label,
  icon,
  onPress,
  isRepeating = false,
  disabled = false,
  style,
}: Key & { style: ViewStyle }): ReactNode {
  const repeatTimer = useRef<ReturnType<typeof setInterval>>(undefined);
  const stopRepeating = (): void => clearInterval(repeatTimer.current);
  useEffect(() => stopRepeating, []);

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  function startRepeating(): void {
    handlePress();
    repeatTimer.current = setInterval(onPress, REPEAT_INTERVAL_MS);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      delayLongPress={REPEAT_DELAY_MS}
      className="h-11 p-[3px]"
      style={style}
      onPress={handlePress}
      onLongPress={isRepeating ? startRepeating : undefined}
      onPressOut={stopRepeating}
    >
      {({ pressed }) => (
        <View className={getKeycapClasses({ pressed, disabled })}>
          {icon ? (
            <Icon icon={icon} size={18} color="foreground" />
          ) : (
            <Text variant="codeHeader" maxFontSizeMultiplier={1.3}>
              {text}
            </Text>
          )}
        </View>
      )}
    </Pressable>
  );
}
