import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { RenderFunction, RenderRules } from 'react-native-markdown-display';

import { createViewRule } from './blockRules';
import { measureColumns, type TableColumn } from './tableColumns';

const CELL_PADDING = 6;

const ColumnsContext = createContext<TableColumn[]>([]);

function TableCell({ index, children }: { index: number; children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { minWidth = 0, flexGrow = 1 } = use(ColumnsContext)[index] ?? {};
  const width = minWidth * fontScale + 2 * CELL_PADDING;
  return (
    <View className="py-2.5" style={{ width, flexGrow, paddingHorizontal: CELL_PADDING }}>
      {children}
    </View>
  );
}

const renderCell: RenderFunction = (node, children) => (
  <TableCell key={node.key} index={node.index}>
    {children}
  </TableCell>
);

/** A table fills the text's width, and scrolls sideways when its columns need more. */
export const tableRules: RenderRules = {
  table: (node, children) => (
    <View
      key={node.key}
      className="my-1 overflow-hidden rounded-chip border border-outline bg-panel"
    >
      <ScrollView horizontal persistentScrollbar contentContainerClassName="grow">
        <View className="grow">
          <ColumnsContext value={measureColumns(node)}>{children}</ColumnsContext>
        </View>
      </ScrollView>
    </View>
  ),
  thead: createViewRule('-mt-px bg-raised'),
  tbody: createViewRule(''),
  tr: createViewRule('flex-row border-t border-divider px-2'),
  th: renderCell,
  td: renderCell,
};
