import type { Collection } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from '../ui';

interface CollectionBarProps {
  collections: readonly Collection[];
  activeCollection: Collection | undefined;
  isFiltered: boolean;
  /** Receives `undefined` for "All". */
  onSelect: (collection: Collection | undefined) => void;
}

export function CollectionBar({
  collections,
  activeCollection,
  isFiltered,
  onSelect,
}: CollectionBarProps): ReactNode {
  if (collections.length === 0) return null;
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Collections"
      data={collections}
      keyExtractor={(collection) => collection.id}
      ListHeaderComponent={
        <Chip
          role="radio"
          label="All"
          isSelected={!isFiltered && !activeCollection}
          onPress={() => onSelect(undefined)}
        />
      }
      renderItem={({ item }) => (
        <View style={styles.chip}>
          <Chip
            role="radio"
            label={item.name}
            isSelected={item === activeCollection}
            onPress={() => onSelect(item)}
          />
        </View>
      )}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      windowSize={5}
      style={styles.bar}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: { maxWidth: 240 },
});
