import type { ReactNode } from 'react';
import { LayerForm } from '../../../../src/components/layers';
import { NotFoundScreen } from '../../../../src/components/ui';
import { useInkSources, useJournalActions, useRouteProject } from '../../../../src/stores';

export default function NewLayerRoute(): ReactNode {
  const project = useRouteProject();
  const inkSources = useInkSources();
  const { bindProject } = useJournalActions();
  if (!project) return <NotFoundScreen subject="Project" />;

  return <LayerForm {...inkSources} project={project} onChange={bindProject(project.id)} />;
}
