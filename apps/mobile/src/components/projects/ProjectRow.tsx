import { isOverdue, type LocalDate, type Project } from '@print-studio/journal';
import { memo, type ReactNode } from 'react';
import { formatShortDate } from '../../lib/formatTime';
import { METHOD_LABELS } from '../../lib/labels';
import { AppText } from '../ui';
import { ProjectCard } from './ProjectCard';

interface ProjectRowProps {
  project: Project;
  today: LocalDate;
}

export const ProjectRow = memo(function ProjectRow({ project, today }: ProjectRowProps): ReactNode {
  const dateText = project.printDate && formatShortDate(project.printDate, today);
  const caption = (
    <>
      {METHOD_LABELS[project.method]}
      {dateText ? ' · ' : null}
      {isOverdue(project, today) ? (
        <AppText variant="secondaryStrong" color="warning">{`${dateText}, late`}</AppText>
      ) : (
        dateText
      )}
    </>
  );
  return <ProjectCard project={project} caption={caption} />;
});
