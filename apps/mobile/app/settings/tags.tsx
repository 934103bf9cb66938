import { deleteTag, listTagUsage, mergeTags, renameTag } from '@print-studio/journal';
import { useState, type ReactNode } from 'react';
import { TagList } from '../../src/components/tags';
import { EmptyState, SearchField, StackScreen } from '../../src/components/ui';
import { useJournal, useJournalActions, useStores } from '../../src/stores';

export default function TagsRoute(): ReactNode {
  const journal = useJournal((wholeJournal) => wholeJournal);
  const { replaceFilterTag } = useStores().projectQueryStore.getState();
  const { saveChange } = useJournalActions();
  const [searchText, setSearchText] = useState('');

  async function handleMerge(sourceTagId: string, targetTagId: string): Promise<boolean> {
    const isSaved = await saveChange((current) => mergeTags(current, sourceTagId, targetTagId));
    if (isSaved) replaceFilterTag(sourceTagId, targetTagId);
    return isSaved;
  }

  async function handleDelete(tagId: string): Promise<void> {
    if (await saveChange((current) => deleteTag(current, tagId))) replaceFilterTag(tagId);
  }

  return (
    <StackScreen title="Tags" parentHref="/settings">
      {journal.tags.length === 0 ? (
        <EmptyState
          icon="tags"
          title="No tags yet"
          message="Add tags in a project's form to link related prints."
        />
      ) : (
        <>
          <SearchField label="Search tags" value={searchText} onChangeText={setSearchText} />
          <TagList
            usages={listTagUsage(journal, searchText)}
            allTags={journal.tags}
            onRename={(tagId, name) => saveChange((current) => renameTag(current, tagId, name))}
            onMerge={handleMerge}
            onDelete={handleDelete}
          />
        </>
      )}
    </StackScreen>
  );
}
