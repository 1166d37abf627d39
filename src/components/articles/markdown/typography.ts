import type { TextStyle } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { applyOpacity, colors, type FontWeight } from '@/theme';

interface BlockTypography {
  weight: FontWeight;
  color: string;
  style: TextStyle;
}

// Pure white on black glares over a long text.
const TEXT_COLOR = applyOpacity(colors.foreground, 0.87);
const MAX_PULL_QUOTE_LENGTH = 90;

export const TABLE_FONT_SIZE = 13.5;

const BLOCK_STYLES = {
  heading: { fontSize: 21, lineHeight: 31, weight: 'bold' },
  subheading: { fontSize: 17.5, lineHeight: 27, weight: 'bold' },
  pullQuote: { fontSize: 19, lineHeight: 32, weight: 'bold' },
  tableHeader: { fontSize: 12.5, lineHeight: 20, weight: 'bold' },
  tableCell: { fontSize: TABLE_FONT_SIZE, lineHeight: 21, weight: 'regular' },
  // Japanese has no ascenders or descenders to separate the lines, so it needs more leading.
  japaneseText: { fontSize: 17, lineHeight: 32, weight: 'regular' },
  latinText: { fontSize: 16, lineHeight: 28, weight: 'regular' },
} as const;

/** Returns the type of text whose ancestors are `parents`, the nearest first. */
export function getTypography(parents: ASTNode[], isJapanese: boolean): BlockTypography {
  const { weight, ...size } = BLOCK_STYLES[classifyBlock(parents, isJapanese)];
  const isRightAligned = parents.some(({ attributes }) => attributes?.style === 'text-align:right');
  const isCentered = parents.some(({ attributes }) => attributes?.style === 'text-align:center');
  const textAlign = (isRightAligned && 'right') || (isCentered && 'center') || 'auto';
  return {
    weight,
    color: weight === 'bold' ? colors.foreground : TEXT_COLOR,
    style: { ...size, textAlign },
  };
}

export function getPlainText(node: ASTNode): string {
  return node.children.length > 0 ? node.children.map(getPlainText).join('') : node.content;
}

function classifyBlock(parents: ASTNode[], isJapanese: boolean): keyof typeof BLOCK_STYLES {
  for (const parent of parents) {
    if (parent.type === 'heading1' || parent.type === 'heading2') return 'heading';
    if (parent.type.startsWith('heading')) return 'subheading';
    if (parent.type === 'th') return 'tableHeader';
    if (parent.type === 'td') return 'tableCell';
    if (parent.type === 'blockquote' && getPlainText(parent).length <= MAX_PULL_QUOTE_LENGTH) {
      return 'pullQuote';
    }
  }
  return isJapanese ? 'japaneseText' : 'latinText';
}
