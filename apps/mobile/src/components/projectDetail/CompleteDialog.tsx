import {
  getPrintedCount,
  listShortPasses,
  nextTimeNoteFormSchema,
  setNextTimeNote,
  setStatus,
  type Project,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatNameList } from '../../lib/formatText';
import { getLayerLabel } from '../../lib/labels';
import type { SaveProjectChange } from '../../lib/saveChange';
import { useForm } from '../../lib/useForm';
import { useFormSubmit } from '../../lib/useFormSubmit';
import { layout, radii, spacing, tints } from '../../theme';
import { AppText, Banner, Button, Dialog, TextField } from '../ui';

interface CompleteDialogProps {
  project: Project;
  hasDryingAlert: boolean;
  onChange: SaveProjectChange;
  onClose: () => void;
}

export function CompleteDialog({
  project,
  hasDryingAlert,
  onChange,
  onClose,
}: CompleteDialogProps): ReactNode {
  const form = useForm(nextTimeNoteFormSchema, { text: project.nextTimeNote ?? '' });
  const { isSaving, submitForm } = useFormSubmit({
    form,
    onSave: ({ text }) =>
      onChange((current, context) => setStatus(setNextTimeNote(current, text), 'complete', context)),
    onSaved: onClose,
  });
  const shortPassTexts = listShortPasses(project).map(
    ({ layer, goodCount }) =>
      `${getLayerLabel(project, layer)} has only ${formatCount(goodCount, 'good sheet')}`,
  );

  // A note typed before "Not yet" is kept.
  async function declineCompletion(): Promise<void> {
    if (!form.isDirty || (await onChange((current) => setNextTimeNote(current, form.values.text)))) onClose();
  }

  const figure = (
    <View accessible style={[layout.centered, styles.disc]}>
      <AppText variant="milestone" color="done">
        {getPrintedCount(project)}
      </AppText>
      <AppText variant="captionStrong" color="done">{`of ${project.targetEdition}`}</AppText>
    </View>
  );

  return (
    <Dialog
      title="Edition complete?"
      message={project.title}
      illustration={figure}
      onDismiss={declineCompletion}
    >
      {shortPassTexts.length > 0 && (
        <Banner
          tone="dueSoon"
          icon="warning"
          title="Check the count"
        >{`${formatNameList(shortPassTexts)}.`}</Banner>
      )}
      {hasDryingAlert && (
        <Banner tone="drying" icon="drying" title="Still drying">
          Completing cancels the drying alert. The countdown stays in Lab.
        </Banner>
      )}
      <TextField label="Next time" placeholder="Anything you'd change?" {...form.bindText('text')} />
      <Button tone="done" label="Mark complete" isBusy={isSaving} onPress={submitForm} />
      <Button variant="outline" label="Not yet" onPress={declineCompletion} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignSelf: 'center',
    minWidth: 120,
    minHeight: 120,
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: tints.done,
  },
});
