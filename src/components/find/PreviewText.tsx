import type { ReactNode } from 'react';
import type { MatchPreview } from '@/lib/find/findMatch';
import { applyAlpha } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';
import { TextSpan } from '../ui/Text';

/** The runs of a preview, with its match highlighted. Place it inside a `Text`. */
export function PreviewText({ text, matchStart, matchEnd }: MatchPreview): ReactNode {
  const backgroundColor = applyAlpha(usePalette().primary, 0.3);
  return (
    <>
      {text.slice(0, matchStart)}
      <TextSpan style={{ backgroundColor }}>{text.slice(matchStart, matchEnd)}</TextSpan>
      {text.slice(matchEnd)}
    </>
  );
}
