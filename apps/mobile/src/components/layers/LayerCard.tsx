import { SETUP_FIELDS, type InkMix, type Layer, type Project } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../lib/formatText';
import { getLayerLabel, SETUP_FIELD_LABELS } from '../../lib/labels';
import { layout, spacing, surfaces } from '../../theme';
import { AppText, HintText, IconButton, SplitRow, Swatch, Touchable } from '../ui';
import { LayerFlag } from './LayerFlag';
import { PassBadge } from './PassBadge';

interface LayerCardProps {
  project: Project;
  layer: Layer;
  recipe: InkMix | undefined;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function LayerCard({ project, layer, recipe, onPress, onOpenMenu }: LayerCardProps): ReactNode {
  const distinctInkName = layer.inkName === layer.name ? undefined : layer.inkName;
  const inkLabel = layer.noInk ? 'No ink' : (recipe?.name ?? distinctInkName ?? layer.colorHex);
  const setupTexts = SETUP_FIELDS.map(
    (field) => layer.setupNotes?.[field] && `${SETUP_FIELD_LABELS[field]}: ${layer.setupNotes[field]}`,
  );

  return (
    <View style={surfaces.card}>
      <Touchable onPress={onPress} style={[layout.row, styles.content]}>
        <Swatch ink={layer} />
        <View style={layout.fill}>
          <SplitRow minContentWidth={88} trailing={<PassBadge project={project} layer={layer} />}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {getLayerLabel(project, layer)}
            </AppText>
          </SplitRow>
          <View style={styles.details}>
            <HintText numberOfLines={3}>{joinDetails(inkLabel, ...setupTexts)}</HintText>
            <View style={layout.wrap}>
              <LayerFlag isSet={layer.masterReady} label="Master ready" unsetLabel="No master yet" />
              <LayerFlag isSet={layer.registrationOk} label="Registration OK" unsetLabel="Not registered" />
            </View>
          </View>
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton icon="more" label={`Actions for ${layer.name}`} onPress={onOpenMenu} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  details: { gap: spacing.xxs, paddingRight: spacing.xxl },
  menuButton: { position: 'absolute', right: spacing.xxs, bottom: spacing.xxs },
});
