import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowGoBackLine from 'react-native-remix-icon/src/icons/ArrowGoBackLine';
import ArrowLeftSLine from 'react-native-remix-icon/src/icons/ArrowLeftSLine';
import EditLine from 'react-native-remix-icon/src/icons/EditLine';
import FileLine from 'react-native-remix-icon/src/icons/FileLine';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useContainer } from '@/hooks/useContainer';
import { describeError } from '@/i18n/describeError';
import { AppError, toAppError } from '@/lib/errors';
import type { Change, FileDiff } from '@/lib/git/repository';
import { createDocumentsStore } from '@/stores/documentsStore';
import { createGitClient } from '@/stores/gitClient';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Skeleton } from '../ui/Skeleton';
import { ChangeLabel } from './ChangeLabel';
import { DiffLines } from './DiffLines';

interface DiffViewProps {
  change: Change;
  onBack: () => void;
  onOpenFile: () => void;
  onDiscard: () => void;
}

export function DiffView({ change, onBack, onOpenFile, onDiscard }: DiffViewProps): ReactNode {
  const { t } = useTranslation();
  const container = useContainer();
  const [result, setResult] = useState<FileDiff | AppError | null>(null);
  useBackHandler(true, onBack);

  useEffect(() => {
    void container.get(createGitClient).getDiff(change.path).catch(toAppError).then(setResult);
  }, [container, change]);

  const lines = result instanceof AppError ? [] : (result?.lines ?? []);

  function openFile(): void {
    const firstEdit = lines.find(({ kind }) => kind === 'added' || kind === 'removed');
    const position = firstEdit && { line: firstEdit.lineNumber, col: 1 };
    void container.get(createDocumentsStore).getState().openFile(change.path, position);
    onOpenFile();
  }

  function renderResult(): ReactNode {
    if (result === null) return <Skeleton rowCount={6} />;
    if (lines.length > 0) return <DiffLines path={change.path} lines={lines} />;
    const message =
      result instanceof AppError ? describeError(result) : t(`git.diff.${result.kind}`);
    return <EmptyState icon={FileLine} title={t('git.diff.unavailable')} message={message} />;
  }

  return (
    <>
      <View className="flex-row items-center gap-1 border-b border-border px-1 pb-2">
        <IconButton
          icon={ArrowLeftSLine}
          color="foreground"
          label={t('common.back')}
          onPress={onBack}
        />
        <ChangeLabel change={change} />
        <View className="flex-row">
          {change.kind !== 'deleted' && (
            <IconButton icon={EditLine} label={t('git.diff.openFile')} onPress={openFile} />
          )}
          <IconButton icon={ArrowGoBackLine} label={t('git.discard.file')} onPress={onDiscard} />
        </View>
      </View>
      {renderResult()}
    </>
  );
}
