import {
  getPrintedCount,
  LIMITS,
  previewPrintedCount,
  PULL_KINDS,
  type Project,
  type PullFormOutput,
  type PullFormValues,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import { PULL_KIND_LABELS } from '../../lib/labels';
import type { Form } from '../../lib/useForm';
import { LayerChips } from '../layers';
import { ChoiceTiles, CountField, Input } from '../ui';

interface PullFieldsProps {
  project: Project;
  form: Form<PullFormValues, PullFormOutput>;
  editedPullId?: string;
}

function getPreviewText({ project, form, editedPullId }: PullFieldsProps): string | undefined {
  if (!form.output) return undefined;
  const printedCount = previewPrintedCount(project, form.output, editedPullId);
  const verb = printedCount === getPrintedCount(project) ? 'stays' : 'becomes';
  return `Printed ${verb} ${printedCount}/${project.targetEdition}`;
}

export function PullFields(props: PullFieldsProps): ReactNode {
  const { values, setValues, bindText } = props.form;
  return (
    <>
      <LayerChips
        layers={props.project.layers}
        selectedLayerId={values.layerId}
        onSelect={(layerId) => setValues({ layerId })}
      />
      <ChoiceTiles
        label="Kind"
        columnCount={2}
        options={PULL_KINDS}
        labels={PULL_KIND_LABELS}
        value={values.kind}
        onChange={(kind) => setValues({ kind })}
      />
      <CountField label="Count" hint={getPreviewText(props)} max={LIMITS.pullCount} {...bindText('count')} />
      <Input label="Note" placeholder="Note" {...bindText('note')} />
    </>
  );
}
