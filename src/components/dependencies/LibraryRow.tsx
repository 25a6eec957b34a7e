import type { ComponentProps, ReactNode } from 'react';
import type { LibraryVersion } from '@/lib/build/coordinates';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type LibraryRowProps = { library: LibraryVersion } & Pick<
  ComponentProps<typeof Row>,
  'leading' | 'action' | 'onPress' | 'accessibilityLabel'
>;

export function LibraryRow({ library, ...props }: LibraryRowProps): ReactNode {
  return (
    <Row
      title={library.artifactId}
      subtitle={
        <Text variant="codeCaption" color="muted" numberOfLines={1} ellipsizeMode="middle">
          {library.groupId}
        </Text>
      }
      trailing={
        <Text variant="code" color="muted" numberOfLines={1} className="max-w-[35%]">
          {library.version}
        </Text>
      }
      {...props}
    />
  );
}
