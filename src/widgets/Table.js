import { FlatList, StyleSheet, View } from 'react-native';

import { colors, spacing, TARGET } from '../globalStyles';
import { cardStyles } from './Card';
import { scrollBehaviour } from './PageScroll';
import { Tap } from './Tap';
import { Text, TextOr } from './Text';

const Cells = ({ columns, contentOf }) =>
  columns.filter(Boolean).map((column, index, shown) => (
    <View
      key={index}
      style={[
        column.width ? { width: column.width } : { flex: column.flex ?? 1 },
        column.isNumber ? styles.right : styles.left,
        !column.isNumber && column.title && shown[index - 1]?.isNumber && styles.afterNumber,
      ]}
    >
      {contentOf(column)}
    </View>
  ));

/** Columns are `[{ title, cell(row), width? | flex?, isNumber? }]`; a false one is left out. */
export const TableHead = ({ columns }) => (
  <View style={[styles.row, styles.head]}>
    <Cells columns={columns} contentOf={({ title }) => <Text variant="h4">{title}</Text>} />
  </View>
);

export const TableRow = ({ columns, row, index, isSelected, onPress }) => {
  const style = [styles.row, index % 2 === 1 && styles.zebra, isSelected && styles.selected];
  const cells = <Cells columns={columns} contentOf={({ cell }) => <TextOr>{cell(row)}</TextOr>} />;
  return onPress ? (
    <Tap style={style} onPress={() => onPress(row)}>
      {cells}
    </Tap>
  ) : (
    <View style={style}>{cells}</View>
  );
};

/** A zebra table that scrolls under its head, drawing only the rows in view. Rows have an `id`. */
export const Table = ({ columns, rows, selectedId, onSelect, ...list }) => (
  <View style={[cardStyles.card, styles.table]}>
    <TableHead columns={columns} />
    <FlatList
      {...scrollBehaviour}
      data={rows}
      renderItem={({ item, index }) => (
        <TableRow
          columns={columns}
          row={item}
          index={index}
          isSelected={item.id === selectedId}
          onPress={onSelect}
        />
      )}
      {...list}
    />
  </View>
);

const MARK_WIDTH = 4;

const styles = StyleSheet.create({
  table: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: TARGET,
    paddingVertical: spacing.small,
    paddingRight: spacing.medium,
    paddingLeft: spacing.medium - MARK_WIDTH,
    borderLeftWidth: MARK_WIDTH,
    borderColor: 'transparent',
  },
  head: { minHeight: 40, backgroundColor: colors.strip },
  zebra: { backgroundColor: colors.zebra },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  left: { alignItems: 'flex-start' },
  afterNumber: { marginLeft: spacing.large },
  right: { alignItems: 'flex-end' },
});
