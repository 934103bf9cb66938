export * from './recipeForm';
export * from './recipes';
export * from './weighOut';
