import { batchFormSchema, parseForm, type InkComponent } from '@print-studio/journal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, sizes } from '../../theme';
import { Chip, FieldError, Input, Section } from '../ui';
import { WeighOutTable } from './WeighOutTable';

interface WeighOutSectionProps {
  components: readonly InkComponent[];
}

const PRESET_GRAMS = [10, 100, 250];

export function WeighOutSection({ components }: WeighOutSectionProps): ReactNode {
  const [presetGrams, setPresetGrams] = useState(100);
  const [typedGrams, setTypedGrams] = useState('');
  const usesPreset = typedGrams.trim() === '';
  const batch = parseForm(batchFormSchema, { grams: usesPreset ? String(presetGrams) : typedGrams });
  const error = batch.isValid ? undefined : batch.errors.grams;

  function selectPreset(grams: number): void {
    setPresetGrams(grams);
    setTypedGrams('');
  }

  return (
    <Section title="Weigh out">
      <View style={layout.wrap}>
        {PRESET_GRAMS.map((grams) => (
          <Chip
            key={grams}
            role="radio"
            label={`${grams} g`}
            isSelected={usesPreset && grams === presetGrams}
            onPress={() => selectPreset(grams)}
          />
        ))}
        <Input
          label="Other batch weight in grams"
          placeholder="Other"
          inputMode="decimal"
          value={typedGrams}
          error={error}
          onChangeText={setTypedGrams}
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
      <WeighOutTable components={components} batchGrams={batch.isValid ? batch.output.grams : undefined} />
    </Section>
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, width: sizes.control * 1.5 },
});
