import type { InkMix } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, surfaces } from '../../theme';
import { AppText, HintText, SplitRow } from '../ui';

interface RecipeHeaderProps {
  recipe: InkMix;
}

export function RecipeHeader({ recipe }: RecipeHeaderProps): ReactNode {
  return (
    <View style={[surfaces.card, styles.card]}>
      <View style={[styles.swatch, { backgroundColor: recipe.colorHex }]} />
      <View style={styles.caption}>
        <SplitRow minContentWidth={160} trailing={<HintText selectable>{recipe.colorHex}</HintText>}>
          <AppText role="heading" variant="title">
            {recipe.name}
          </AppText>
        </SplitRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, overflow: 'hidden' },
  swatch: { height: 96, borderBottomWidth: 1, borderBottomColor: colors.border },
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
