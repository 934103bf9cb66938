import { recipeFormSchema, type RecipeFormValues, type RecipeInput } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { useForm } from '../../lib/useForm';
import { COMMON_INKS, DEFAULT_INK_HEX } from '../../theme/commonInks';
import { ColorField, FormScreen, SwatchPicker, TextField, type FormScreenProps } from '../ui';
import { BLANK_COMPONENT, ComponentFields } from './ComponentFields';

interface RecipeFormProps extends Omit<FormScreenProps<RecipeInput>, 'form'> {
  initialValues: Partial<RecipeFormValues> | undefined;
}

const BLANK_VALUES: RecipeFormValues = {
  name: '',
  colorHex: DEFAULT_INK_HEX,
  components: [BLANK_COMPONENT, BLANK_COMPONENT],
  notes: '',
};

export function RecipeForm({ initialValues, ...screenProps }: RecipeFormProps): ReactNode {
  const form = useForm(recipeFormSchema, { ...BLANK_VALUES, ...initialValues });
  return (
    <FormScreen {...screenProps} form={form}>
      <TextField label="Name" {...form.bindText('name')} />
      <ColorField {...form.bindText('colorHex')} />
      <SwatchPicker
        label="Swatches"
        inks={COMMON_INKS}
        selectedHex={form.values.colorHex}
        onSelect={({ colorHex }) => form.setValues({ colorHex })}
      />
      <ComponentFields form={form} />
      <TextField label="Notes" multiline {...form.bindText('notes')} />
    </FormScreen>
  );
}
