import { addDays, setPrintDate, type LocalDate } from '@print-studio/journal';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SaveProjectChange } from '../../lib/saveChange';
import { useServices } from '../../lib/services';
import { layout } from '../../theme';
import { Button, Field, Sheet } from '../ui';

interface MoveDateSheetProps {
  today: LocalDate;
  onChange: SaveProjectChange;
  onClose: () => void;
}

export function MoveDateSheet({ today, onChange, onClose }: MoveDateSheetProps): ReactNode {
  const { DateTimeInput } = useServices();
  const [pickedDate, setPickedDate] = useState(() => addDays(today, 7));

  async function moveDate(printDate: LocalDate): Promise<void> {
    if (await onChange((project) => setPrintDate(project, printDate))) onClose();
  }

  return (
    <Sheet title="Move date" onClose={onClose}>
      <View style={layout.columns}>
        <Button variant="outline" label="Today" onPress={() => moveDate(today)} style={layout.fill} />
        <Button
          variant="outline"
          label="Tomorrow"
          onPress={() => moveDate(addDays(today, 1))}
          style={layout.fill}
        />
      </View>
      <Field label="Pick a date">
        <View style={layout.wrap}>
          <DateTimeInput mode="date" label="Pick a date" value={pickedDate} onChange={setPickedDate} />
          <Button label="Save" onPress={() => moveDate(pickedDate)} style={layout.grow} />
        </View>
      </Field>
    </Sheet>
  );
}
