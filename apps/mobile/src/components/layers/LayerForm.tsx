import {
  addLayer,
  createColorInk,
  editLayer,
  findById,
  layerFormSchema,
  listSetupFields,
  type Layer,
  type LayerFormValues,
  type LayerInk,
  type LayerInput,
  type Project,
} from '@print-studio/journal';
import { useState, type ReactNode } from 'react';
import { SETUP_FIELD_LABELS } from '../../lib/labels';
import { getProjectHref, goBack } from '../../lib/navigation';
import type { SaveProjectChange } from '../../lib/saveChange';
import { useForm } from '../../lib/useForm';
import type { InkSources } from '../../stores';
import { DEFAULT_INK_HEX } from '../../theme/commonInks';
import { ColorField, FormScreen, RowGroup, Section, SwitchRow, TextField } from '../ui';
import { InkPicker } from './InkPicker';
import { useSaveLayerChange } from './useSaveLayerChange';

interface LayerFormProps extends InkSources {
  project: Project;
  /** Omitted for a new layer. */
  layer?: Layer;
  onChange: SaveProjectChange;
}

const NEW_LAYER_VALUES: LayerFormValues = {
  name: '',
  colorHex: DEFAULT_INK_HEX,
  masterReady: false,
  registrationOk: false,
  setupNotes: {},
};

export function LayerForm({ project, layer, onChange, ...inkSources }: LayerFormProps): ReactNode {
  const form = useForm(
    layerFormSchema,
    layer ? { ...layer, setupNotes: layer.setupNotes ?? {} } : NEW_LAYER_VALUES,
  );
  const { values, setValues, bindText } = form;
  const [suggestedName, setSuggestedName] = useState('');
  const saveLayerChange = useSaveLayerChange(project, onChange);
  const projectHref = getProjectHref(project.id);
  const linkedRecipe = findById(inkSources.recipes, values.inkMixId);

  // The ink names the layer until the user types a name of their own.
  function selectInk(ink: LayerInk, inkName: string = ''): void {
    const hasOwnName = values.name !== '' && values.name !== suggestedName;
    setValues(hasOwnName ? ink : { ...ink, name: inkName });
    setSuggestedName(inkName);
  }

  function saveLayer(input: LayerInput): Promise<boolean> {
    if (layer) return onChange((current, context) => editLayer(current, layer.id, input, context));
    return saveLayerChange((current, context) => addLayer(current, input, context), {
      title: `Add ${input.name}?`,
      confirmLabel: 'Add layer',
    });
  }

  return (
    <FormScreen
      title={layer ? 'Edit layer' : 'New layer'}
      parentHref={projectHref}
      form={form}
      onSave={saveLayer}
      onSaved={() => goBack(projectHref)}
    >
      <TextField label="Name" placeholder="Sky, key line, cover…" {...bindText('name')} />
      <ColorField
        {...bindText('colorHex')}
        hint={linkedRecipe ? `Linked to the recipe ${linkedRecipe.name}` : undefined}
        onChangeText={(colorHex) => setValues({ ...createColorInk(colorHex), inkMixId: values.inkMixId })}
      />
      <InkPicker {...inkSources} method={project.method} selectedInk={values} onSelect={selectInk} />
      <RowGroup>
        <SwitchRow
          icon={project.method}
          label="Master ready"
          isOn={values.masterReady}
          onChange={(masterReady) => setValues({ masterReady })}
        />
        <SwitchRow
          icon="registrationTest"
          label="Registration OK"
          isOn={values.registrationOk}
          onChange={(registrationOk) => setValues({ registrationOk })}
        />
      </RowGroup>
      <Section title="Set-up notes">
        {listSetupFields(project.method, values.setupNotes).map((field) => (
          <TextField
            key={field}
            label={SETUP_FIELD_LABELS[field]}
            value={values.setupNotes[field] ?? ''}
            onChangeText={(text) => setValues({ setupNotes: { ...values.setupNotes, [field]: text } })}
          />
        ))}
      </Section>
    </FormScreen>
  );
}
