/** The tab and status icons, which use SF Symbols on iOS. */
export const SF_SYMBOLS = {
  lab: 'testtube.2',
  projects: 'square.stack.3d.up',
  calendar: 'calendar',
  recipes: 'paintpalette',
  insights: 'chart.bar',
  planned: 'circle.dashed',
  active: 'play',
  complete: 'checkmark',
  archived: 'archivebox',
} as const;

export type SymbolName = keyof typeof SF_SYMBOLS;
