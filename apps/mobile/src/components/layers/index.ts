export * from './LayerChips';
export * from './LayerForm';
export * from './LayersPanel';
