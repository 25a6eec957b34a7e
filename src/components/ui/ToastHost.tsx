import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { POPOVER_SHADOW } from '@/theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ToastContent } from './toast';
import { useToastClearance } from './toastClearance';
import { toneIcons } from './tones';

const BOTTOM_MARGIN = 8;

const config = { default: ({ props }: { props: ToastContent }) => <ToastCard {...props} /> };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const clearance = useToastClearance();
  return (
    <ToastManager
      config={config}
      position="bottom"
      bottomOffset={Math.max(keyboardHeight, insets.bottom) + clearance + BOTTOM_MARGIN}
      useModal={false}
      showProgressBar={false}
    />
  );
}

function ToastCard({ message, tone, action }: ToastContent): ReactNode {
  return (
    <View
      className="min-h-11 max-w-[92%] flex-row items-center gap-2.5 rounded-xl border border-border bg-popover px-3.5"
      style={{ boxShadow: POPOVER_SHADOW }}
    >
      <Icon icon={toneIcons[tone]} size={18} color={tone} />
      <Text role="alert" aria-live="polite" numberOfLines={6} className="min-w-0 shrink py-2.5">
        {message}
      </Text>
      {action && (
        <Button
          variant="link"
          size="small"
          className="-mr-2"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}
