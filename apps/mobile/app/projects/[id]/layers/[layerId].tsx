import { findById } from '@print-studio/journal';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LayerForm } from '../../../../src/components/layers';
import { NotFoundScreen } from '../../../../src/components/ui';
import { useInkSources, useJournalActions, useRouteProject } from '../../../../src/stores';

export default function EditLayerRoute(): ReactNode {
  const { layerId } = useLocalSearchParams<{ layerId: string }>();
  const project = useRouteProject();
  const inkSources = useInkSources();
  const { bindProject } = useJournalActions();
  const layer = project && findById(project.layers, layerId);
  if (!project || !layer) return <NotFoundScreen subject="Layer" />;

  return <LayerForm {...inkSources} project={project} layer={layer} onChange={bindProject(project.id)} />;
}
