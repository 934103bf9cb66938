import type { Project } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { formatNameList } from '../../lib/formatText';
import { getLayerLabel } from '../../lib/labels';
import { ProjectCard } from '../projects';
import { HintText, PagedList, Section } from '../ui';

interface RecipeUsageProps {
  recipeId: string;
  projects: readonly Project[];
}

export function RecipeUsage({ recipeId, projects }: RecipeUsageProps): ReactNode {
  function renderProject(project: Project): ReactNode {
    const layerLabels = project.layers
      .filter((layer) => layer.inkMixId === recipeId)
      .map((layer) => getLayerLabel(project, layer));
    return (
      <ProjectCard key={project.id} project={project} caption={`Layer ${formatNameList(layerLabels)}`} />
    );
  }

  return (
    <Section title="Used in">
      <PagedList items={projects} initialCount={4} renderItem={renderProject} />
      {projects.length === 0 && (
        <HintText>No project yet. Choose this recipe when you add or edit a layer.</HintText>
      )}
    </Section>
  );
}
