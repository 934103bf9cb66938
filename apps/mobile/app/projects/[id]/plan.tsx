import { suggestLossPercent } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { SheetPlanForm } from '../../../src/components/sheetPlan';
import { NotFoundScreen } from '../../../src/components/ui';
import { useJournal, useJournalActions, useRouteProject } from '../../../src/stores';

export default function SheetPlanRoute(): ReactNode {
  const project = useRouteProject();
  const projects = useJournal((journal) => journal.projects);
  const { bindProject } = useJournalActions();
  if (!project) return <NotFoundScreen subject="Project" />;

  return (
    <SheetPlanForm
      project={project}
      suggestedLossPercent={suggestLossPercent(projects, project.method)}
      onChange={bindProject(project.id)}
    />
  );
}
