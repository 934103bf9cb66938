import {
  addTagName,
  listTagSuggestions,
  type ProjectFormValues,
  type ProjectInput,
  type Tag,
} from '@print-studio/journal';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Form } from '../../lib/useForm';
import { layout } from '../../theme';
import { Chip, ChipRow, Field, FieldError, IconButton, Input } from '../ui';

interface TagsFieldProps {
  form: Form<ProjectFormValues, ProjectInput>;
  tags: readonly Tag[];
}

const MAX_SUGGESTION_COUNT = 8;

export function TagsField({ form, tags }: TagsFieldProps): ReactNode {
  const { tagNames, pendingTagName } = form.values;
  const [addError, setAddError] = useState<string>();
  const binding = form.bindText('pendingTagName');
  const error = addError ?? binding.error;

  function addTag(name: string): void {
    const result = addTagName(tagNames, name, tags);
    setAddError(result.isValid ? undefined : result.errors.name);
    if (result.isValid) form.setValues({ tagNames: result.output, pendingTagName: '' });
  }

  function changeText(text: string): void {
    setAddError(undefined);
    binding.onChangeText(text);
  }

  return (
    <Field label="Tags">
      <View style={layout.tightRow}>
        <Input
          {...binding}
          label="Tags"
          placeholder="Find or add a tag"
          error={error}
          onChangeText={changeText}
          onSubmitEditing={() => pendingTagName !== '' && addTag(pendingTagName)}
          style={layout.fill}
        />
        <IconButton variant="outline" icon="add" label="Add tag" onPress={() => addTag(pendingTagName)} />
      </View>
      <FieldError message={error} />
      <ChipRow>
        {tagNames.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            icon="check"
            label={name}
            isSelected
            onPress={() => form.setValues({ tagNames: tagNames.filter((other) => other !== name) })}
          />
        ))}
        {listTagSuggestions(tags, form.values, MAX_SUGGESTION_COUNT).map((name) => (
          <Chip key={name} role="checkbox" label={name} onPress={() => addTag(name)} />
        ))}
      </ChipRow>
    </Field>
  );
}
