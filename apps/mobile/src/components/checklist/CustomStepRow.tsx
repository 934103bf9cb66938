import { deleteCustomStep, setCustomStepDone, type ChecklistItem } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SaveProjectChange } from '../../lib/saveChange';
import { layout, spacing } from '../../theme';
import { CheckRow, IconButton, useConfirm } from '../ui';

interface CustomStepRowProps {
  step: ChecklistItem;
  onChange: SaveProjectChange;
}

export function CustomStepRow({ step, onChange }: CustomStepRowProps): ReactNode {
  const confirm = useConfirm();

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this step?',
      message: step.label,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await onChange((project, context) => deleteCustomStep(project, step.id, context));
  }

  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <CheckRow
          label={step.label}
          isChecked={step.done}
          onChange={(isDone) => onChange((project) => setCustomStepDone(project, step.id, isDone))}
        />
      </View>
      <IconButton icon="close" label={`Delete step ${step.label}`} onPress={confirmDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
});
