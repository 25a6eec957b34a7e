import type { ReactNode } from 'react';
import { View } from 'react-native';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  /** A string gets the standard style. */
  title: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Part of the row's own press target. */
  trailing?: ReactNode;
  /** A control at the row's end that is pressed separately from the row. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
}

/** A flat list row that includes the screen margin and its separator. */
export function Row({
  title,
  subtitle,
  leading,
  trailing,
  action,
  hasChevron = false,
  onPress,
  onLongPress,
  accessibilityLabel,
}: RowProps): ReactNode {
  const className = `min-h-13 flex-1 flex-row items-center gap-3 py-3.5 pl-4 ${action ? 'pr-2' : 'pr-4'}`;
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        {typeof title === 'string' ? <Text variant="label">{title}</Text> : title}
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ArrowRightSLine} />}
    </>
  );

  return (
    <View>
      <View className="flex-row items-center">
        {onPress ? (
          <Touchable
            aria-label={accessibilityLabel}
            className={className}
            onPress={onPress}
            onLongPress={onLongPress}
          >
            {content}
          </Touchable>
        ) : (
          <View className={className}>{content}</View>
        )}
        {action && <View className="pr-4">{action}</View>}
      </View>
      <View className="mx-4 h-px bg-border" />
    </View>
  );
}
