export * from './CompletionFigures';
export * from './GoodSheetsChart';
export * from './MisprintRates';
export * from './MostActiveFormat';
