import type { ReactNode } from 'react';
import { Chip, SearchableChips } from '../ui';

interface CheckboxChipsProps<Id> {
  label: string;
  options: readonly { id: Id; name: string }[];
  selectedIds: readonly Id[];
  onChange: (selectedIds: Id[]) => void;
}

export function CheckboxChips<Id extends string>({
  label,
  options,
  selectedIds,
  onChange,
}: CheckboxChipsProps<Id>): ReactNode {
  function toggleOption(id: Id): void {
    onChange(
      selectedIds.includes(id) ? selectedIds.filter((otherId) => otherId !== id) : [...selectedIds, id],
    );
  }

  return (
    <SearchableChips
      label={label}
      items={options}
      renderChip={({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          isSelected={selectedIds.includes(id)}
          onPress={() => toggleOption(id)}
        />
      )}
    />
  );
}
