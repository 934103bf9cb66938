import {
  createPullEditFormSchema,
  deletePull,
  editPull,
  insertPull,
  type LocalDate,
  type Project,
  type Pull,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SaveProjectChange } from '../../lib/saveChange';
import { useForm } from '../../lib/useForm';
import { layout } from '../../theme';
import { Button, FormSheet } from '../ui';
import { PullFields } from './PullFields';
import { PullTimeField } from './PullTimeField';

interface EditPullSheetProps {
  project: Project;
  pull: Pull;
  today: LocalDate;
  onChange: SaveProjectChange;
  onSpoil: () => void;
  onClose: () => void;
}

export function EditPullSheet({
  project,
  pull,
  today,
  onChange,
  onSpoil,
  onClose,
}: EditPullSheetProps): ReactNode {
  const form = useForm(createPullEditFormSchema(today), {
    layerId: pull.layerId,
    kind: pull.kind,
    count: String(pull.count),
    note: pull.note,
  });

  async function handleDelete(): Promise<void> {
    const isDeleted = await onChange((current) => deletePull(current, pull.id), {
      message: 'Pull deleted',
      undo: (current) => insertPull(current, pull),
    });
    if (isDeleted) onClose();
  }

  const secondaryActions = (
    <View style={layout.wrap}>
      {pull.kind === 'good' && !form.isDirty && (
        <Button variant="text" icon="misprint" label="Spoiled later" onPress={onSpoil} style={layout.grow} />
      )}
      <Button
        variant="text"
        tone="warning"
        icon="delete"
        label="Delete pull"
        onPress={handleDelete}
        style={layout.grow}
      />
    </View>
  );

  return (
    <FormSheet
      title="Edit pull"
      form={form}

      onSave={(input) => onChange((current) => editPull(current, pull.id, input))}
      onClose={onClose}
    >
      <PullFields project={project} form={form} editedPullId={pull.id} />
      <PullTimeField
        value={form.values.at ?? pull.at}
        error={form.bindError('at').error}
        onChange={(at) => form.setValues({ at })}
      />
      {secondaryActions}
    </FormSheet>
  );
}
