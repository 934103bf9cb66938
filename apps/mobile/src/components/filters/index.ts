export * from './ActiveFilters';
export * from './CollectionBar';
export * from './EditCollectionButton';
export * from './FilterSheet';
export * from './SaveCollectionButton';
