import type { ASTNode } from 'react-native-markdown-display';

import { estimateWidthEm } from '@/domain/textWidth';

import { getPlainText, TABLE_FONT_SIZE } from './typography';

export interface TableColumn {
  /** In points at the default text size, without padding. */
  minWidth: number;
  /** The column's share of the remaining width. */
  flexGrow: number;
}

const WRAPPED_COLUMN_WIDTH_EM = 4.5;
const MAX_WORD_WIDTH_EM = 12;
const LATIN_WORDS = /[!-~]+/g;

/** Short cells stay on one line, long ones wrap, and no Latin word or number is split. */
export function measureColumns(table: ASTNode): TableColumn[] {
  const rows = table.children.flatMap((section) => section.children);
  const headerCells = rows[0]?.children ?? [];

  return headerCells.map((_cell, columnIndex) => {
    const texts = rows.flatMap((row) =>
      row.children.slice(columnIndex, columnIndex + 1).map(getPlainText),
    );
    const words = texts.flatMap((text) => text.match(LATIN_WORDS) ?? []);
    const textWidthEm = Math.max(1, ...texts.map(estimateWidthEm));
    const wordWidthEm = Math.min(MAX_WORD_WIDTH_EM, Math.max(0, ...words.map(estimateWidthEm)));
    const minWidthEm = Math.max(wordWidthEm, Math.min(textWidthEm, WRAPPED_COLUMN_WIDTH_EM));
    return {
      minWidth: Math.ceil(minWidthEm * TABLE_FONT_SIZE) + 1,
      flexGrow: Math.sqrt(1 + textWidthEm - minWidthEm),
    };
  });
}
