import { editProject, toProjectFormValues } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { createDeleteProjectAction, ProjectForm } from '../../../src/components/projects';
import { NotFoundScreen } from '../../../src/components/ui';
import { getProjectHref, goBack } from '../../../src/lib/navigation';
import { useJournal, useJournalActions, useRouteProject, useToday } from '../../../src/stores';

export default function EditProjectRoute(): ReactNode {
  const project = useRouteProject();
  const projects = useJournal((journal) => journal.projects);
  const tags = useJournal((journal) => journal.tags);
  const today = useToday();
  const { saveChange } = useJournalActions();
  if (!project) return <NotFoundScreen subject="Project" />;

  const projectHref = getProjectHref(project.id);
  return (
    <ProjectForm
      title="Edit project"
      parentHref={projectHref}
      initialValues={toProjectFormValues(project, tags)}
      projects={projects}
      tags={tags}
      today={today}
      destructiveAction={createDeleteProjectAction(project, saveChange)}
      onSave={(input) => saveChange((journal, context) => editProject(journal, project.id, input, context))}
      onSaved={() => goBack(projectHref)}
    />
  );
}
