import type { RecipeInput } from '@print-studio/journal';

function createRecipe(
  name: string,
  colorHex: string,
  partsByName: Record<string, number>,
  notes: string = '',
): RecipeInput {
  return {
    name,
    colorHex,
    notes,
    components: Object.entries(partsByName).map(([componentName, parts]) => ({ name: componentName, parts })),
  };
}

export const SAMPLE_RECIPES = [
  createRecipe('Butter yellow', '#F4C542', {
    'Transparent base': 87.2,
    'Primrose yellow': 12.4,
    'Warm red': 0.4,
  }),
  createRecipe('Buoy coral', '#F0705A', { 'Warm red': 6, 'Primrose yellow': 2, 'Opaque white': 8 }),
  createRecipe(
    'Harbour teal',
    '#2E8C8C',
    { 'Transparent base': 14, 'Phthalo blue': 4, 'Primrose yellow': 2 },
    'Dries a shade darker. A few drops of retarder on warm days.',
  ),
  createRecipe('Key navy', '#22304E', { Ultramarine: 7, Black: 2, 'Transparent base': 1 }),
  createRecipe(
    'Damping cotton paper',
    '#F3EBDA',
    {},
    'Mist every third sheet the night before, bag the stack and leave it under a board.',
  ),
];
