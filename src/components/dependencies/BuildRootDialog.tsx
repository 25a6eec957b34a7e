import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FileCodeLine from 'react-native-remix-icon/src/icons/FileCodeLine';
import FolderLine from 'react-native-remix-icon/src/icons/FolderLine';
import { PLAIN_BUILD, type BuildChoice } from '@/lib/build/layout';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface BuildRootDialogProps {
  /** The directories that have a build file. The dialog adds the choice of a plain project. */
  choices: BuildChoice[];
  onChoose: (choice: BuildChoice) => void;
  /** By default, dismissing takes the first choice. */
  onDismiss?: () => void;
}

export function BuildRootDialog({
  choices,
  onChoose,
  onDismiss = () => onChoose(choices[0]),
}: BuildRootDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t('build.root.title')} message={t('build.root.message')} onDismiss={onDismiss}>
      <View className="-mx-4">
        {choices.map((choice) => (
          <Row
            key={choice.buildRoot}
            leading={<Icon icon={FolderLine} />}
            title={<Text variant="code">{choice.buildRoot || '/'}</Text>}
            subtitle={t(`build.root.${choice.buildType}`)}
            hasChevron
            onPress={() => onChoose(choice)}
          />
        ))}
        <Row
          leading={<Icon icon={FileCodeLine} />}
          title={t('build.root.wholeProject')}
          subtitle={t('build.root.plain')}
          hasChevron
          onPress={() => onChoose(PLAIN_BUILD)}
        />
      </View>
    </Dialog>
  );
}
