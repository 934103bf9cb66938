import { addProject, createProjectFormValues } from '@print-studio/journal';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ProjectForm } from '../../src/components/projects';
import { getProjectHref } from '../../src/lib/navigation';
import { useServices } from '../../src/lib/services';
import { useJournal, useJournalActions, useToday } from '../../src/stores';

export default function NewProjectRoute(): ReactNode {
  const { printDate } = useLocalSearchParams<{ printDate?: string }>();
  const projects = useJournal((journal) => journal.projects);
  const tags = useJournal((journal) => journal.tags);
  const today = useToday();
  const { saveChange } = useJournalActions();
  const [projectId] = useState(useServices().createId);

  return (
    <ProjectForm
      title="New project"
      parentHref="/projects"
      initialValues={createProjectFormValues(projects, printDate)}
      projects={projects}
      tags={tags}
      today={today}
      onSave={(input) => saveChange((journal, context) => addProject(journal, projectId, input, context))}
      onSaved={() => router.replace(getProjectHref(projectId))}
    />
  );
}
