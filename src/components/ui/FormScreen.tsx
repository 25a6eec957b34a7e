import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { Header } from './Header';
import { Screen } from './Screen';

interface FormScreenProps {
  title: string;
  children: ReactNode;
  /** The actions, which stay visible above the keyboard. */
  footer: ReactNode;
  onBack?: () => void;
  scrollViewRef?: Ref<ScrollView>;
}

export function FormScreen({
  title,
  children,
  footer,
  onBack,
  scrollViewRef,
}: FormScreenProps): ReactNode {
  return (
    <Screen>
      <Header title={title} onBack={onBack} />
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-4 p-4 pt-5"
      >
        {children}
      </ScrollView>
      <View className="gap-2 px-4 pt-2 pb-4">{footer}</View>
    </Screen>
  );
}
