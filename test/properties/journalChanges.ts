import * as rules from '@print-studio/journal';
import fc from 'fast-check';

// Arbitrary sequences of the changes that the app's screens can make, with input passed through the real form schemas.

const TEXTS = [
  'Grün',
  'GRÜN',
  'été 🦋🖨️',
  'طباعة يدوية',
  'הדפס',
  '<b>&amp;</b>',
  '"quoted" \\ slash',
  'line\r\nbreak',
  '=1+1',
  'null',
  '007',
  '__proto__',
  '\ud83d',
];

const seedArbitrary = fc.record({
  text: fc.oneof(
    fc.constantFrom(...TEXTS),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 20 }).map((text) => `a${text}`),
  ),
  index: fc.nat(1000),
  otherIndex: fc.nat(1000),
  count: fc.integer({ min: 1, max: 40 }),
  flag: fc.boolean(),
});

function pickItem(items, index) {
  return items[index % items.length];
}

/** Applies `change` to one of `items`, or returns `fallback` when there are none. */
function changePicked(fallback, items, index, change) {
  return items.length === 0 ? fallback : change(pickItem(items, index));
}

function parseValidForm(schema, values) {
  const result = rules.parseForm(schema, values);
  if (!result.isValid)
    throw new Error(`Generated invalid form values: errors=${JSON.stringify(result.errors)}`);
  return result.output;
}

function buildDate({ count }, context) {
  return rules.addDays(rules.toLocalDate(context.now), (count % 12) - 2);
}

function buildProjectInput(seed, context) {
  const { text, index, otherIndex, count, flag } = seed;
  return parseValidForm(rules.projectFormSchema, {
    title: text,
    format: pickItem(rules.FORMATS, index),
    method: pickItem(rules.METHODS, otherIndex),
    targetEdition: String(count),
    printDate: index % 4 === 0 ? undefined : buildDate(seed, context),
    paperStock: flag ? text : '',
    series: flag ? '' : text,
    notes: text,
    repeatWorthy: flag,
    tagNames: [pickItem(TEXTS, index), pickItem(TEXTS, otherIndex)],
    pendingTagName: text,
  });
}

function buildRecipeInput({ text, count, flag }) {
  return parseValidForm(rules.recipeFormSchema, {
    name: text,
    colorHex: 'a1b2c3',
    components: flag ? [{ name: text, parts: `${count} 1/3` }] : [],
    notes: text,
  });
}

function pickLayerId(project, { otherIndex }) {
  return pickItem([undefined, ...project.layers], otherIndex)?.id;
}

const PROJECT_CHANGES = {
  addLayer: (project, { text, flag }, context) => {
    const values = {
      name: text,
      ...(flag ? rules.NO_INK : rules.createColorInk('abcdef', text)),
      masterReady: flag,
      registrationOk: false,
      setupNotes: { mesh: text },
    };
    return rules.addLayer(project, parseValidForm(rules.layerFormSchema, values), context);
  },
  moveLayer: (project, seed, context) =>
    changePicked(project, project.layers, seed.otherIndex, ({ id }) =>
      rules.moveLayer(project, id, 0, context),
    ),
  duplicateLayer: (project, seed, context) =>
    changePicked(project, project.layers, seed.otherIndex, ({ id }) =>
      rules.duplicateLayer(project, id, context),
    ),
  deleteLayer: (project, seed, context) =>
    changePicked(project, project.layers, seed.otherIndex, ({ id }) =>
      rules.deleteLayer(project, id, context),
    ),
  tickStep: (project, seed, context) =>
    changePicked(project, project.layers, seed.otherIndex, ({ id }) =>
      rules.setLayerStepDone(project, id, pickItem(rules.LAYER_STEP_KINDS, seed.count), seed.flag, context),
    ),
  addCustomStep: (project, seed, context) => rules.addCustomStep(project, seed.text, context),
  deleteCustomStep: (project, seed, context) =>
    changePicked(project, rules.listCustomSteps(project), seed.otherIndex, ({ id }) =>
      rules.deleteCustomStep(project, id, context),
    ),
  logPull: (project, seed, context) => {
    const { count, text, flag } = seed;
    const input = {
      layerId: pickLayerId(project, seed),
      kind: pickItem(rules.PULL_KINDS, count),
      count,
      note: text,
      dryingMinutes: flag ? count * 60 : undefined,
    };
    return rules.logPull(project, input, context);
  },
  backDatePull: (project, seed) =>
    changePicked(project, project.pulls, seed.otherIndex, (pull) =>
      rules.editPull(project, pull.id, { ...pull, at: '2026-07-01T10:00:00+01:00' }),
    ),
  deletePull: (project, seed) =>
    changePicked(project, project.pulls, seed.otherIndex, ({ id }) => rules.deletePull(project, id)),
  spoilSheets: (project, seed, context) => {
    const goodPulls = project.pulls.filter((pull) => pull.kind === 'good');
    return changePicked(project, goodPulls, seed.otherIndex, ({ id }) =>
      rules.spoilSheets(project, id, { count: 1, note: '' }, context),
    );
  },
  tapTally: (project, seed, context) =>
    rules.incrementTally(
      project,
      rules.startTallySession(project),
      { layerId: pickLayerId(project, seed), kind: 'good' },
      context,
    ),
  startDrying: (project, seed, context) =>
    rules.startDrying(project, { layerId: pickLayerId(project, seed), minutes: seed.count }, context),
  markDry: (project, seed, context) =>
    changePicked(project, project.dryingWindows, seed.otherIndex, ({ id }) =>
      rules.markDry(project, id, context),
    ),
  extendDrying: (project, seed, context) =>
    changePicked(project, project.dryingWindows, seed.otherIndex, ({ id }) =>
      rules.extendDrying(project, id, seed.count, context),
    ),
  setDryingDuration: (project, seed) =>
    changePicked(project, project.dryingWindows, seed.otherIndex, ({ id }) =>
      rules.setDryingDuration(project, id, seed.count),
    ),
  deleteDryingWindow: (project, seed) =>
    changePicked(project, project.dryingWindows, seed.otherIndex, ({ id }) =>
      rules.deleteDryingWindow(project, id),
    ),
  setStatus: (project, seed, context) =>
    rules.setStatus(project, pickItem(rules.STATUSES, seed.otherIndex), context),
  restoreFromArchive: (project, _seed, context) => rules.restoreFromArchive(project, context),
  setPrintDate: (project, seed, context) => rules.setPrintDate(project, buildDate(seed, context)),
  setNextTimeNote: (project, seed) => rules.setNextTimeNote(project, seed.text),
  setSheetPlan: (project, { count, flag }) => {
    const values = {
      ...rules.toSheetPlanFormValues(project),
      lossPercent: `${count},5`,
      piecesPerSheet: String(count),
      pieceCount: flag ? '120' : '',
    };
    return rules.setSheetPlan(project, parseValidForm(rules.sheetPlanFormSchema, values));
  },
};

const JOURNAL_CHANGES = {
  addProject: (journal, seed, context) =>
    rules.addProject(journal, context.createId(), buildProjectInput(seed, context), context),
  editProject: (journal, seed, context) =>
    changePicked(journal, journal.projects, seed.index, ({ id }) =>
      rules.editProject(journal, id, buildProjectInput(seed, context), context),
    ),
  deleteProject: (journal, seed) =>
    changePicked(journal, journal.projects, seed.index, ({ id }) => rules.deleteProject(journal, id)),
  duplicateAsReprint: (journal, seed, context) =>
    changePicked(journal, journal.projects, seed.index, ({ id }) =>
      rules.duplicateAsReprint(journal, id, context.createId(), context),
    ),
  addRecipe: (journal, seed, context) =>
    rules.addRecipeCopy(journal, context.createId(), buildRecipeInput(seed), context),
  addRecipeFromLayer: (journal, seed, context) => {
    const layers = journal.projects.flatMap((project) => project.layers);
    return changePicked(journal, layers, seed.index, (layer) =>
      rules.addRecipeFromLayer(journal, layer, context.createId(), buildRecipeInput(seed), context),
    );
  },
  editRecipe: (journal, seed) =>
    changePicked(journal, journal.inkMixes, seed.index, ({ id }) =>
      rules.editRecipe(journal, id, buildRecipeInput(seed)),
    ),
  deleteRecipe: (journal, seed) =>
    changePicked(journal, journal.inkMixes, seed.index, ({ id }) => rules.deleteRecipe(journal, id)),
  renameTag: (journal, seed) => {
    const form = rules.parseForm(rules.createTagFormSchema(journal.tags), { text: seed.text });
    return changePicked(journal, form.isValid ? journal.tags : [], seed.index, ({ id }) =>
      rules.renameTag(journal, id, form.output.text),
    );
  },
  deleteTag: (journal, seed) =>
    changePicked(journal, journal.tags, seed.index, ({ id }) => rules.deleteTag(journal, id)),
  mergeTags: (journal, seed) =>
    changePicked(journal, journal.tags, seed.index, (source) =>
      changePicked(journal, rules.removeById(journal.tags, source.id), seed.otherIndex, (target) =>
        rules.mergeTags(journal, source.id, target.id),
      ),
    ),
  addCollection: (journal, seed, context) => {
    const filter = {
      ...rules.EMPTY_FILTER,
      tagIds: journal.tags.slice(-3).map((tag) => tag.id),
      series: seed.text,
      dateFrom: buildDate(seed, context),
    };
    return rules.addCollection(journal, seed.text, filter, context);
  },
  deleteCollection: (journal, seed) =>
    changePicked(journal, journal.collections, seed.index, ({ id }) => rules.deleteCollection(journal, id)),
  updateSettings: (journal, { index, otherIndex, flag }) =>
    rules.updateSettings(journal, {
      reminderLeadDays: index % 5,
      reminderTime: pickItem(['00:00', '01:30', '09:00', '23:59'], otherIndex),
      overdueAlerts: flag,
      dryingAlerts: otherIndex % 3 > 0,
    }),
};

/** Turns a generated step into a `JournalChange`. */
export function toJournalChange({ name, seed }) {
  return (journal, context) => {
    if (name in JOURNAL_CHANGES) return JOURNAL_CHANGES[name](journal, seed, context);
    return changePicked(journal, journal.projects, seed.index, ({ id }) =>
      rules.changeProject(journal, id, (project) => PROJECT_CHANGES[name](project, seed, context), context),
    );
  };
}

/** `extraNames` are steps that the caller handles itself. Every sequence starts with records to change. */
export function createStepsArbitrary(...extraNames: string[]) {
  const openingNames = [
    'addProject',
    'addProject',
    'addLayer',
    'addLayer',
    'addRecipeFromLayer',
    'addCollection',
  ];
  const openingSteps = fc.tuple(
    ...openingNames.map((name) => fc.record({ name: fc.constant(name), seed: seedArbitrary })),
  );
  const name = fc.constantFrom(
    ...Object.keys(JOURNAL_CHANGES),
    ...Object.keys(PROJECT_CHANGES),
    ...extraNames,
  );
  const laterSteps = fc.array(fc.record({ name, seed: seedArbitrary }), { maxLength: 60, size: 'max' });
  return fc.tuple(openingSteps, laterSteps).map((parts) => parts.flat());
}
