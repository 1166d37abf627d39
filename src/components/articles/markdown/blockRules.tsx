import { View } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';

import { AppText } from '@/components/ui/AppText';
import { tabColors } from '@/theme';

import { ArticleFigure } from './ArticleFigure';
import { getTypography } from './typography';

const ACCENT_BACKGROUND = { backgroundColor: tabColors.Articles };

export function createViewRule(className: string): RenderFunction {
  return function renderView(node, children) {
    return (
      <View key={node.key} className={className}>
        {children}
      </View>
    );
  };
}

const renderHeading: RenderFunction = (node, children) => (
  <View key={node.key} className="-mb-1.5 mt-5 gap-3">
    <View className="h-[3px] w-7 rounded-full" style={ACCENT_BACKGROUND} />
    {children}
  </View>
);

const renderSubheading = createViewRule('-mb-2.5 mt-2');

const renderCodeBlock: RenderFunction = (node) => (
  <View key={node.key} className="rounded-chip bg-panel p-4">
    <AppText>{node.content.trimEnd()}</AppText>
  </View>
);

function getListMarker(item: ASTNode, list: ASTNode | undefined): string {
  if (list?.type !== 'ordered_list') return '•';
  return String(Number(list.attributes.start ?? 1) + item.index);
}

export function createBlockRules(isJapanese: boolean): RenderRules {
  return {
    body: createViewRule('gap-5'),
    paragraph: createViewRule('gap-3'),
    heading1: renderHeading,
    heading2: renderHeading,
    heading3: renderSubheading,
    heading4: renderSubheading,
    heading5: renderSubheading,
    heading6: renderSubheading,
    hr: createViewRule('my-3 h-px w-16 self-center bg-muted'),
    code_block: renderCodeBlock,
    fence: renderCodeBlock,
    bullet_list: createViewRule('gap-2'),
    ordered_list: createViewRule('gap-2'),
    list_item: (node, children, parents) => (
      <View key={node.key} className="flex-row gap-2">
        <AppText
          weight="bold"
          color={tabColors.Articles}
          className="min-w-4"
          style={getTypography(parents, isJapanese).style}
        >
          {getListMarker(node, parents[0])}
        </AppText>
        <View className="flex-1 gap-2">{children}</View>
      </View>
    ),
    blockquote: (node, children) => (
      <View key={node.key} className="my-2 flex-row gap-4">
        <View className="w-[3px] rounded-full" style={ACCENT_BACKGROUND} />
        <View className="flex-1 gap-3 py-1">{children}</View>
      </View>
    ),
    image: ({ key, attributes }) => (
      <ArticleFigure key={key} url={attributes.src} caption={attributes.alt} />
    ),
  };
}
