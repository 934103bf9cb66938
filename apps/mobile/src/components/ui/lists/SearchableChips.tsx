import { matchesSearchTerms } from '@print-studio/journal';
import { useState, type ReactElement, type ReactNode } from 'react';
import { HintText } from '../display/HintText';
import { Field } from '../fields/Field';
import { SearchField } from '../fields/SearchField';
import { ChipRow } from './ChipRow';
import { PagedList } from './PagedList';

interface SearchableChipsProps<Item> {
  label: string;
  items: readonly Item[];
  /** Must return an element with a key. */
  renderChip: (item: Item) => ReactElement;
}

const INITIAL_CHIP_COUNT = 12;

/** Chips for a list of any length: a long one is paged and gets a search field, an empty one is hidden. */
export function SearchableChips<Item extends { name: string }>({
  label,
  items,
  renderChip,
}: SearchableChipsProps<Item>): ReactNode {
  const [searchText, setSearchText] = useState('');
  if (items.length === 0) return null;
  const matches = items.filter((item) => matchesSearchTerms(item.name, searchText));

  return (
    <Field label={label}>
      {items.length > INITIAL_CHIP_COUNT && (
        <SearchField
          label={`Search ${label.toLowerCase()}`}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <PagedList
        items={matches}
        initialCount={INITIAL_CHIP_COUNT}
        renderItem={renderChip}
        Container={ChipRow}
      />
      {matches.length === 0 && <HintText>Nothing has that name.</HintText>}
    </Field>
  );
}
