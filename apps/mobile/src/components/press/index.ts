export * from './PressScreen';
