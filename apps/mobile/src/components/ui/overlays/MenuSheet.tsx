import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { RowGroup } from '../lists/RowGroup';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<ListRowProps, 'label' | 'icon' | 'tone'> {
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  /** `false` entries are skipped. */
  items: (MenuItem | false)[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  function selectItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map(
          (item) =>
            item && <ListRow key={item.label} {...item} accessory={null} onPress={() => selectItem(item)} />,
        )}
      </RowGroup>
    </Sheet>
  );
}
