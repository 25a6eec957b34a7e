import { FlashList } from '@shopify/flash-list';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowDownLine from 'react-native-remix-icon/src/icons/ArrowDownLine';
import { useStore, type StoreApi } from 'zustand';
import type { ProcessRecord } from '@/api/javaRuntime';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { describeError } from '@/i18n/describeError';
import type { OutputBlock } from '@/lib/processes/OutputBuffer';
import type { ProcessOutputState } from '@/stores/processOutputStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { showErrorToast } from '../ui/toast';
import { OutputBlockView } from './OutputBlockView';
import type { FollowEnd } from './useFollowEnd';
import { useStackFrameOpener } from './useStackFrameOpener';

interface OutputListProps {
  process: ProcessRecord;
  outputStore: StoreApi<ProcessOutputState>;
  followEnd: FollowEnd<OutputBlock>;
}

export function OutputList({ process, outputStore, followEnd }: OutputListProps): ReactNode {
  const { t } = useTranslation();
  const output = useStore(outputStore);
  const openStackFrame = useStackFrameOpener(process.projectId);
  const { listRef, listProps, isFollowing, resumeFollowing, pauseFollowing } = followEnd;

  // While the user reads earlier lines, new output stays in the log and cannot displace them.
  useEffect(
    () => (isFollowing ? outputStore.getState().followOutput() : undefined),
    [outputStore, isFollowing],
  );

  const loadEarlierOutput = useAsyncAction(async () => {
    pauseFollowing();
    await output.loadEarlierOutput();
  }, showErrorToast);

  return (
    <View className="flex-1">
      <FlashList
        {...listProps}
        ref={listRef}
        data={output.blocks}
        keyExtractor={(block) => block.key}
        renderItem={({ item }) => <OutputBlockView block={item} onFramePress={openStackFrame} />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: isFollowing }}
        ListHeaderComponent={
          <>
            {output.earlierOutput === 'available' && (
              <Button
                variant="link"
                size="small"
                className="self-center"
                label={t('processes.output.showEarlier')}
                loading={loadEarlierOutput.isPending}
                onPress={loadEarlierOutput.run}
              />
            )}
            {output.earlierOutput === 'dropped' && <Remark text={t('processes.output.dropped')} />}
          </>
        }
        ListFooterComponent={<OutputNotices process={process} output={output} />}
      />
      {!isFollowing && (
        <View className="absolute right-2 bottom-1">
          <IconButton
            icon={ArrowDownLine}
            color="foreground"
            backgroundColor="subtle"
            label={t('processes.output.scrollToEnd')}
            onPress={resumeFollowing}
          />
        </View>
      )}
    </View>
  );
}

function OutputNotices({
  process,
  output,
}: {
  process: ProcessRecord;
  output: ProcessOutputState;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2 px-4 py-2">
      {output.hasWindowError && <Banner tone="info" message={t('processes.output.windowNotice')} />}
      {process.state === 'failed' && (
        <Banner tone="error" message={t('processes.output.failedNotice')} />
      )}
      {output.readError && <Banner tone="error" message={describeError(output.readError)} />}
    </View>
  );
}

function Remark({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="muted" className="px-4 py-1.5">
      {text}
    </Text>
  );
}
