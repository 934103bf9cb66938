import type { ReactElement, ReactNode } from 'react';
import { HintText, PagedList, Section } from '../ui';
import { LAB_SECTION_STYLES, type LabSectionName } from './labSectionStyles';

interface LabSectionProps<Item> {
  name: LabSectionName;
  items: readonly Item[];
  /** Defaults to the number of items. */
  count?: number;
  renderItem: (item: Item) => ReactElement;
}

// Short, so that Overdue stays within reach however long the sections above it are.
const INITIAL_CARD_COUNT = 4;

export function LabSection<Item>({
  name,
  items,
  count = items.length,
  renderItem,
}: LabSectionProps<Item>): ReactNode {
  const { label, icon, tone, emptyText } = LAB_SECTION_STYLES[name];
  return (
    <Section title={label} icon={icon} tone={tone} count={count}>
      <PagedList items={items} initialCount={INITIAL_CARD_COUNT} renderItem={renderItem} />
      {items.length === 0 && <HintText>{emptyText}</HintText>}
    </Section>
  );
}
