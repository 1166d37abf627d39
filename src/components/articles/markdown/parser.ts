import { MarkdownIt } from 'react-native-markdown-display';

interface Token {
  type: string;
  nesting: number;
  level: number;
  children: Token[] | null;
}

/** Raw HTML stays text, which is markdown-it's default. */
export const markdownParser = MarkdownIt();

// The renderer treats hard breaks and images as blocks, which breaks a link or an emphasis
// around them.
markdownParser.core.ruler.push('flatten_inline_blocks', ({ tokens }: { tokens: Token[] }) => {
  for (const block of tokens) {
    if (!block.children) continue;
    for (const token of block.children) {
      if (token.type === 'hardbreak') token.type = 'softbreak';
    }
    if (block.children.some(({ type, level }) => type === 'image' && level > 0)) {
      block.children = block.children.filter(({ nesting }) => nesting === 0);
    }
  }
});
