import { searchRecipes } from '@print-studio/journal';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { RecipeRow } from '../../src/components/recipes';
import { CardList, EmptyState, IconButton, SearchField, TabScreen } from '../../src/components/ui';
import { useJournal } from '../../src/stores';

export default function RecipesRoute(): ReactNode {
  const recipes = useJournal((journal) => journal.inkMixes);
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(() => searchRecipes(recipes, searchText), [recipes, searchText]);

  const emptyState =
    recipes.length === 0 ? (
      <EmptyState
        icon="recipes"
        title="No recipes yet"
        message="Tap + to keep an ink mix or a note for the next run."
      />
    ) : (
      <EmptyState
        icon="search"
        title="No recipes match"
        message="Try a name, a pigment or a word from the notes."
      />
    );

  return (
    <TabScreen
      title="Recipes"
      toolbar={<SearchField label="Search recipes" value={searchText} onChangeText={setSearchText} />}
    >
      <CardList
        items={matches}
        query={searchText}
        renderItem={(recipe) => <RecipeRow recipe={recipe} />}
        emptyState={emptyState}
      />
      <IconButton
        variant="floating"
        icon="add"
        label="New recipe"
        onPress={() => router.navigate('/recipes/new')}
      />
    </TabScreen>
  );
}
