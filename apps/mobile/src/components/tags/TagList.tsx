import {
  createTagFormSchema,
  findByName,
  removeById,
  sortByName,
  type Tag,
  type TagUsage,
} from '@print-studio/journal';
import type { ReactNode } from 'react';
import { formatCount, formatNameList, joinDetails } from '../../lib/formatText';
import {
  Button,
  Chip,
  HintText,
  ListRow,
  MenuSheet,
  PagedList,
  RowGroup,
  SearchableChips,
  Sheet,
  TextSheet,
  useConfirm,
  useOverlay,
  type MenuItem,
} from '../ui';

interface TagListProps {
  usages: readonly TagUsage[];
  allTags: readonly Tag[];
  onRename: (tagId: string, name: string) => Promise<boolean>;
  onMerge: (sourceTagId: string, targetTagId: string) => Promise<boolean>;
  onDelete: (tagId: string) => void;
}

function describeUsage({ projects, collections }: TagUsage): string {
  const parts = [
    projects.length > 0 &&
      `${formatCount(projects.length, 'project')} (${formatNameList(projects.map(({ title }) => title))})`,
    collections.length > 0 &&
      `${formatCount(collections.length, 'collection')} (${formatNameList(collections.map(({ name }) => name))})`,
  ].filter(Boolean);
  return parts.length > 0
    ? `It will be removed from ${parts.join(' and ')}.`
    : 'No project or collection uses it.';
}

export function TagList({ usages, allTags, onRename, onMerge, onDelete }: TagListProps): ReactNode {
  const showOverlay = useOverlay();
  const confirm = useConfirm();

  async function confirmMerge(source: Tag, target: Tag, closeSheet: () => void): Promise<void> {
    const message = `Everything tagged “${source.name}” will be tagged “${target.name}” instead.`;
    if (
      (await confirm({ title: 'Merge tags?', message, confirmLabel: 'Merge' })) &&
      (await onMerge(source.id, target.id))
    )
      closeSheet();
  }

  async function confirmDelete(usage: TagUsage): Promise<void> {
    const title = `Delete “${usage.tag.name}”?`;
    if (await confirm({ title, message: describeUsage(usage), confirmLabel: 'Delete', isDestructive: true }))
      onDelete(usage.tag.id);
  }

  function openRenameSheet(tag: Tag, otherTags: Tag[]): void {
    showOverlay((close) => (
      <TextSheet
        title="Rename tag"
        fieldLabel="Tag name"
        schema={createTagFormSchema(otherTags)}
        initialText={tag.name}
        renderBelowField={(name) => {
          const target = findByName(otherTags, name);
          return (
            target && (
              <Button
                variant="outline"
                label={`Merge into “${target.name}”`}
                onPress={() => confirmMerge(tag, target, close)}
              />
            )
          );
        }}
        onSave={(name) => onRename(tag.id, name)}
        onClose={close}
      />
    ));
  }

  function openMergeSheet(tag: Tag, otherTags: Tag[]): void {
    showOverlay((close) => (
      <Sheet title={`Merge “${tag.name}” into`} onClose={close}>
        <SearchableChips
          label="Tags"
          items={sortByName(otherTags)}
          renderChip={(target) => (
            <Chip key={target.id} label={target.name} onPress={() => confirmMerge(tag, target, close)} />
          )}
        />
      </Sheet>
    ));
  }

  function openMenu(usage: TagUsage): void {
    const otherTags = removeById(allTags, usage.tag.id);
    const items: (MenuItem | false)[] = [
      { icon: 'edit', label: 'Rename', onPress: () => openRenameSheet(usage.tag, otherTags) },
      otherTags.length > 0 && {
        icon: 'tags',
        label: 'Merge',
        onPress: () => openMergeSheet(usage.tag, otherTags),
      },
      { icon: 'delete', tone: 'warning', label: 'Delete tag', onPress: () => confirmDelete(usage) },
    ];
    showOverlay((close) => <MenuSheet title={usage.tag.name} items={items} onClose={close} />);
  }

  function renderUsage(usage: TagUsage): ReactNode {
    const { tag, projects, collections } = usage;
    const detail = joinDetails(
      formatCount(projects.length, 'project'),
      collections.length > 0 && formatCount(collections.length, 'collection'),
    );
    return (
      <ListRow key={tag.id} icon="label" label={tag.name} detail={detail} onPress={() => openMenu(usage)} />
    );
  }

  if (usages.length === 0) return <HintText>No tag has that name.</HintText>;
  return <PagedList items={usages} initialCount={20} Container={RowGroup} renderItem={renderUsage} />;
}
