import type { Status } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { STATUS_LABELS } from '../../lib/labels';
import type { Tone } from '../../theme';
import { Badge } from '../ui';

interface StatusBadgeProps {
  status: Status;
}

export const STATUS_TONES: Record<Status, Tone> = {
  planned: 'neutral',
  active: 'primary',
  complete: 'done',
  archived: 'neutral',
};

export function StatusBadge({ status }: StatusBadgeProps): ReactNode {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} symbol={status} />;
}
