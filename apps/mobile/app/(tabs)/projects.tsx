import {
  EMPTY_FILTER,
  findActiveCollection,
  findProjects,
  hasCriteria,
  type Collection,
} from '@print-studio/journal';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  ActiveFilters,
  CollectionBar,
  EditCollectionButton,
  FilterSheet,
  SaveCollectionButton,
} from '../../src/components/filters';
import { ProjectRow, ProjectsEmptyState } from '../../src/components/projects';
import { CardList, IconButton, SearchField, TabScreen, useOverlay } from '../../src/components/ui';
import { openNewProject } from '../../src/lib/navigation';
import { useJournal, useJournalActions, useStores, useToday } from '../../src/stores';
import { layout } from '../../src/theme';

export default function ProjectsRoute(): ReactNode {
  const projects = useJournal((journal) => journal.projects);
  const tags = useJournal((journal) => journal.tags);
  const collections = useJournal((journal) => journal.collections);
  const today = useToday();
  const { searchText, filter, setSearchText, setFilter, resetQuery } = useStore(
    useStores().projectQueryStore,
  );
  const [chosenCollectionId, setChosenCollectionId] = useState<string>();
  const { saveChange } = useJournalActions();
  const showOverlay = useOverlay();

  const query = useMemo(() => ({ searchText, filter, today }), [searchText, filter, today]);
  const matches = useMemo(() => findProjects(projects, tags, query), [projects, tags, query]);
  const activeCollection = findActiveCollection(collections, filter, chosenCollectionId);
  const hasQuery = searchText.trim() !== '' || hasCriteria(filter) || activeCollection !== undefined;

  function selectCollection(collection: Collection | undefined): void {
    setChosenCollectionId(collection?.id);
    setFilter(collection?.filter ?? EMPTY_FILTER);
  }

  function openFilterSheet(): void {
    showOverlay((close) => (
      <FilterSheet projects={projects} tags={tags} query={query} onApply={setFilter} onClose={close} />
    ));
  }

  const toolbar = (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <SearchField label="Search projects" value={searchText} onChangeText={setSearchText} />
        </View>
        <IconButton variant="outline" icon="filter" label="Filters" onPress={openFilterSheet} />
      </View>
      <CollectionBar
        collections={collections}
        activeCollection={activeCollection}
        isFiltered={hasCriteria(filter)}
        onSelect={selectCollection}
      />
    </>
  );

  const collectionAction = activeCollection ? (
    <EditCollectionButton
      collection={activeCollection}
      collections={collections}
      onChange={saveChange}
      onDeleted={() => selectCollection(undefined)}
    />
  ) : (
    <SaveCollectionButton query={query} tags={tags} collections={collections} onChange={saveChange} />
  );

  return (
    <TabScreen title="Projects" toolbar={toolbar}>
      <CardList
        items={matches}
        query={query}
        renderItem={(project) => <ProjectRow project={project} today={today} />}
        header={
          hasQuery ? (
            <ActiveFilters
              query={query}
              tags={tags}
              matchCount={matches.length}
              collectionAction={collectionAction}
              onChangeFilter={setFilter}
            />
          ) : undefined
        }
        emptyState={
          <ProjectsEmptyState
            hasProjects={projects.length > 0}
            hasQuery={hasQuery}
            onResetQuery={resetQuery}
          />
        }
      />
      <IconButton variant="floating" icon="add" label="New Project" onPress={openNewProject} />
    </TabScreen>
  );
}
