import {
  deleteLayer,
  duplicateLayer,
  findById,
  moveLayer,
  type InkMix,
  type Layer,
  type Project,
} from '@print-studio/journal';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { openRecipe } from '../../lib/navigation';
import type { SaveProjectChange } from '../../lib/saveChange';
import { layout } from '../../theme';
import { Button, EmptyState, MenuSheet, PagedList, useOverlay, type MenuItem } from '../ui';
import { LayerCard } from './LayerCard';
import { LayerOrderRow } from './LayerOrderRow';
import { useSaveLayerChange } from './useSaveLayerChange';

interface LayersPanelProps {
  project: Project;
  recipes: readonly InkMix[];
  onChange: SaveProjectChange;
}

export function LayersPanel({ project, recipes, onChange }: LayersPanelProps): ReactNode {
  const [isReordering, setIsReordering] = useState(false);
  const showOverlay = useOverlay();
  const saveLayerChange = useSaveLayerChange(project, onChange);

  function openNewLayer(): void {
    router.navigate({ pathname: '/projects/[id]/layers/new', params: { id: project.id } });
  }

  function openLayer(layer: Layer): void {
    router.navigate({
      pathname: '/projects/[id]/layers/[layerId]',
      params: { id: project.id, layerId: layer.id },
    });
  }

  function openNewRecipe(layer: Layer): void {
    router.navigate({ pathname: '/recipes/new', params: { projectId: project.id, layerId: layer.id } });
  }

  function handleMove({ id, name }: Layer, toIndex: number): void {
    void saveLayerChange((current, context) => moveLayer(current, id, toIndex, context), {
      title: `Move ${name}?`,
      confirmLabel: 'Move layer',
    });
  }

  function handleDuplicate({ id, name }: Layer): void {
    void saveLayerChange((current, context) => duplicateLayer(current, id, context), {
      title: `Duplicate ${name}?`,
      confirmLabel: 'Duplicate layer',
    });
  }

  function handleDelete({ id, name }: Layer): void {
    void saveLayerChange((current, context) => deleteLayer(current, id, context), {
      title: `Delete ${name}?`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  function openMenu(layer: Layer): void {
    const { inkMixId } = layer;
    const items: (MenuItem | false)[] = [
      { icon: 'edit', label: 'Edit layer', onPress: () => openLayer(layer) },
      inkMixId !== undefined && {
        icon: 'recipes',
        label: 'Open recipe',
        onPress: () => openRecipe(inkMixId),
      },
      !layer.noInk && { icon: 'collection', label: 'Save as recipe', onPress: () => openNewRecipe(layer) },
      { icon: 'duplicate', label: 'Duplicate layer', onPress: () => handleDuplicate(layer) },
      { icon: 'delete', tone: 'warning', label: 'Delete layer', onPress: () => handleDelete(layer) },
    ];
    showOverlay((close) => <MenuSheet title={layer.name} items={items} onClose={close} />);
  }

  function renderLayer(layer: Layer): ReactNode {
    if (isReordering)
      return (
        <LayerOrderRow
          key={layer.id}
          project={project}
          layer={layer}
          onMove={(toIndex) => handleMove(layer, toIndex)}
        />
      );
    return (
      <LayerCard
        key={layer.id}
        project={project}
        layer={layer}
        recipe={findById(recipes, layer.inkMixId)}
        onPress={() => openLayer(layer)}
        onOpenMenu={() => openMenu(layer)}
      />
    );
  }

  if (project.layers.length === 0) {
    return (
      <EmptyState
        icon="projects"
        title="No layers yet"
        message="Add one for each colour, in the order you print them."
      >
        <Button variant="outline" icon="add" label="Add layer" onPress={openNewLayer} />
      </EmptyState>
    );
  }

  return (
    <>
      <PagedList items={project.layers} initialCount={12} renderItem={renderLayer} />
      <View style={layout.wrap}>
        <Button variant="text" icon="add" label="Add layer" onPress={openNewLayer} style={layout.grow} />
        {project.layers.length > 1 && (
          <Button
            variant="text"
            icon={isReordering ? 'check' : 'reorder'}
            label={isReordering ? 'Done' : 'Reorder'}
            onPress={() => setIsReordering(!isReordering)}
            style={layout.grow}
          />
        )}
      </View>
    </>
  );
}
