import { Text } from 'react-native';
import { type ASTNode, hasParents, type RenderRules } from 'react-native-markdown-display';

import { AppText, applyJapaneseFont } from '@/components/ui/AppText';
import { isWebUrl, openWebLink } from '@/services/openWebLink';
import { colors, fontFamilies, tabColors } from '@/theme';

import { getTypography } from './typography';

const STRONG_STYLE = { fontFamily: fontFamilies.bold.latin, color: colors.foreground };
const LINK_STYLE = { color: tabColors.Articles, textDecorationLine: 'underline' } as const;
// Japanese has no italics, and the app ships no italic font.
const EMPHASIS_STYLE = { color: colors.info };

export function createInlineRules(isJapanese: boolean): RenderRules {
  function applyFont(text: string, parents: ASTNode[]): ReturnType<typeof applyJapaneseFont> {
    const { weight } = getTypography(parents, isJapanese);
    return applyJapaneseFont(text, hasParents(parents, 'strong') ? 'bold' : weight);
  }

  return {
    textgroup: (node, children, parents) => (
      <AppText
        key={node.key}
        role={parents[0]?.type.startsWith('heading') ? 'heading' : undefined}
        {...getTypography(parents, isJapanese)}
      >
        {children}
      </AppText>
    ),
    text: (node, _children, parents) => (
      <Text key={node.key}>{applyFont(node.content, parents)}</Text>
    ),
    softbreak: () => '\n',
    strong: (node, children, parents) => (
      <Text key={node.key} style={[STRONG_STYLE, hasParents(parents, 'link') && LINK_STYLE]}>
        {children}
      </Text>
    ),
    em: (node, children) => (
      <Text key={node.key} style={EMPHASIS_STYLE}>
        {children}
      </Text>
    ),
    code_inline: (node, _children, parents) => (
      <Text key={node.key} className="bg-raised">
        {applyFont(node.content, parents)}
      </Text>
    ),
    link: ({ key, attributes: { href } }, children) =>
      isWebUrl(href) ? (
        <Text key={key} role="link" style={LINK_STYLE} onPress={() => openWebLink(href)}>
          {children}
        </Text>
      ) : (
        <Text key={key}>{children}</Text>
      ),
  };
}
