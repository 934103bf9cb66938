import { METHODS, setDryingDefault, type Method, type Settings } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { formatDuration } from '../../lib/formatTime';
import { METHOD_LABELS } from '../../lib/labels';
import type { SaveJournalChange } from '../../lib/saveChange';
import { DurationSheet } from '../drying';
import { ListRow, RowGroup, Section, useOverlay } from '../ui';

interface DryingDefaultsProps {
  minutesByMethod: Settings['dryingDefaults'];
  onChange: SaveJournalChange;
}

export function DryingDefaults({ minutesByMethod, onChange }: DryingDefaultsProps): ReactNode {
  const showOverlay = useOverlay();

  function openDurationSheet(method: Method): void {
    showOverlay((close) => (
      <DurationSheet
        title={METHOD_LABELS[method]}
        initialMinutes={minutesByMethod[method]}
        onSave={(minutes) => onChange((journal) => setDryingDefault(journal, method, minutes))}
        onClose={close}
      />
    ));
  }

  return (
    <Section title="Drying times">
      <RowGroup>
        {METHODS.map((method) => (
          <ListRow
            key={method}
            icon={method}
            tone="drying"
            label={METHOD_LABELS[method]}
            value={formatDuration(minutesByMethod[method])}
            onPress={() => openDurationSheet(method)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
