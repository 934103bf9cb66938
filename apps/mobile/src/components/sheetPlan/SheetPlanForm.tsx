import {
  getDefaultPassCount,
  getTargetPieceCount,
  setSheetPlan,
  sheetPlanFormSchema,
  toSheetPlanFormValues,
  type Project,
  type SheetPlan,
  type SheetPlanFormValues,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../lib/formatText';
import { METHOD_LABELS } from '../../lib/labels';
import { getProjectHref, goBack } from '../../lib/navigation';
import type { SaveProjectChange } from '../../lib/saveChange';
import { useForm } from '../../lib/useForm';
import { layout } from '../../theme';
import {
  AppText,
  Chip,
  ChipRow,
  FormScreen,
  HintText,
  Section,
  TextField,
  type DestructiveAction,
} from '../ui';
import { SheetEstimateCard } from './SheetEstimateCard';

interface SheetPlanFormProps {
  project: Project;
  /** The user's own misprint rate for the project's method, once there is history. */
  suggestedLossPercent: number | undefined;
  onChange: SaveProjectChange;
}

export function SheetPlanForm({ project, suggestedLossPercent, onChange }: SheetPlanFormProps): ReactNode {
  const form = useForm(sheetPlanFormSchema, toSheetPlanFormValues(project), { showsErrorsImmediately: true });
  const plannedProject = form.output && setSheetPlan(project, form.output);
  const pieceCount = plannedProject && getTargetPieceCount(plannedProject);
  const projectHref = getProjectHref(project.id);

  function savePlan(sheetPlan: SheetPlan | undefined): Promise<boolean> {
    return onChange((current) => setSheetPlan(current, sheetPlan));
  }

  function renderField(name: keyof SheetPlanFormValues, label: string, placeholder?: string): ReactNode {
    return (
      <View style={layout.fill}>
        <TextField
          label={label}
          placeholder={placeholder}
          inputMode={name === 'lossPercent' ? 'decimal' : 'numeric'}
          {...form.bindText(name)}
        />
      </View>
    );
  }

  const removeAction: DestructiveAction = {
    label: 'Remove plan',
    confirmation: {
      title: 'Remove this plan?',
      message: 'The target and the pulls stay as they are.',
      confirmLabel: 'Remove',
      isDestructive: true,
    },
    onConfirmed: () => {
      goBack(projectHref);
      void savePlan(undefined);
    },
  };

  return (
    <FormScreen
      title="Sheet planner"
      parentHref={projectHref}
      form={form}
      destructiveAction={project.sheetPlan && removeAction}
      onSave={savePlan}
      onSaved={() => goBack(projectHref)}
    >
      <SheetEstimateCard plannedProject={plannedProject} />
      <View style={layout.tightStack}>
        <View style={layout.columns}>
          {renderField('lossPercent', 'Loss per pass (%)', '0')}
          {renderField('passCount', 'Passes', String(getDefaultPassCount(project)))}
        </View>
        {suggestedLossPercent !== undefined && (
          <ChipRow>
            <Chip
              icon="insights"
              label={`Use your ${METHOD_LABELS[project.method].toLowerCase()} rate: ${suggestedLossPercent}%`}
              onPress={() => form.setValues({ lossPercent: String(suggestedLossPercent) })}
            />
          </ChipRow>
        )}
      </View>
      <View style={layout.columns}>
        {renderField('artistProofs', "Artist's proofs", '0')}
        {renderField('setupSheets', 'Set-up sheets', '0')}
      </View>
      <TextField
        label="Sheets actually cut"
        hint="Only if it differs from the plan. The first pass's spares count from this."
        inputMode="numeric"
        {...form.bindText('sheetsCut')}
      />
      <Section title="Several to a sheet">
        <HintText>For stickers, labels and cards. Filling in both sets the target in sheets.</HintText>
        <View style={layout.columns}>
          {renderField('piecesPerSheet', 'Pieces per sheet')}
          {renderField('pieceCount', 'Pieces wanted')}
        </View>
        {form.values.piecesPerSheet !== '' && form.values.pieceCount === '' && (
          <ChipRow>
            <Chip
              label={`My target of ${project.targetEdition} is in pieces`}
              onPress={() => form.setValues({ pieceCount: String(project.targetEdition) })}
            />
          </ChipRow>
        )}
        {plannedProject && pieceCount !== undefined && (
          <AppText variant="bodyStrong">{`Target: ${formatCount(plannedProject.targetEdition, 'sheet')} for ${formatCount(pieceCount, 'piece')}`}</AppText>
        )}
      </Section>
    </FormScreen>
  );
}
