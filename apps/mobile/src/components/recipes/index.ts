export * from './RecipeForm';
export * from './RecipeHeader';
export * from './RecipeRow';
export * from './RecipeUsage';
export * from './WeighOutSection';
