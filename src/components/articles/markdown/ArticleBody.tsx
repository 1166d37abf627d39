import { type ReactElement, useMemo } from 'react';
import Markdown from 'react-native-markdown-display';

import { isMostlyJapanese } from '@/domain/articles';

import { createBlockRules } from './blockRules';
import { createInlineRules } from './inlineRules';
import { markdownParser } from './parser';
import { tableRules } from './tableRules';

export function ArticleBody({ markdown }: { markdown: string }): ReactElement {
  // New rules would make the renderer parse and mount the whole body again.
  const rules = useMemo(() => {
    const isJapanese = isMostlyJapanese(markdown);
    return { ...createBlockRules(isJapanese), ...createInlineRules(isJapanese), ...tableRules };
  }, [markdown]);

  return (
    <Markdown markdownit={markdownParser} rules={rules}>
      {markdown}
    </Markdown>
  );
}
