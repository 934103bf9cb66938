import {
  FORMATS,
  listUsedValues,
  METHODS,
  projectFormSchema,
  type LocalDate,
  type Project,
  type ProjectFormValues,
  type ProjectInput,
  type Tag,
} from '@print-studio/journal';
import { useMemo, type ReactNode } from 'react';
import { FORMAT_LABELS, METHOD_LABELS } from '../../lib/labels';
import { useForm } from '../../lib/useForm';
import {
  ChoiceTiles,
  FormScreen,
  OptionalDateField,
  RowGroup,
  SwitchRow,
  TextField,
  type FormScreenProps,
} from '../ui';
import { SuggestedTextField } from './SuggestedTextField';
import { TagsField } from './TagsField';

interface ProjectFormProps extends Omit<FormScreenProps<ProjectInput>, 'form'> {
  initialValues: ProjectFormValues;
  /** The source of the paper and series suggestions. */
  projects: readonly Project[];
  tags: readonly Tag[];
  today: LocalDate;
}

export function ProjectForm({
  initialValues,
  projects,
  tags,
  today,
  ...screenProps
}: ProjectFormProps): ReactNode {
  const form = useForm(projectFormSchema, initialValues);
  const { values, setValues, bindText } = form;
  const usedPaperStocks = useMemo(() => listUsedValues(projects, 'paperStock'), [projects]);
  const usedSeries = useMemo(() => listUsedValues(projects, 'series'), [projects]);

  return (
    <FormScreen {...screenProps} form={form}>
      <TextField label="Title" placeholder="What are you printing?" {...bindText('title')} />
      <TextField
        label="Target edition"
        hint="The number of good, finished sheets you want."
        inputMode="numeric"
        {...bindText('targetEdition')}
      />
      <ChoiceTiles
        label="Format"
        columnCount={4}
        options={FORMATS}
        labels={FORMAT_LABELS}
        value={values.format}
        onChange={(format) => setValues({ format })}
      />
      <ChoiceTiles
        label="Method"
        columnCount={3}
        options={METHODS}
        labels={METHOD_LABELS}
        value={values.method}
        onChange={(method) => setValues({ method })}
      />
      <OptionalDateField
        label="Print date"
        value={values.printDate}
        defaultDate={today}
        onChange={(printDate) => setValues({ printDate })}
      />
      <SuggestedTextField
        label="Paper stock"
        placeholder="Optional"
        usedValues={usedPaperStocks}
        {...bindText('paperStock')}
      />
      <SuggestedTextField
        label="Series"
        placeholder="Optional"
        usedValues={usedSeries}
        {...bindText('series')}
      />
      <TagsField form={form} tags={tags} />
      <RowGroup>
        <SwitchRow
          icon="reprint"
          label="Repeat-worthy"
          detail="Worth printing again"
          isOn={values.repeatWorthy}
          onChange={(repeatWorthy) => setValues({ repeatWorthy })}
        />
      </RowGroup>
      <TextField label="Notes" multiline {...bindText('notes')} />
    </FormScreen>
  );
}
