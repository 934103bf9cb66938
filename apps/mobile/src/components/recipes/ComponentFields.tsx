import type { RecipeFormValues, RecipeInput } from '@print-studio/journal';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Form } from '../../lib/useForm';
import { layout, sizes } from '../../theme';
import { Button, FieldError, HintText, IconButton, Input, Section } from '../ui';

interface ComponentFieldsProps {
  form: Form<RecipeFormValues, RecipeInput>;
}

type ComponentValues = RecipeFormValues['components'][number];

export const BLANK_COMPONENT: ComponentValues = { name: '', parts: '' };

// Parts can be a fraction, and a decimal keypad has no "/".
const PARTS_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

export function ComponentFields({ form }: ComponentFieldsProps): ReactNode {
  const { components } = form.values;

  function renderRow(component: ComponentValues, index: number): ReactNode {
    const nameField = form.bindError(`components.${index}.name`);
    const partsField = form.bindError(`components.${index}.parts`);

    function replaceRow(...replacements: ComponentValues[]): void {
      form.setValues({
        components: [...components.slice(0, index), ...replacements, ...components.slice(index + 1)],
      });
    }

    return (
      <View key={index} style={layout.tightStack}>
        <View style={layout.tightRow}>
          <Input
            {...nameField}
            label={`Component ${index + 1}`}
            placeholder="Pigment or base"
            value={component.name}
            onChangeText={(name) => replaceRow({ ...component, name })}
            style={layout.fill}
          />
          <Input
            {...partsField}
            label={`Parts ${index + 1}`}
            placeholder="Parts"
            keyboardType={PARTS_KEYBOARD_TYPE}
            value={component.parts}
            onChangeText={(parts) => replaceRow({ ...component, parts })}
            style={styles.parts}
          />
          <IconButton icon="close" label={`Remove component ${index + 1}`} onPress={() => replaceRow()} />
        </View>
        <FieldError message={nameField.error} />
        <FieldError message={partsField.error} />
      </View>
    );
  }

  return (
    <Section title="Components">
      <HintText>Leave these empty to keep a plain note.</HintText>
      {components.map(renderRow)}
      <Button
        variant="text"
        icon="add"
        label="Add component"
        onPress={() => form.setValues({ components: [...components, BLANK_COMPONENT] })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  parts: { width: '24%', minWidth: sizes.control * 1.5 },
});
