import {
  estimateSheets,
  nextTimeNoteFormSchema,
  setNextTimeNote,
  type LocalDate,
  type Project,
  type ProjectFilter,
  type Tag,
} from '@print-studio/journal';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatCount } from '../../lib/formatText';
import type { SaveProjectChange } from '../../lib/saveChange';
import { ProjectRow } from '../projects';
import { Chip, ChipRow, ListRow, NoteCard, PagedList, RowGroup, Section, TextSheet, useOverlay } from '../ui';

interface ProjectFactsProps {
  project: Project;
  tags: readonly Tag[];
  reprints: readonly Project[];
  today: LocalDate;
  onChange: SaveProjectChange;
  onOpenRelated: (criteria: Partial<ProjectFilter>) => void;
}

function getPlanSummary(project: Project): string {
  if (project.sheetPlan?.sheetsCut) return `${formatCount(project.sheetPlan.sheetsCut, 'sheet')} cut`;
  const estimate = estimateSheets(project);
  return estimate ? `Cut ${formatCount(estimate.sheetsToCut, 'sheet')}` : 'Work out how much paper to cut';
}

export function ProjectFacts({
  project,
  tags,
  reprints,
  today,
  onChange,
  onOpenRelated,
}: ProjectFactsProps): ReactNode {
  const showOverlay = useOverlay();
  const { series, repeatWorthy } = project;

  function openPlanner(): void {
    router.navigate({ pathname: '/projects/[id]/plan', params: { id: project.id } });
  }

  function openNextTimeSheet(): void {
    showOverlay((close) => (
      <TextSheet
        title="Next time"
        fieldLabel="What would you change?"
        multiline
        schema={nextTimeNoteFormSchema}
        initialText={project.nextTimeNote}
        onSave={(note) => onChange((current) => setNextTimeNote(current, note))}
        onClose={close}
      />
    ));
  }

  return (
    <>
      <Section title="About this print">
        {(Boolean(series) || repeatWorthy || tags.length > 0) && (
          <ChipRow>
            {series ? (
              <Chip
                icon="projects"
                label={series}
                accessibleName={`Series: ${series}`}
                onPress={() => onOpenRelated({ series })}
              />
            ) : null}
            {repeatWorthy && (
              <Chip
                icon="reprint"
                label="Repeat-worthy"
                onPress={() => onOpenRelated({ repeatWorthyOnly: true })}
              />
            )}
            <PagedList
              items={tags}
              initialCount={12}
              renderItem={(tag) => (
                <Chip
                  key={tag.id}
                  icon="label"
                  label={tag.name}
                  onPress={() => onOpenRelated({ tagIds: [tag.id] })}
                />
              )}
            />
          </ChipRow>
        )}
        {project.notes ? <NoteCard label="Notes" text={project.notes} /> : null}
        <RowGroup>
          <ListRow
            icon="sheetPlan"
            label="Sheet planner"
            detail={getPlanSummary(project)}
            onPress={openPlanner}
          />
          <ListRow
            icon="idea"
            label="Next time"
            detail={project.nextTimeNote ?? 'Leave a note for the reprint'}
            onPress={openNextTimeSheet}
          />
        </RowGroup>
      </Section>
      {reprints.length > 0 && (
        <Section title="Reprints" count={reprints.length}>
          <PagedList
            items={reprints}
            initialCount={3}
            renderItem={(reprint) => <ProjectRow key={reprint.id} project={reprint} today={today} />}
          />
        </Section>
      )}
    </>
  );
}
