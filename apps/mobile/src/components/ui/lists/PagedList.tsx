import { formatInteger } from '@print-studio/journal';
import { Fragment, useState, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from '../controls/Button';

interface PagedListProps<Item> {
  items: readonly Item[];
  /** How many items are mounted at first. */
  initialCount: number;
  /** Must return an element with a key. */
  renderItem: (item: Item, index: number) => ReactNode;
  Container?: ComponentType<PropsWithChildren>;
}

const PAGE_SIZE = 25;

/** Bounds a list that shares a scroll view with other content and so cannot be virtualised. */
export function PagedList<Item>({
  items,
  initialCount,
  renderItem,
  Container = Fragment,
}: PagedListProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  if (items.length === 0) return null;

  return (
    <>
      <Container>{items.slice(0, visibleCount).map(renderItem)}</Container>
      {hiddenCount > 0 && (
        <Button
          variant="text"
          icon="expand"
          label={`Show more (${formatInteger(hiddenCount)})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
