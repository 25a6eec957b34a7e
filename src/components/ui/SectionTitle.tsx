import type { ReactNode } from 'react';
import { Text } from './Text';

/** The heading above a group of rows, including the screen margin. */
export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant="caption"
      color="muted"
      className="px-4 pt-5 pb-1.5 font-sans-semibold"
    >
      {title}
    </Text>
  );
}
