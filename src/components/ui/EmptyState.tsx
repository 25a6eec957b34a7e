import { useState, type ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Logo } from './Logo';
import { Text } from './Text';

/** At the default font scale. In less height, the icon would push the action out of view. */
const MIN_HEIGHT_FOR_ICON = 230;

interface EmptyStateProps {
  /** Without an icon, the state shows the app's logo and a larger title. */
  icon?: IconComponent;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Fills its parent with a centered message, and scrolls when the parent is too short. */
export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [showsIcon, setShowsIcon] = useState(true);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-1.5 px-6 py-4"
      onLayout={({ nativeEvent }) =>
        setShowsIcon(nativeEvent.layout.height >= MIN_HEIGHT_FOR_ICON * fontScale)
      }
    >
      {showsIcon && (
        <View className={icon ? 'mb-1.5 rounded-xl border border-border p-2.5' : 'mb-4'}>
          {icon ? <Icon icon={icon} size={22} /> : <Logo />}
        </View>
      )}
      <Text role="heading" variant={icon ? 'header' : 'title'} className="max-w-full text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" className="max-w-[290px] text-center">
          {message}
        </Text>
      )}
      {action && <Button variant="outline" size="small" className="mt-2.5" {...action} />}
      {children}
    </ScrollView>
  );
}
