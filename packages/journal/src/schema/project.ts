import * as v from 'valibot';
import { FORMATS, LAYER_STEP_KINDS, LIMITS, METHODS, PULL_KINDS, SETUP_FIELDS, STATUSES } from './constants';
import {
  colorHexSchema,
  createIntegerSchema,
  createNameSchema,
  createDateSchema,
  idSchema,
  createInstantSchema,
  noteSchema,
} from './fields';

const orderSchema = createIntegerSchema('Position', 0, 1_000_000);

export const layerSchema = v.object({
  id: idSchema,
  projectId: idSchema,
  order: orderSchema,
  name: v.string(),
  colorHex: colorHexSchema,
  inkMixId: v.optional(idSchema),
  masterReady: v.boolean(),
  registrationOk: v.boolean(),
  inkName: v.optional(v.string()),
  noInk: v.optional(v.boolean()),
  setupNotes: v.optional(v.record(v.picklist(SETUP_FIELDS), v.string())),
});

export const pullSchema = v.object({
  id: idSchema,
  projectId: idSchema,
  layerId: v.optional(idSchema),
  kind: v.picklist(PULL_KINDS),
  count: createIntegerSchema('Count', 1, LIMITS.pullCount),
  note: noteSchema,
  at: createInstantSchema('Time'),
});

const dryingWindowSchema = v.object({
  id: idSchema,
  projectId: idSchema,
  layerId: v.optional(idSchema),
  start: createInstantSchema('Start'),
  expectedEnd: createInstantSchema('Expected end'),
  closedAt: v.optional(createInstantSchema('Time marked dry')),
});

const checklistItemSchema = v.object({
  id: idSchema,
  projectId: idSchema,
  layerId: v.optional(idSchema),
  label: v.string(),
  kind: v.picklist([...LAYER_STEP_KINDS, 'custom']),
  done: v.boolean(),
  order: orderSchema,
});

export const sheetPlanSchema = v.object({
  artistProofs: createIntegerSchema("Artist's proofs", 0, 1_000),
  lossPercent: v.pipe(
    v.number(),
    v.check((percent) => percent >= 0 && percent <= 100, 'Loss must be 0 to 100%'),
  ),
  setupSheets: createIntegerSchema('Set-up sheets', 0, 1_000),
  passCount: v.optional(createIntegerSchema('Passes', 1, 100)),
  sheetsCut: v.optional(createIntegerSchema('Sheets cut', 1, 100_000)),
  pieceCount: v.optional(createIntegerSchema('Pieces', 1, 1_000_000)),
  piecesPerSheet: v.optional(createIntegerSchema('Pieces per sheet', 1, 1_000)),
});

export const projectSchema = v.object({
  id: idSchema,
  title: createNameSchema('Title', LIMITS.titleLength),
  format: v.picklist(FORMATS),
  method: v.picklist(METHODS),
  paperStock: v.optional(v.string()),
  targetEdition: createIntegerSchema('Target edition', 1, LIMITS.targetEdition),
  printDate: v.optional(createDateSchema('Print date')),
  status: v.picklist(STATUSES),
  series: v.optional(v.string()),
  tagIds: v.array(idSchema),
  repeatWorthy: v.boolean(),
  reprintOfId: v.optional(idSchema),
  notes: noteSchema,
  createdAt: createInstantSchema('Time created'),
  updatedAt: createInstantSchema('Time last changed'),
  completedAt: v.optional(createInstantSchema('Time completed')),
  statusBeforeArchive: v.optional(v.picklist(['planned', 'active', 'complete'])),
  nextTimeNote: v.optional(v.string()),
  previousRunNote: v.optional(v.string()),
  sheetPlan: v.optional(sheetPlanSchema),
  layers: v.array(layerSchema),
  pulls: v.array(pullSchema),
  dryingWindows: v.array(dryingWindowSchema),
  checklist: v.array(checklistItemSchema),
});

export type Layer = v.InferOutput<typeof layerSchema>;
export type SetupNotes = NonNullable<Layer['setupNotes']>;
export type Pull = v.InferOutput<typeof pullSchema>;
export type DryingWindow = v.InferOutput<typeof dryingWindowSchema>;
export type ChecklistItem = v.InferOutput<typeof checklistItemSchema>;
export type SheetPlan = v.InferOutput<typeof sheetPlanSchema>;

/** Invariant: `layers` and `checklist` are sorted by `order`. */
export type Project = v.InferOutput<typeof projectSchema>;
