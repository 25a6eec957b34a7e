import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import ArrowLeftSLine from 'react-native-remix-icon/src/icons/ArrowLeftSLine';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import type { SymbolDocumentation } from '@/api/tooling/language';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useContainer } from '@/hooks/useContainer';
import { useAbortableQuery } from '@/hooks/useAbortableQuery';
import { describeError } from '@/i18n/describeError';
import { createCodeAssist } from '@/stores/language/codeAssist';
import { EditorPopup } from '../editor/EditorPopup';
import { HighlightedCode } from '../editor/HighlightedCode';
import { IconButton } from '../ui/IconButton';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { JavadocMarkdown } from './JavadocMarkdown';

const MAX_HEIGHT = 380;
/** The signature and about four lines of text. */
const MIN_READABLE_HEIGHT = 180;

export function DocumentationPopup({
  offset,
  onDismiss,
}: {
  offset: number;
  onDismiss: () => void;
}): ReactNode {
  const [followedLinks, setFollowedLinks] = useState<string[]>([]);
  const goBack = (): void => setFollowedLinks(followedLinks.slice(0, -1));
  useBackHandler(true, followedLinks.length > 0 ? goBack : onDismiss);

  return (
    <EditorPopup offset={offset} maxHeight={MAX_HEIGHT} minSpace={MIN_READABLE_HEIGHT} isFullWidth>
      <DocumentationPage
        key={followedLinks.length}
        link={followedLinks.at(-1)}
        onLinkPress={(link) => setFollowedLinks([...followedLinks, link])}
        onBack={goBack}
        onDismiss={onDismiss}
      />
    </EditorPopup>
  );
}

interface DocumentationPageProps {
  /** Undefined for the symbol at the selection. */
  link?: string;
  onLinkPress: (link: string) => void;
  onBack: () => void;
  onDismiss: () => void;
}

function DocumentationPage({
  link,
  onLinkPress,
  onBack,
  onDismiss,
}: DocumentationPageProps): ReactNode {
  const { t } = useTranslation();
  const assist = useContainer().get(createCodeAssist);
  const { data: documentation, error } = useAbortableQuery(
    useCallback(() => assist.fetchDocumentation(link), [assist, link]),
  );

  return (
    <View role="dialog" aria-label={t('language.documentation')} className="shrink">
      <View className="flex-row items-center border-b border-border">
        {link !== undefined && (
          <IconButton icon={ArrowLeftSLine} label={t('common.back')} onPress={onBack} />
        )}
        <View className={`flex-1 py-2 ${link === undefined ? 'pl-4' : ''}`}>
          {documentation ? (
            <>
              {documentation.container !== '' && (
                <Text variant="codeCaption" color="muted" numberOfLines={1}>
                  {documentation.container}
                </Text>
              )}
              <HighlightedCode code={documentation.signature} numberOfLines={5} />
            </>
          ) : (
            <Text variant="label">{t('language.documentation')}</Text>
          )}
        </View>
        <IconButton icon={CloseLine} label={t('common.close')} onPress={onDismiss} />
      </View>
      <ScrollView keyboardShouldPersistTaps="always">
        {documentation === undefined && !error && <Skeleton rowCount={2} />}
        {error && (
          <Text color="error" className="p-4">
            {describeError(error)}
          </Text>
        )}
        {documentation === null && (
          <Text color="muted" className="p-4">
            {t('language.noSymbol')}
          </Text>
        )}
        {documentation && <DocumentationBody {...documentation} onLinkPress={onLinkPress} />}
      </ScrollView>
    </View>
  );
}

function DocumentationBody({
  description,
  sections,
  unavailableReason,
  onLinkPress,
}: SymbolDocumentation & Pick<DocumentationPageProps, 'onLinkPress'>): ReactNode {
  const { t } = useTranslation();
  if (description === '' && sections.length === 0 && !unavailableReason) return null;
  return (
    <View className="gap-3 px-4 py-3">
      {unavailableReason && (
        <Text color="muted">{t(`assist.unavailable.${unavailableReason}`)}</Text>
      )}
      {description !== '' && <JavadocMarkdown markdown={description} onLinkPress={onLinkPress} />}
      {sections.map(({ kind, markdown }) => (
        <View key={kind} className="gap-1">
          <Text
            role="heading"
            variant="caption"
            color={kind === 'deprecated' ? 'warning' : 'muted'}
            className="font-sans-semibold"
          >
            {t(`assist.sections.${kind}`)}
          </Text>
          <JavadocMarkdown markdown={markdown} onLinkPress={onLinkPress} />
        </View>
      ))}
    </View>
  );
}
