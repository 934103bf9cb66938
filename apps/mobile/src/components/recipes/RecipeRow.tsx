import { isNote, type InkMix } from '@print-studio/journal';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../lib/formatText';
import { openRecipe } from '../../lib/navigation';
import { layout, surfaces } from '../../theme';
import { AppText, Badge, HintText, Icon, Swatch, Touchable } from '../ui';

interface RecipeRowProps {
  recipe: InkMix;
}

export const RecipeRow = memo(function RecipeRow({ recipe }: RecipeRowProps): ReactNode {
  const summary = isNote(recipe)
    ? recipe.notes
    : joinDetails(
        recipe.components.map(({ parts }) => parts).join(' : '),
        recipe.components.map(({ name }) => name).join(', '),
      );
  return (
    <Touchable onPress={() => openRecipe(recipe.id)} style={[surfaces.card, surfaces.padded, layout.row]}>
      <Swatch ink={recipe} />
      <View style={layout.fill}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {recipe.name}
        </AppText>
        <HintText numberOfLines={2}>{summary || recipe.colorHex}</HintText>
      </View>
      <View>
        {isNote(recipe) ? (
          <Badge tone="neutral" label="Note" />
        ) : (
          <Icon name="forward" size="sm" color="textSecondary" />
        )}
      </View>
    </Touchable>
  );
});
