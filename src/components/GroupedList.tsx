import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { SectionTitle, type SectionTitleProps } from './SectionTitle';
import { usePullToRefresh } from './usePullToRefresh';

import { createStyles, radius, size, spacing } from '@/theme';

export interface ListSection<Item> {
  key: string;
  header?: SectionTitleProps;
  items: readonly Item[];
}

type Entry<Item> =
  | { type: 'header'; key: string; header: SectionTitleProps }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface GroupedListProps<Item> {
  /** A section without items is left out. */
  sections: readonly ListSection<Item>[];
  getKey(item: NoInfer<Item>): string;
  /** Return a memoized row, so that a change renders only its own row. */
  renderItem(item: Item): ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onEndReached?(): void;
}

function flattenSections<Item>(
  sections: readonly ListSection<Item>[],
  getKey: (item: Item) => string,
): Entry<Item>[] {
  return sections.flatMap(({ key, header, items }) => {
    const rows = items.map((item, index): Entry<Item> => ({
      type: 'row',
      key: `${key}/${getKey(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return header && rows.length > 0 ? [{ type: 'header', key, header }, ...rows] : rows;
  });
}

/** A virtualized list whose sections look like cards. Use it in a Screen that does not scroll. */
export function GroupedList<Item>({
  sections,
  getKey,
  renderItem,
  ...props
}: GroupedListProps<Item>) {
  const styles = useStyles();
  const refreshControl = usePullToRefresh();
  const listRef = useRef<FlashListRef<Entry<Item>>>(null);
  useScrollToTop(listRef);
  const entries = useMemo(() => flattenSections(sections, getKey), [sections, getKey]);
  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={({ item: entry }) =>
        entry.type === 'header' ? (
          <View style={styles.block}>
            <SectionTitle {...entry.header} />
          </View>
        ) : (
          <View style={entry.isLast && styles.block}>
            <View style={[styles.row, entry.isFirst && styles.first, entry.isLast && styles.last]}>
              {renderItem(entry.item)}
            </View>
          </View>
        )
      }
      ListHeaderComponent={props.header && <View style={styles.header}>{props.header}</View>}
      ListFooterComponent={props.footer}
      ListEmptyComponent={props.empty}
      onEndReached={props.onEndReached}
      // Otherwise a row that is inserted at the top appears above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

export function getRecordId({ id }: { id: string }): string {
  return id;
}

const useStyles = createStyles(({ colors }) => ({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: size.floatingButtonClearance,
  },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  block: { paddingBottom: spacing.md },
  row: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 0, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
