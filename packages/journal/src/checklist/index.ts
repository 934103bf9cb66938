export * from './customSteps';
export * from './layerSteps';
export { listCustomSteps } from './storedItems';
