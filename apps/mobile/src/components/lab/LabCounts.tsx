import type { LabSections } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { StatTiles } from '../ui';
import { LAB_SECTION_STYLES } from './labSectionStyles';

interface LabCountsProps {
  sections: LabSections;
}

export function LabCounts({ sections }: LabCountsProps): ReactNode {
  return (
    <StatTiles
      stats={[
        { ...LAB_SECTION_STYLES.inProgress, value: sections.inProgress.length },
        { ...LAB_SECTION_STYLES.drying, value: sections.dryingProjectCount },
        { ...LAB_SECTION_STYLES.dueSoon, value: sections.dueSoon.length },
        { ...LAB_SECTION_STYLES.overdue, value: sections.overdue.length },
      ]}
    />
  );
}
