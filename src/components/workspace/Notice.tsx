import type { ReactNode } from 'react';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { Banner } from '../ui/Banner';
import { showErrorToast } from '../ui/toast';
import type { Tone } from '../ui/tones';

interface NoticeAction {
  label: string;
  run: () => Promise<void>;
}

interface NoticeProps {
  tone: Tone;
  title: string;
  message: string;
  actions: [NoticeAction] | [NoticeAction, NoticeAction];
}

/** A banner that runs one of its actions at a time, and shows an action's failure. */
export function Notice({ actions, ...props }: NoticeProps): ReactNode {
  const { run } = useAsyncAction((action: NoticeAction) => action.run(), showErrorToast);
  const [action, secondaryAction] = actions.map((item) => ({
    label: item.label,
    onPress: () => void run(item),
  }));
  return (
    <Banner {...props} className="mx-2 my-1" action={action} secondaryAction={secondaryAction} />
  );
}
