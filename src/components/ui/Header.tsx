import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowLeftSLine from 'react-native-remix-icon/src/icons/ArrowLeftSLine';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Shows Close instead of Back, for a screen that slides up. */
  isModal?: boolean;
  onBack?: () => void;
  trailing?: ReactNode;
}

export function Header({
  title,
  isModal = false,
  onBack = navigateBack,
  trailing,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      <View className="flex-1 flex-row">
        <IconButton
          icon={isModal ? CloseLine : ArrowLeftSLine}
          color="foreground"
          label={isModal ? t('common.close') : t('common.back')}
          onPress={onBack}
        />
      </View>
      <Text
        role="heading"
        variant="header"
        numberOfLines={1}
        className={trailing ? 'max-w-[45%]' : 'max-w-[70%]'}
      >
        {title}
      </Text>
      <View className="flex-1 flex-row items-center justify-end">{trailing}</View>
    </HeaderBar>
  );
}

/** The 52 dp bar with its rule, for a header with custom content. */
export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  return <View className="h-13 flex-row items-center border-b border-border px-1">{children}</View>;
}
