import { findById, getMinutesLeft, getWindowEnd, toLocalDate, type OpenWindow } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { formatClockTime, formatDateTime, formatDuration } from '../../lib/formatTime';
import { AppText } from '../ui';

interface CountdownProps extends OpenWindow {
  now: number;
}

export function Countdown({ project, dryingWindow, now }: CountdownProps): ReactNode {
  const layer = findById(project.layers, dryingWindow.layerId);
  const endsAt = getWindowEnd(dryingWindow);
  const today = toLocalDate(now);
  return (
    <AppText variant="secondary" color="drying">
      {layer && `${layer.name} · `}
      <AppText
        variant="secondaryStrong"
        color="drying"
      >{`${formatDuration(getMinutesLeft(dryingWindow, now))} left`}</AppText>
      {` · ${toLocalDate(endsAt) === today ? formatClockTime(endsAt) : formatDateTime(endsAt, today)}`}
    </AppText>
  );
}
