import {
  createColorInk,
  createRecipeInk,
  NO_INK,
  sortRecipes,
  type LayerFormValues,
  type LayerInk,
  type Method,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import type { InkSources } from '../../stores';
import { COMMON_INKS } from '../../theme/commonInks';
import { Chip, ChipRow, Field, SearchableChips, SwatchPicker } from '../ui';
import { RISO_INKS } from './risoInks';

interface InkPickerProps extends InkSources {
  method: Method;
  selectedInk: Pick<LayerFormValues, keyof LayerInk>;
  /** `name` is what the ink is called, if anything. */
  onSelect: (ink: LayerInk, name: string | undefined) => void;
}

export function InkPicker({ method, recipes, recentInks, selectedInk, onSelect }: InkPickerProps): ReactNode {
  const selectedHex = selectedInk.noInk || selectedInk.inkMixId ? '' : selectedInk.colorHex;
  return (
    <>
      <SearchableChips
        label="Recipes"
        items={sortRecipes(recipes)}
        renderChip={(recipe) => (
          <Chip
            key={recipe.id}
            role="radio"
            ink={recipe}
            label={recipe.name}
            isSelected={recipe.id === selectedInk.inkMixId}
            onPress={() => onSelect(createRecipeInk(recipe), recipe.name)}
          />
        )}
      />
      {recentInks.length > 0 && (
        <Field label="Recent colours">
          <SwatchPicker
            label="Recent colours"
            inks={recentInks.map((ink) => ({
              ink,
              colorHex: ink.colorHex,
              name: `Recent ${ink.inkName ?? ink.colorHex}`,
            }))}
            selectedHex={selectedHex}
            onSelect={({ ink }) => onSelect(ink, ink.inkName)}
          />
        </Field>
      )}
      {method === 'riso' ? (
        <SearchableChips
          label="Riso inks"
          items={RISO_INKS}
          renderChip={({ name, ink }) => (
            <Chip
              key={name}
              role="radio"
              ink={ink}
              label={name}
              isSelected={name === selectedInk.inkName}
              onPress={() => onSelect(ink, name)}
            />
          )}
        />
      ) : (
        <Field label="Swatches">
          <SwatchPicker
            label="Swatches"
            inks={COMMON_INKS}
            selectedHex={selectedHex}
            onSelect={({ colorHex, name }) => onSelect(createColorInk(colorHex, name), name)}
          />
        </Field>
      )}
      <ChipRow>
        {selectedInk.inkMixId !== undefined && (
          <Chip
            icon="close"
            label="Unlink recipe"
            onPress={() => onSelect(createColorInk(selectedInk.colorHex), undefined)}
          />
        )}
        <Chip
          role="radio"
          ink={NO_INK}
          label="No ink"
          isSelected={selectedInk.noInk}
          onPress={() => onSelect(NO_INK, 'Blind pass')}
        />
      </ChipRow>
    </>
  );
}
