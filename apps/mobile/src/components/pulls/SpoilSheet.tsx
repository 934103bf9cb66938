import { createSpoilFormSchema, spoilSheets, type Pull } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { formatCount } from '../../lib/formatText';
import type { SaveProjectChange } from '../../lib/saveChange';
import { useForm } from '../../lib/useForm';
import { CountField, FormSheet, HintText, Input } from '../ui';

interface SpoilSheetProps {
  pull: Pull;
  onChange: SaveProjectChange;
  onClose: () => void;
}

export function SpoilSheet({ pull, onChange, onClose }: SpoilSheetProps): ReactNode {
  const form = useForm(createSpoilFormSchema(pull), { count: '1', note: '' });
  return (
    <FormSheet
      title="Spoiled later"
      form={form}
      onSave={(input) => onChange((project, context) => spoilSheets(project, pull.id, input, context))}
      onClose={onClose}
    >
      <HintText>{`Moves some of this pull's ${formatCount(pull.count, 'good sheet')} to misprints.`}</HintText>
      <CountField label="Sheets spoiled" max={pull.count} {...form.bindText('count')} />
      <Input label="Note" placeholder="What happened?" {...form.bindText('note')} />
    </FormSheet>
  );
}
