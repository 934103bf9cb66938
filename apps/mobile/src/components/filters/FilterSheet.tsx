import {
  filterFormSchema,
  findProjects,
  FORMATS,
  listUsedValues,
  METHODS,
  sortByName,
  STATUSES,
  type Project,
  type ProjectFilter,
  type ProjectQuery,
  type Tag,
} from '@print-studio/journal';
import { useMemo, type ReactNode } from 'react';
import { formatCount } from '../../lib/formatText';
import { FORMAT_LABELS, METHOD_LABELS, STATUS_LABELS } from '../../lib/labels';
import { useForm } from '../../lib/useForm';
import { Chip, ChipRow, Field, FormSheet, OptionalDateField } from '../ui';
import { CheckboxChips } from './CheckboxChips';

interface FilterSheetProps {
  projects: readonly Project[];
  tags: readonly Tag[];
  query: ProjectQuery;
  onApply: (filter: ProjectFilter) => void;
  onClose: () => void;
}

const STATUS_OPTIONS = STATUSES.map((id) => ({ id, name: STATUS_LABELS[id] }));
const FORMAT_OPTIONS = FORMATS.map((id) => ({ id, name: FORMAT_LABELS[id] }));
const METHOD_OPTIONS = METHODS.map((id) => ({ id, name: METHOD_LABELS[id] }));

export function FilterSheet({ projects, tags, query, onApply, onClose }: FilterSheetProps): ReactNode {
  const form = useForm(filterFormSchema, query.filter, { showsErrorsImmediately: true });
  const { values: filter, setValues } = form;
  const tagOptions = useMemo(() => sortByName(tags), [tags]);
  const seriesOptions = useMemo(
    () => listUsedValues(projects, 'series').map((name) => ({ id: name, name })),
    [projects],
  );
  const matchCount = findProjects(projects, tags, { ...query, filter }).length;

  async function applyFilter(validFilter: ProjectFilter): Promise<boolean> {
    onApply(validFilter);
    return true;
  }

  return (
    <FormSheet
      title="Filters"
      submitLabel={`Show ${formatCount(matchCount, 'project')}`}
      // Choices are quick to make again, so closing the sheet does not ask.
      form={{ ...form, isDirty: false }}
      onSave={applyFilter}
      onClose={onClose}
    >
      <CheckboxChips
        label="Status"
        options={STATUS_OPTIONS}
        selectedIds={filter.statuses}
        onChange={(statuses) => setValues({ statuses })}
      />
      <Field label="Only">
        <ChipRow>
          <Chip
            role="checkbox"
            icon="warning"
            label="Overdue"
            isSelected={filter.overdueOnly}
            onPress={() => setValues({ overdueOnly: !filter.overdueOnly })}
          />
          <Chip
            role="checkbox"
            icon="reprint"
            label="Repeat-worthy"
            isSelected={filter.repeatWorthyOnly}
            onPress={() => setValues({ repeatWorthyOnly: !filter.repeatWorthyOnly })}
          />
        </ChipRow>
      </Field>
      <CheckboxChips
        label="Format"
        options={FORMAT_OPTIONS}
        selectedIds={filter.formats}
        onChange={(formats) => setValues({ formats })}
      />
      <CheckboxChips
        label="Method"
        options={METHOD_OPTIONS}
        selectedIds={filter.methods}
        onChange={(methods) => setValues({ methods })}
      />
      <CheckboxChips
        label="Tags"
        options={tagOptions}
        selectedIds={filter.tagIds}
        onChange={(tagIds) => setValues({ tagIds })}
      />
      <CheckboxChips
        label="Series"
        options={seriesOptions}
        selectedIds={filter.series ? [filter.series] : []}
        onChange={(names) => setValues({ series: names.at(-1) })}
      />
      <OptionalDateField
        label="First print date"
        value={filter.dateFrom}
        defaultDate={filter.dateTo ?? query.today}
        onChange={(dateFrom) => setValues({ dateFrom })}
      />
      <OptionalDateField
        label="Last print date"
        value={filter.dateTo}
        defaultDate={filter.dateFrom ?? query.today}
        error={form.bindError('dateTo').error}
        onChange={(dateTo) => setValues({ dateTo })}
      />
    </FormSheet>
  );
}
