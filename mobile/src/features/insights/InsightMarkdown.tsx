import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import Markdown, {
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { Column, Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { fontFamily, spacing } from '@/design/tokens';

/** Only these rules are on, so a link, an image or HTML stays inert text. */
const PARSER = MarkdownIt('zero').enable(['heading', 'list', 'emphasis', 'escape', 'newline']);

const renderBlocks: RenderFunction = (node, children) => <Column key={node.key}>{children}</Column>;

const renderEmphasis: RenderFunction = (node, children) => (
  <NativeText key={node.key} style={styles.emphasis}>
    {children}
  </NativeText>
);

const RULES: RenderRules = {
  body: renderBlocks,
  bullet_list: renderBlocks,
  ordered_list: renderBlocks,
  paragraph: renderBlocks,
  strong: renderEmphasis,
  em: renderEmphasis,
  text: (node) => node.content,
  softbreak: () => '\n',
  hardbreak: () => '\n',
  list_item: (node, children, [list]) => (
    <ListItem key={node.key} marker={list?.type === 'ordered_list' ? `${node.index + 1}.` : '•'}>
      {children}
    </ListItem>
  ),
  textgroup: (node, children, [block]) =>
    block?.type.startsWith('heading') ? (
      <Text key={node.key} variant="cardTitle" role="heading" style={styles.heading}>
        {children}
      </Text>
    ) : (
      <Text key={node.key}>{children}</Text>
    ),
};

export function InsightMarkdown({ body }: { body: string }): ReactElement {
  return (
    <Markdown markdownit={PARSER} rules={RULES}>
      {body}
    </Markdown>
  );
}

function ListItem({ marker, children }: { marker: string; children: ReactNode }): ReactElement {
  return (
    <Row gap="sm" align="flex-start">
      <View aria-hidden>
        <Text variant="bodyStrong" color="accent">
          {marker}
        </Text>
      </View>
      <Column gap="sm" fill>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs },
  emphasis: { fontFamily: fontFamily.bold },
});
