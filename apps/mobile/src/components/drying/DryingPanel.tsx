import {
  deleteDryingWindow,
  extendDrying,
  findById,
  getLastPulledLayer,
  getWindowEnd,
  getWindowMinutes,
  listEndedWindows,
  listOpenWindows,
  markDry,
  setDryingDuration,
  toEpochMs,
  toLocalDate,
  type DryingWindow,
  type Project,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import { joinDetails } from '../../lib/formatText';
import { formatDateTime } from '../../lib/formatTime';
import type { SaveProjectChange } from '../../lib/saveChange';
import { Button, EmptyState, ListRow, MenuSheet, PagedList, RowGroup, useConfirm, useOverlay } from '../ui';
import { DurationSheet } from './DurationSheet';
import { OpenWindowCard } from './OpenWindowCard';
import { StartDryingSheet } from './StartDryingSheet';

interface DryingPanelProps {
  project: Project;
  now: number;
  defaultMinutes: number;
  onChange: SaveProjectChange;
}

export function DryingPanel({ project, now, defaultMinutes, onChange }: DryingPanelProps): ReactNode {
  const showOverlay = useOverlay();
  const confirm = useConfirm();
  const today = toLocalDate(now);

  function openStartSheet(): void {
    showOverlay((close) => (
      <StartDryingSheet
        layers={project.layers}
        initialLayerId={getLastPulledLayer(project)?.id}
        initialMinutes={defaultMinutes}
        onChange={onChange}
        onClose={close}
      />
    ));
  }

  function openExtendSheet({ id }: DryingWindow): void {
    showOverlay((close) => (
      <DurationSheet
        title="Still tacky"
        fieldLabel="Extra drying time"
        initialMinutes={Math.ceil(defaultMinutes / 2)}
        onSave={(minutes) => onChange((current, context) => extendDrying(current, id, minutes, context))}
        onClose={close}
      />
    ));
  }

  function openDurationSheet(dryingWindow: DryingWindow): void {
    showOverlay((close) => (
      <DurationSheet
        title="Change drying time"
        initialMinutes={getWindowMinutes(dryingWindow)}
        onSave={(minutes) => onChange((current) => setDryingDuration(current, dryingWindow.id, minutes))}
        onClose={close}
      />
    ));
  }

  async function confirmDelete({ id }: DryingWindow): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this drying window?',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await onChange((current) => deleteDryingWindow(current, id));
  }

  function openMenu(dryingWindow: DryingWindow): void {
    showOverlay((close) => (
      <MenuSheet
        title="Drying window"
        items={[
          { icon: 'drying', label: 'Still tacky', onPress: () => openExtendSheet(dryingWindow) },
          { icon: 'clock', label: 'Change drying time', onPress: () => openDurationSheet(dryingWindow) },
          {
            icon: 'delete',
            tone: 'warning',
            label: 'Delete window',
            onPress: () => confirmDelete(dryingWindow),
          },
        ]}
        onClose={close}
      />
    ));
  }

  if (project.dryingWindows.length === 0) {
    return (
      <EmptyState
        icon="drying"
        title="Nothing on the rack"
        message="Start a countdown to know when the sheets are ready."
      >
        <Button variant="outline" label="Start drying" onPress={openStartSheet} />
      </EmptyState>
    );
  }

  return (
    <>
      <PagedList
        items={listOpenWindows([project], now)}
        initialCount={5}
        renderItem={({ dryingWindow }) => (
          <OpenWindowCard
            key={dryingWindow.id}
            project={project}
            dryingWindow={dryingWindow}
            now={now}
            onMarkDry={() => onChange((current, context) => markDry(current, dryingWindow.id, context))}
            onExtend={() => openExtendSheet(dryingWindow)}
            onOpenMenu={() => openMenu(dryingWindow)}
          />
        )}
      />
      <Button variant="text" icon="add" label="Start drying" onPress={openStartSheet} />
      <PagedList
        items={listEndedWindows(project, now)}
        initialCount={5}
        Container={RowGroup}
        renderItem={(dryingWindow) => (
          <ListRow
            key={dryingWindow.id}
            icon="check"
            tone="done"
            label={joinDetails('Dry', findById(project.layers, dryingWindow.layerId)?.name)}
            detail={`${formatDateTime(toEpochMs(dryingWindow.start), today)} – ${formatDateTime(getWindowEnd(dryingWindow), today)}`}
            onPress={() => openMenu(dryingWindow)}
          />
        )}
      />
    </>
  );
}
