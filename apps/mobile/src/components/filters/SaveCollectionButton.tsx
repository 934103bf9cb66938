import {
  addCollection,
  createCollectionFormSchema,
  listFilterCriteria,
  type Collection,
  type ProjectQuery,
  type Tag,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import type { SaveJournalChange } from '../../lib/saveChange';
import { Button, TextSheet, useOverlay } from '../ui';
import { getCriterionLabel } from './criterionLabel';

interface SaveCollectionButtonProps {
  query: ProjectQuery;
  tags: readonly Tag[];
  collections: readonly Collection[];
  onChange: SaveJournalChange;
}

export function SaveCollectionButton({
  query: { filter, today },
  tags,
  collections,
  onChange,
}: SaveCollectionButtonProps): ReactNode {
  const showOverlay = useOverlay();
  const criterionLabels = listFilterCriteria(filter).map((criterion) =>
    getCriterionLabel(criterion, tags, today),
  );
  if (criterionLabels.length === 0) return null;

  function openNameSheet(): void {
    showOverlay((close) => (
      <TextSheet
        title="Save as collection"
        fieldLabel="Name"
        schema={createCollectionFormSchema(collections)}
        initialText={criterionLabels.length === 1 ? criterionLabels[0] : ''}
        onSave={(name) => onChange((journal, context) => addCollection(journal, name, filter, context))}
        onClose={close}
      />
    ));
  }

  return <Button variant="text" icon="collection" label="Save as collection" onPress={openNameSheet} />;
}
