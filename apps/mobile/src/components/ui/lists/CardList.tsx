import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../theme';

interface CardListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  /** The list scrolls back to its top when this value changes. */
  query: unknown;
}

/** A virtualised list that fills its screen and scrolls clear of the floating add button. */
export function CardList<Item extends { id: string }>({
  items,
  renderItem,
  emptyState,
  header,
  query,
}: CardListProps<Item>): ReactNode {
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: sizes.row + spacing.xxl },
});
