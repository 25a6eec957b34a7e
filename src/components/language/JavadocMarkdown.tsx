import Markdown, {
  MarkdownIt,
  type ASTNode,
  type RenderRules,
} from '@ronradtke/react-native-markdown-display';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import { HighlightedCode } from '../editor/HighlightedCode';
import { Text, TextSpan } from '../ui/Text';

/** The default parser would replace quotes and dashes, which are significant in Javadoc. */
const parser = MarkdownIt({ typographer: false });

interface JavadocMarkdownProps {
  markdown: string;
  onLinkPress: (link: string) => void;
}

/** Renders Javadoc. It loads no image and opens no URL. */
export function JavadocMarkdown({ markdown, onLinkPress }: JavadocMarkdownProps): ReactNode {
  const { border: borderColor, muted } = usePalette();
  const rules: RenderRules = {
    textgroup: (node, children, parents) => (
      <Text
        key={node.key}
        variant={/^(heading|th)/.test(parents[0].type) ? 'header' : 'body'}
        className="shrink"
      >
        {children}
      </Text>
    ),
    text: (node) => node.content,
    softbreak: () => ' ',
    strong: (node, children) => (
      <TextSpan key={node.key} className="font-sans-semibold">
        {children}
      </TextSpan>
    ),
    code_inline: (node) => (
      <TextSpan key={node.key} className="bg-subtle font-mono text-[13px]">
        {node.content}
      </TextSpan>
    ),
    link: (node, children) => (
      <TextSpan
        key={node.key}
        role="link"
        color="info"
        onPress={() => onLinkPress(node.attributes.href)}
      >
        {children}
      </TextSpan>
    ),
    fence: renderCodeBlock,
    code_block: renderCodeBlock,
    blocklink: (node, children) => <View key={node.key}>{children}</View>,
    image: () => null,
  };
  const listMarker = { color: muted, marginLeft: 4, marginRight: 8, lineHeight: 20 };
  const style = {
    body: { gap: 8 },
    paragraph: { marginTop: 0, marginBottom: 0 },
    bullet_list: { gap: 4 },
    ordered_list: { gap: 4 },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    blockquote: { backgroundColor: 'transparent', borderColor },
    hr: { backgroundColor: borderColor },
    table: { borderColor },
    tr: { borderColor },
  };

  return (
    <Markdown markdownit={parser} rules={rules} style={style}>
      {markdown}
    </Markdown>
  );
}

function renderCodeBlock(node: ASTNode): ReactNode {
  return (
    <View key={node.key} className="overflow-hidden rounded-lg border border-border bg-background">
      <ScrollView horizontal contentContainerClassName="px-3 py-2.5">
        <HighlightedCode code={node.content.trimEnd()} />
      </ScrollView>
    </View>
  );
}
