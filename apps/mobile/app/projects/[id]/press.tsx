import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PressScreen } from '../../../src/components/press';
import { NotFoundScreen } from '../../../src/components/ui';
import { getProjectHref } from '../../../src/lib/navigation';
import { useJournal, useJournalActions, useNow, useRouteProject } from '../../../src/stores';

export default function PressRoute(): ReactNode {
  const project = useRouteProject();
  const dryingDefaults = useJournal((journal) => journal.settings.dryingDefaults);
  const now = useNow();
  const { bindProject } = useJournalActions();
  if (!project) return <NotFoundScreen subject="Project" />;

  return (
    <PressScreen
      key={project.id}
      project={project}
      defaultDryingMinutes={dryingDefaults[project.method]}
      now={now}
      onChange={bindProject(project.id)}
      onFinish={() => router.dismissTo(getProjectHref(project.id))}
    />
  );
}
