import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import SearchLine from 'react-native-remix-icon/src/icons/SearchLine';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

interface SearchFieldProps extends TextBoxProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A text box with a search icon and, unless `trailing` replaces it, a Clear button. */
export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextBox
      accessibilityLabel={props.placeholder}
      returnKeyType="search"
      leading={
        <View className="-mr-1 pl-3">
          <Icon icon={SearchLine} size={18} />
        </View>
      }
      trailing={
        props.value !== '' && (
          <View className="-my-px">
            <IconButton
              icon={CloseLine}
              iconSize={18}
              label={t('common.clear')}
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}
