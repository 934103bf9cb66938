import { isProjectOpen, type Project } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { openPressMode } from '../../lib/navigation';
import type { SaveProjectChange } from '../../lib/saveChange';
import { layout } from '../../theme';
import { AddPullSheet } from '../pulls';
import { Button, useOverlay } from '../ui';

interface ProjectFooterProps {
  project: Project;
  defaultDryingMinutes: number;
  onChange: SaveProjectChange;
  onReprint: () => void;
}

export function ProjectFooter({ onReprint, ...sheetProps }: ProjectFooterProps): ReactNode {
  const showOverlay = useOverlay();
  const { project } = sheetProps;
  return (
    <>
      {isProjectOpen(project) ? (
        <Button
          variant="outline"
          icon="press"
          label="Press mode"
          onPress={() => openPressMode(project.id)}
          style={layout.grow}
        />
      ) : (
        <Button variant="outline" label="Duplicate as reprint" onPress={onReprint} style={layout.grow} />
      )}
      <Button
        icon="add"
        label="Add Pull"
        onPress={() => showOverlay((close) => <AddPullSheet {...sheetProps} onClose={close} />)}
        style={layout.grow}
      />
    </>
  );
}
