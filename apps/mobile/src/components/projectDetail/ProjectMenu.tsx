import {
  isProjectOpen,
  restoreFromArchive,
  setStatus,
  type Project,
  type Status,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import type { SaveProjectChange } from '../../lib/saveChange';
import { MenuSheet } from '../ui';

interface ProjectMenuProps {
  project: Project;
  onChange: SaveProjectChange;
  onComplete: () => void;
  onReprint: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function ProjectMenu({
  project,
  onChange,
  onComplete,
  onReprint,
  onDelete,
  onClose,
}: ProjectMenuProps): ReactNode {
  const { status } = project;

  function changeStatus(newStatus: Status): void {
    void onChange((current, context) => setStatus(current, newStatus, context));
  }

  return (
    <MenuSheet
      title={project.title}
      onClose={onClose}
      items={[
        status === 'planned' && {
          icon: 'active',
          label: 'Mark active',
          onPress: () => changeStatus('active'),
        },
        status === 'active' && {
          icon: 'planned',
          label: 'Mark planned',
          onPress: () => changeStatus('planned'),
        },
        isProjectOpen(project) && { icon: 'complete', label: 'Mark complete', onPress: onComplete },
        status === 'complete' && { icon: 'active', label: 'Reopen', onPress: () => changeStatus('active') },
        { icon: 'reprint', label: 'Duplicate as reprint', onPress: onReprint },
        status === 'archived'
          ? { icon: 'restore', label: 'Restore', onPress: () => onChange(restoreFromArchive) }
          : { icon: 'archived', label: 'Archive', onPress: () => changeStatus('archived') },
        { icon: 'delete', tone: 'warning', label: 'Delete project', onPress: onDelete },
      ]}
    />
  );
}
