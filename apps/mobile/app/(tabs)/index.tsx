import { getLabSections, type Project } from '@print-studio/journal';
import { router } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ActiveProjectCard, DryingProjectCard, LabCounts, LabSection } from '../../src/components/lab';
import { DueProjectCard } from '../../src/components/projects';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  IconButton,
  ScrollContent,
  TabScreen,
} from '../../src/components/ui';
import { formatLongDate } from '../../src/lib/formatTime';
import { openNewProject } from '../../src/lib/navigation';
import { useJournal, useJournalActions, useNow, useStores, useToday } from '../../src/stores';

export default function LabRoute(): ReactNode {
  const { journalStore } = useStores();
  const hasRecoveryNotice = useStore(journalStore, (state) => state.hasRecoveryNotice);
  const projects = useJournal((journal) => journal.projects);
  const dueSoonDays = useJournal((journal) => journal.settings.dueSoonDays);
  const now = useNow();
  const today = useToday();
  const { bindProject } = useJournalActions();
  const sections = useMemo(() => getLabSections(projects, now, dueSoonDays), [projects, now, dueSoonDays]);

  function renderDueProject(project: Project): ReactElement {
    return <DueProjectCard key={project.id} project={project} today={today} />;
  }

  return (
    <TabScreen
      title="Lab"
      caption={formatLongDate(today, today)}
      action={<IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />}
    >
      <ScrollContent>
        {hasRecoveryNotice && (
          <Banner
            tone="dueSoon"
            icon="history"
            title="Previous copy opened"
            action={{ label: 'OK', onPress: journalStore.getState().dismissRecoveryNotice }}
          >
            Your journal file was damaged and has been set aside. Your last change may be missing.
          </Banner>
        )}
        <LabCounts sections={sections} />
        {projects.length === 0 ? (
          <Card>
            <EmptyState
              title="Start your first print"
              message="Layers, inks, pulls and drying, kept only on this phone."
            >
              <Button icon="add" label="New Project" onPress={openNewProject} />
            </EmptyState>
          </Card>
        ) : (
          <>
            <LabSection
              name="inProgress"
              items={sections.inProgress}
              renderItem={(project) => <ActiveProjectCard key={project.id} project={project} />}
            />
            <LabSection
              name="drying"
              items={sections.drying}
              count={sections.dryingProjectCount}
              renderItem={(openWindow) => (
                <DryingProjectCard
                  key={openWindow.dryingWindow.id}
                  {...openWindow}
                  now={now}
                  onChange={bindProject(openWindow.project.id)}
                />
              )}
            />
            <LabSection name="dueSoon" items={sections.dueSoon} renderItem={renderDueProject} />
            <LabSection name="overdue" items={sections.overdue} renderItem={renderDueProject} />
            <Button variant="text" icon="add" label="New Project" onPress={openNewProject} />
          </>
        )}
      </ScrollContent>
    </TabScreen>
  );
}
