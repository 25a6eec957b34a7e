import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import { playHaptic } from './haptics';
import { Icon, type IconComponent } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuItem {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  description?: string;
  isDestructive?: boolean;
  isSelected?: boolean;
  disabled?: boolean;
}

interface MenuProps {
  visible?: boolean;
  title?: string;
  items: MenuItem[];
  /** For labels that are code. */
  isMonospace?: boolean;
  /** Also called just before the chosen item's `onPress`. */
  onDismiss: () => void;
}

/** A list of actions at the bottom of the screen, within the thumb's reach. */
export function Menu({
  visible = true,
  title,
  items,
  isMonospace = false,
  onDismiss,
}: MenuProps): ReactNode {
  if (!visible) return null;

  function chooseItem(item: MenuItem): void {
    playHaptic('selection');
    onDismiss();
    item.onPress();
  }

  return (
    <Overlay alignment="flex-end" onDismiss={onDismiss}>
      {title !== undefined && (
        <View className="border-b border-border px-4 py-3.5">
          <Text role="heading" variant="header" numberOfLines={2}>
            {title}
          </Text>
        </View>
      )}
      <ScrollView
        role="menu"
        keyboardShouldPersistTaps="always"

        contentContainerClassName="p-1.5"
      >
        {items.map((item, index) => (
          <Touchable
            key={index}
            role="menuitem"
            disabled={item.disabled}
            className={`min-h-11 flex-row items-center gap-3 rounded-lg px-2.5 py-2 ${item.disabled ? 'opacity-40' : ''}`}
            onPress={() => chooseItem(item)}
          >
            {item.icon && <Icon icon={item.icon} color={item.isDestructive ? 'error' : 'muted'} />}
            <View className="flex-1">
              <Text
                variant={isMonospace ? 'code' : 'label'}
                color={item.isDestructive ? 'error' : 'foreground'}
              >
                {item.label}
              </Text>
              {item.description !== undefined && (
                <Text variant="caption" color="muted">
                  {item.description}
                </Text>
              )}
            </View>
            {item.isSelected && <Icon icon={CheckLine} color="accent" />}
          </Touchable>
        ))}
      </ScrollView>
    </Overlay>
  );
}
