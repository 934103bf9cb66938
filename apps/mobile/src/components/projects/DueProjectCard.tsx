import { isOverdue, type LocalDate, type Project } from '@print-studio/journal';
import { memo, type ReactNode } from 'react';
import { formatDueDate } from '../../lib/formatTime';
import { METHOD_LABELS } from '../../lib/labels';
import { ProjectCard } from './ProjectCard';
import { Badge } from '../ui';

interface DueProjectCardProps {
  project: Project;
  today: LocalDate;
}

export const DueProjectCard = memo(function DueProjectCard({
  project,
  today,
}: DueProjectCardProps): ReactNode {
  const badge = project.printDate && (
    <Badge
      label={formatDueDate(project.printDate, today)}
      tone={isOverdue(project, today) ? 'warning' : 'dueSoon'}
    />
  );
  return <ProjectCard project={project} caption={METHOD_LABELS[project.method]} badge={badge} />;
});
