import type { ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** The longest label that fits half of a dialog on a 360 dp screen, at the default font scale. */
const MAX_INLINE_LABEL_LENGTH = 15;

interface DialogProps {
  visible?: boolean;
  title: string;
  message?: string;
  /**
   * Rendered in a portal, which updates one commit late. Keep the state of a text field in a
   * child component, with its own `DialogActions`, or the caret jumps on Android.
   */
  children?: ReactNode;
  actions?: ButtonProps[];
  onDismiss: () => void;
}

export function Dialog({
  visible = true,
  title,
  message,
  children,
  actions,
  onDismiss,
}: DialogProps): ReactNode {
  if (!visible) return null;
  return (
    <Overlay alignment="center" onDismiss={onDismiss}>
      <View role="dialog" aria-label={title} className="shrink">
        <ScrollView
          keyboardShouldPersistTaps="handled"

          contentContainerClassName="gap-4 p-5"
        >
          <View className="gap-2">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message !== undefined && <Text color="muted">{message}</Text>}
          </View>
          {children}
        </ScrollView>
        {actions && (
          <View className="px-5 pb-5">
            <DialogActions actions={actions} />
          </View>
        )}
      </View>
    </Overlay>
  );
}

/** List the dismissing action first. Two short labels share a row; others stack, last on top. */
export function DialogActions({ actions }: { actions: ButtonProps[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isInline =
    actions.length <= 2 &&
    actions.every(({ label }) => label.length * fontScale <= MAX_INLINE_LABEL_LENGTH);
  return (
    <View className={isInline ? 'flex-row gap-2' : 'flex-col-reverse gap-2'}>
      {actions.map((action) => (
        <Button
          key={action.label}
          variant="outline"
          className={isInline ? 'flex-1' : undefined}
          {...action}
        />
      ))}
    </View>
  );
}
