export const SCHEMA_VERSION = 1;

export const FORMATS = [
  'poster',
  'card',
  'sticker',
  'artPrint',
  'zine',
  'flyer',
  'booklet',
  'label',
] as const;
export const METHODS = ['screen', 'riso', 'stencil', 'lino', 'letterpress'] as const;
export const STATUSES = ['planned', 'active', 'complete', 'archived'] as const;
export const PULL_KINDS = ['good', 'misprint', 'proof', 'registrationTest'] as const;
export const ALERT_KINDS = ['lead', 'overdue', 'drying'] as const;
export const LAYER_STEP_KINDS = ['master', 'registration', 'proof', 'pass'] as const;

export type AlertKind = (typeof ALERT_KINDS)[number];
export type Format = (typeof FORMATS)[number];
export type Method = (typeof METHODS)[number];
export type Status = (typeof STATUSES)[number];
export type PullKind = (typeof PULL_KINDS)[number];
export type LayerStepKind = (typeof LAYER_STEP_KINDS)[number];

export const SETUP_FIELDS_BY_METHOD = {
  screen: ['mesh', 'exposure', 'squeegee'],
  riso: ['drum', 'density', 'speed'],
  stencil: ['stencilMaterial', 'paint'],
  lino: ['pressure', 'cutAway'],
  letterpress: ['plate', 'packing', 'impression'],
} as const satisfies Record<Method, readonly string[]>;

export type SetupField = (typeof SETUP_FIELDS_BY_METHOD)[Method][number];
export const SETUP_FIELDS: readonly SetupField[] = Object.values(SETUP_FIELDS_BY_METHOD).flat();

export const LIMITS = {
  titleLength: 80,
  tagNameLength: 30,
  targetEdition: 10_000,
  pullCount: 5_000,
  dryingMinutes: 90 * 24 * 60,
  reminderLeadDays: 14,
  dueSoonDays: 14,
} as const;
