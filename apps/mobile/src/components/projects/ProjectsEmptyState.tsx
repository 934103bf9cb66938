import type { ProjectFilter } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { Button, EmptyState } from '../ui';

interface ProjectsEmptyStateProps {
  hasProjects: boolean;
  hasQuery: boolean;
  onResetQuery: (criteria?: Partial<ProjectFilter>) => void;
}

export function ProjectsEmptyState({
  hasProjects,
  hasQuery,
  onResetQuery,
}: ProjectsEmptyStateProps): ReactNode {
  if (!hasProjects)
    return <EmptyState icon="projects" title="No projects yet" message="Tap + to log your first print." />;
  if (hasQuery) {
    return (
      <EmptyState icon="search" title="No projects match" message="Try other words, or fewer filters.">
        <Button variant="outline" label="Show all projects" onPress={onResetQuery} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="archived" title="Everything is in the archive" message="Tap + to start a new print.">
      <Button
        variant="outline"
        label="Show archived"
        onPress={() => onResetQuery({ statuses: ['archived'] })}
      />
    </EmptyState>
  );
}
