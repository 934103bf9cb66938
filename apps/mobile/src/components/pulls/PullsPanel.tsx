import {
  findById,
  sortPullsNewestFirst,
  toEpochMs,
  type LocalDate,
  type Project,
  type Pull,
  type PullKind,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import { joinDetails } from '../../lib/formatText';
import { formatDateTime } from '../../lib/formatTime';
import { PULL_KIND_LABELS } from '../../lib/labels';
import type { SaveProjectChange } from '../../lib/saveChange';
import type { Tone } from '../../theme';
import { HintText, ListRow, PagedList, RowGroup, Section, useOverlay } from '../ui';
import { EditPullSheet } from './EditPullSheet';
import { PullTotals } from './PullTotals';
import { SpoilSheet } from './SpoilSheet';

interface PullsPanelProps {
  project: Project;
  reprintCount: number;
  today: LocalDate;
  onChange: SaveProjectChange;
}

const KIND_TONES: Record<PullKind, Tone> = {
  good: 'done',
  misprint: 'warning',
  proof: 'neutral',
  registrationTest: 'neutral',
};

export function PullsPanel({ project, reprintCount, today, onChange }: PullsPanelProps): ReactNode {
  const showOverlay = useOverlay();

  function openSpoilSheet(pull: Pull): void {
    showOverlay((close) => <SpoilSheet pull={pull} onChange={onChange} onClose={close} />);
  }

  function openEditSheet(pull: Pull): void {
    showOverlay((close) => (
      <EditPullSheet
        project={project}
        pull={pull}
        today={today}
        onChange={onChange}
        onSpoil={() => openSpoilSheet(pull)}
        onClose={close}
      />
    ));
  }

  function renderPull(pull: Pull): ReactNode {
    return (
      <ListRow
        key={pull.id}
        icon={pull.kind}
        tone={KIND_TONES[pull.kind]}
        label={`${PULL_KIND_LABELS[pull.kind]} × ${pull.count}`}
        detail={joinDetails(
          findById(project.layers, pull.layerId)?.name,
          formatDateTime(toEpochMs(pull.at), today),
          pull.note,
        )}
        onPress={() => openEditSheet(pull)}
      />
    );
  }

  return (
    <>
      <PullTotals project={project} reprintCount={reprintCount} />
      <Section title="Log" count={project.pulls.length}>
        <PagedList
          items={sortPullsNewestFirst(project.pulls)}
          initialCount={20}
          Container={RowGroup}
          renderItem={renderPull}
        />
        {project.pulls.length === 0 && (
          <HintText>Nothing logged yet. Add a pull, or count sheet by sheet in press mode.</HintText>
        )}
      </Section>
    </>
  );
}
