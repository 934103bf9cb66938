import {
  getCurrentSpareSheetCount,
  isOverdue,
  isReadyToComplete,
  restoreFromArchive,
  type LocalDate,
  type Project,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import { formatCount } from '../../lib/formatText';
import { formatDueDate } from '../../lib/formatTime';
import { openProject } from '../../lib/navigation';
import type { SaveProjectChange } from '../../lib/saveChange';
import { Banner, ListRow, RowGroup, useOverlay } from '../ui';
import { MoveDateSheet } from './MoveDateSheet';

interface ProjectNoticesProps {
  project: Project;
  /** The project that this one reprints. */
  original: Project | undefined;
  today: LocalDate;
  onChange: SaveProjectChange;
  onComplete: () => void;
}

export function ProjectNotices({
  project,
  original,
  today,
  onChange,
  onComplete,
}: ProjectNoticesProps): ReactNode {
  const showOverlay = useOverlay();
  const spareCount = getCurrentSpareSheetCount(project) ?? 0;

  function openMoveDateSheet(): void {
    showOverlay((close) => <MoveDateSheet today={today} onChange={onChange} onClose={close} />);
  }

  return (
    <>
      {project.previousRunNote ? (
        <Banner tone="dueSoon" icon="idea" title="Next time, from the last run">
          {project.previousRunNote}
        </Banner>
      ) : null}
      {isReadyToComplete(project) && (
        <Banner
          tone="done"
          icon="good"
          title="Target reached"
          action={{ label: 'Mark complete', onPress: onComplete }}
        >
          Finish when ready.
        </Banner>
      )}
      {spareCount < 0 && (
        <Banner tone="warning" icon="warning" title={`${formatCount(-spareCount, 'sheet')} short`}>
          {`The edition of ${project.targetEdition} can no longer be reached with the sheets left in this pass.`}
        </Banner>
      )}
      {project.printDate !== undefined && isOverdue(project, today) && (
        <Banner
          tone="warning"
          icon="moveDate"
          title="Overdue"
          action={{ label: 'Move date', onPress: openMoveDateSheet }}
        >
          {formatDueDate(project.printDate, today)}
        </Banner>
      )}
      {project.status === 'archived' && (
        <Banner
          tone="neutral"
          icon="archived"
          title="In the archive"
          action={{ label: 'Restore', onPress: () => onChange(restoreFromArchive) }}
        >
          Hidden from your list.
        </Banner>
      )}
      {original && (
        <RowGroup>
          <ListRow
            icon="reprint"
            label={`Reprint of ${original.title}`}
            onPress={() => openProject(original.id)}
          />
        </RowGroup>
      )}
    </>
  );
}
