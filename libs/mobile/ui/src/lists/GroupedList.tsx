import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useScreenBodyStyles, useScreenScrollProps } from '../layout/ScreenLayout';
import type { ColorName } from '../theme/colors';
import { GUTTER } from '../theme/dimensions';
import { ListGroup } from './ListGroup';
import { SectionHeading } from './SectionHeading';

export interface GroupedListSection<Item> {
  /** Unique in the list. */
  title: string;
  items: readonly Item[];
  count?: number;
  color?: ColorName;
}

interface GroupedListProps<Item> {
  /** Memoize it. A section without items is not rendered. */
  sections: readonly GroupedListSection<Item>[];
  getItemKey: (item: Item) => string;
  /** Row components are recycled, so they must not keep per-item state. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
}

type Row<Item> =
  | { type: 'heading'; section: GroupedListSection<Item> }
  | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean };

function listSectionRows<Item>(section: GroupedListSection<Item>): Row<Item>[] {
  const lastIndex = section.items.length - 1;
  const itemRows = section.items.map((item, index): Row<Item> => ({
    type: 'item',
    item,
    isFirst: index === 0,
    isLast: index === lastIndex,
  }));
  return itemRows.length === 0 ? [] : [{ type: 'heading', section }, ...itemRows];
}

/** A screen's virtualised body: headed groups of ListItem rows. */
export function GroupedList<Item>({
  sections,
  getItemKey,
  renderItem,
  header,
  footer,
  onEndReached,
  scrollResetKey,
}: GroupedListProps<Item>): ReactElement {
  const rows = useMemo(() => sections.flatMap(listSectionRows), [sections]);
  const bodyStyles = useScreenBodyStyles();
  const listRef = useRef<FlashListRef<Row<Item>>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderRow(row: Row<Item>): ReactElement {
    if (row.type === 'heading') {
      const { title, count, color } = row.section;
      return <SectionHeading title={title} count={count} color={color} style={styles.heading} />;
    }
    return (
      <ListGroup isFirst={row.isFirst} isLast={row.isLast}>
        {renderItem(row.item)}
      </ListGroup>
    );
  }

  return (
    <FlashList
      {...useScreenScrollProps()}
      ref={listRef}
      data={rows}
      keyExtractor={(row) => (row.type === 'heading' ? row.section.title : getItemKey(row.item))}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
      // With the default, a row inserted at the top stays above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      style={bodyStyles.frame}
      contentContainerStyle={[styles.content, bodyStyles.content]}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  heading: { paddingTop: 20 },
});
