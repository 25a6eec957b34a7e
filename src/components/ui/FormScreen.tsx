import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useBackHandler } from '@/hooks/useBackHandler';
import { ConfirmDialog } from './ConfirmDialog';
import { Header } from './Header';
import { navigateBack } from './navigateBack';
import { Screen } from './Screen';

interface FormScreenProps {
  title: string;
  children: ReactNode;
  /** The actions, which stay visible above the keyboard. */
  footer: ReactNode;
  /** Makes Back ask before it discards the typed text. */
  isDirty?: boolean;
  onBack?: () => void;
  scrollViewRef?: Ref<ScrollView>;
}

export function FormScreen({
  title,
  children,
  footer,
  isDirty = false,
  onBack = navigateBack,
  scrollViewRef,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useBackHandler(isDirty, () => setIsConfirmingDiscard(true));

  return (
    <Screen>
      <Header title={title} onBack={isDirty ? () => setIsConfirmingDiscard(true) : onBack} />
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-4 p-4 pt-5"
      >
        {children}
      </ScrollView>
      <View className="gap-2 px-4 pt-2 pb-4">{footer}</View>
      <ConfirmDialog
        visible={isConfirmingDiscard}
        isDestructive
        title={t('common.discard.title')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={() => {
          setIsConfirmingDiscard(false);
          onBack();
        }}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}
