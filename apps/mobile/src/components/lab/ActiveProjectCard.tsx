import { getNextStep, type NextStep, type Project } from '@print-studio/journal';
import { memo, type ReactNode } from 'react';
import { openPressMode } from '../../lib/navigation';
import { ProjectCard } from '../projects';
import { Button } from '../ui';

interface ActiveProjectCardProps {
  project: Project;
}

const NEXT_STEP_TEXTS: Record<NextStep['kind'], string> = {
  master: 'master for',
  registration: 'register',
  proof: 'proof',
  pass: 'pull',
  logPulls: 'pull good sheets',
  complete: 'mark complete',
};

export const ActiveProjectCard = memo(function ActiveProjectCard({
  project,
}: ActiveProjectCardProps): ReactNode {
  const { kind, layer } = getNextStep(project);
  const stepText = layer ? `${NEXT_STEP_TEXTS[kind]} ${layer.name}` : NEXT_STEP_TEXTS[kind];
  return (
    <ProjectCard
      project={project}
      caption={`Next: ${stepText}`}
      footer={
        <Button
          variant="text"
          icon="press"
          label="Press mode"
          accessibilityHint={project.title}
          onPress={() => openPressMode(project.id)}
        />
      }
    />
  );
});
