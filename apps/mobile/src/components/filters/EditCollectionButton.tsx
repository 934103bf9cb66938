import {
  createCollectionFormSchema,
  deleteCollection,
  removeById,
  renameCollection,
  type Collection,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import type { SaveJournalChange } from '../../lib/saveChange';
import { Button, MenuSheet, TextSheet, useConfirm, useOverlay, type MenuItem } from '../ui';

interface EditCollectionButtonProps {
  collection: Collection;
  collections: readonly Collection[];
  onChange: SaveJournalChange;
  onDeleted: () => void;
}

export function EditCollectionButton({
  collection: { id, name },
  collections,
  onChange,
  onDeleted,
}: EditCollectionButtonProps): ReactNode {
  const showOverlay = useOverlay();
  const confirm = useConfirm();

  function openRenameSheet(): void {
    showOverlay((close) => (
      <TextSheet
        title="Rename collection"
        fieldLabel="Name"
        schema={createCollectionFormSchema(removeById(collections, id))}
        initialText={name}
        onSave={(newName) => onChange((journal) => renameCollection(journal, id, newName))}
        onClose={close}
      />
    ));
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this collection?',
      message: `“${name}” will be deleted. Its projects are kept.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await onChange((journal) => deleteCollection(journal, id)))) onDeleted();
  }

  const menuItems: MenuItem[] = [
    { icon: 'edit', label: 'Rename', onPress: openRenameSheet },
    { icon: 'delete', tone: 'warning', label: 'Delete collection', onPress: confirmDelete },
  ];

  return (
    <Button
      variant="text"
      icon="edit"
      label="Edit collection"
      onPress={() => showOverlay((close) => <MenuSheet title={name} items={menuItems} onClose={close} />)}
    />
  );
}
