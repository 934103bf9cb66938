import {
  duplicateAsReprint,
  findById,
  getTagsByIds,
  listDryingAlerts,
  listReprints,
  type Project,
  type ProjectFilter,
} from '@print-studio/journal';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  CompleteDialog,
  ProjectFacts,
  ProjectFooter,
  ProjectHeader,
  ProjectMenu,
  ProjectNotices,
  ProjectPanels,
} from '../../../src/components/projectDetail';
import { createDeleteProjectAction } from '../../../src/components/projects';
import { IconButton, NotFoundScreen, StackScreen, useConfirm, useOverlay } from '../../../src/components/ui';
import { openProject } from '../../../src/lib/navigation';
import { useServices } from '../../../src/lib/services';
import { useExclusiveAction } from '../../../src/lib/useExclusiveAction';
import {
  useCompletePrompt,
  useJournal,
  useJournalActions,
  useNow,
  useRouteProject,
  useStores,
  useToday,
} from '../../../src/stores';

export default function ProjectRoute(): ReactNode {
  const project = useRouteProject();
  return project ? (
    <ProjectDetail key={project.id} project={project} />
  ) : (
    <NotFoundScreen subject="Project" />
  );
}

function ProjectDetail({ project }: { project: Project }): ReactNode {
  const projects = useJournal((journal) => journal.projects);
  const tags = useJournal((journal) => journal.tags);
  const recipes = useJournal((journal) => journal.inkMixes);
  const settings = useJournal((journal) => journal.settings);
  const now = useNow();
  const today = useToday();
  const { createId } = useServices();
  const { projectQueryStore } = useStores();
  const { saveChange, bindProject, showToast } = useJournalActions();
  const showOverlay = useOverlay();
  const confirm = useConfirm();

  const projectProps = { project, onChange: bindProject(project.id) };
  const reprints = listReprints(projects, project.id);
  const defaultDryingMinutes = settings.dryingDefaults[project.method];

  function openCompleteDialog(): void {
    const hasDryingAlert = listDryingAlerts([project], settings, now).length > 0;
    showOverlay((close) => (
      <CompleteDialog {...projectProps} hasDryingAlert={hasDryingAlert} onClose={close} />
    ));
  }
  useCompletePrompt(project, openCompleteDialog);

  const { runAction: createReprint } = useExclusiveAction(async () => {
    const reprintId = createId();
    if (
      !(await saveChange((journal, context) => duplicateAsReprint(journal, project.id, reprintId, context)))
    )
      return;
    showToast({ text: 'Reprint created' });
    openProject(reprintId);
  });

  async function confirmDelete(): Promise<void> {
    const { confirmation, onConfirmed } = createDeleteProjectAction(project, saveChange);
    if (await confirm(confirmation)) onConfirmed();
  }

  function openMenu(): void {
    showOverlay((close) => (
      <ProjectMenu
        {...projectProps}
        onComplete={openCompleteDialog}
        onReprint={createReprint}
        onDelete={confirmDelete}
        onClose={close}
      />
    ));
  }

  function openRelatedProjects(criteria: Partial<ProjectFilter>): void {
    projectQueryStore.getState().resetQuery(criteria);
    router.dismissTo('/projects');
  }

  const actions = (
    <>
      <IconButton
        icon="edit"
        label="Edit project"
        onPress={() => router.navigate({ pathname: '/projects/[id]/edit', params: { id: project.id } })}
      />
      <IconButton icon="more" label="More actions" onPress={openMenu} />
    </>
  );

  return (
    <StackScreen
      parentHref="/projects"
      actions={actions}
      footer={
        <ProjectFooter
          {...projectProps}
          defaultDryingMinutes={defaultDryingMinutes}
          onReprint={createReprint}
        />
      }
    >
      <ProjectHeader project={project} now={now} />
      <ProjectNotices
        {...projectProps}
        original={findById(projects, project.reprintOfId)}
        today={today}
        onComplete={openCompleteDialog}
      />
      <ProjectPanels
        {...projectProps}
        recipes={recipes}
        reprintCount={reprints.length}
        defaultDryingMinutes={defaultDryingMinutes}
        now={now}
      />
      <ProjectFacts
        {...projectProps}
        tags={getTagsByIds(tags, project.tagIds)}
        reprints={reprints}
        today={today}
        onOpenRelated={openRelatedProjects}
      />
    </StackScreen>
  );
}
