import {
  getCurrentLayer,
  logPull,
  pullFormSchema,
  toDurationFormValues,
  type Project,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import { formatDuration } from '../../lib/formatTime';
import type { SaveProjectChange } from '../../lib/saveChange';
import { useForm } from '../../lib/useForm';
import { DurationField, FormSheet, RowGroup, SwitchRow } from '../ui';
import { PullFields } from './PullFields';

interface AddPullSheetProps {
  project: Project;
  defaultDryingMinutes: number;
  onChange: SaveProjectChange;
  onClose: () => void;
}

export function AddPullSheet({
  project,
  defaultDryingMinutes,
  onChange,
  onClose,
}: AddPullSheetProps): ReactNode {
  const form = useForm(pullFormSchema, {
    layerId: getCurrentLayer(project)?.id,
    kind: 'good',
    count: '1',
    note: '',
  });
  const { dryingMinutes } = form.values;

  return (
    <FormSheet
      title="Add Pull"
      form={form}
      onSave={(output) => onChange((current, context) => logPull(current, output, context))}
      onClose={onClose}
    >
      <PullFields project={project} form={form} />
      <RowGroup>
        <SwitchRow
          icon="drying"
          tone="drying"
          label="Start drying"
          detail={dryingMinutes ? undefined : formatDuration(defaultDryingMinutes)}
          isOn={dryingMinutes !== undefined}
          onChange={(isOn) =>
            form.setValues({ dryingMinutes: isOn ? toDurationFormValues(defaultDryingMinutes) : undefined })
          }
        />
      </RowGroup>
      {dryingMinutes && (
        <DurationField
          label="Drying time"
          value={dryingMinutes}
          onChange={(duration) => form.setValues({ dryingMinutes: duration })}
          {...form.bindError('dryingMinutes.amount')}
        />
      )}
    </FormSheet>
  );
}
