import {
  addCollection,
  addDays,
  addLayer,
  addProject,
  addPull,
  addRecipe,
  changeProject,
  createColorInk,
  createEmptyJournal,
  createProjectFormValues,
  createRecipeInk,
  EMPTY_FILTER,
  findByName,
  parseForm,
  projectFormSchema,
  PULL_KINDS,
  setStatus,
  startDrying,
  toLocalDate,
  type ChangeContext,
  type InkMix,
  type Journal,
  type Project,
  type ProjectFilter,
} from '@print-studio/journal';
import dayjs from 'dayjs';
import { SAMPLE_PROJECTS, type SampleLayer, type SampleProject } from './sampleProjects';
import { SAMPLE_RECIPES } from './sampleRecipes';

const SAMPLE_COLLECTIONS: Record<string, Partial<ProjectFilter>> = {
  'Coast series': { series: 'Coast' },
  'Worth repeating': { repeatWorthyOnly: true },
  'Overdue prints': { overdueOnly: true },
};

function printLayer(
  project: Project,
  sample: SampleLayer,
  recipes: InkMix[],
  context: ChangeContext,
): Project {
  const { name, setupNotes, goodCount = 0, misprintCount = 0 } = sample;
  const recipe = findByName(recipes, sample.ink);
  const ink = recipe ? createRecipeInk(recipe) : createColorInk(sample.ink);
  const isStarted = goodCount > 0;

  let result = addLayer(
    project,
    { name, setupNotes, ...ink, masterReady: isStarted, registrationOk: isStarted },
    context,
  );
  const counts = { good: goodCount, misprint: misprintCount, proof: Number(isStarted), registrationTest: 0 };
  for (const kind of [...PULL_KINDS].reverse()) {
    if (counts[kind] > 0)
      result = addPull(
        result,
        { layerId: result.layers.at(-1)?.id, kind, count: counts[kind], note: '' },
        context,
      );
  }
  return result;
}

function printProject(
  project: Project,
  sample: SampleProject,
  recipes: InkMix[],
  context: ChangeContext,
): Project {
  let result: Project = { ...project, sheetPlan: sample.sheetPlan, nextTimeNote: sample.nextTimeNote };
  for (const layer of sample.layers) result = printLayer(result, layer, recipes, context);

  if (sample.outcome === 'drying')
    return startDrying(result, { layerId: result.layers.at(-1)?.id, minutes: 30 }, context);
  return sample.outcome ? setStatus(setStatus(result, 'complete', context), sample.outcome, context) : result;
}

function addSampleProject(
  journal: Journal,
  sample: SampleProject,
  { now, createId }: ChangeContext,
): Journal {
  const printDate = addDays(toLocalDate(now), sample.printDayOffset);
  const form = parseForm(projectFormSchema, { ...createProjectFormValues([], printDate), ...sample.form });
  if (!form.isValid) throw new Error(`Invalid sample project: errors=${JSON.stringify(form.errors)}`);

  const workedAt = dayjs(now).add(Math.min(0, sample.printDayOffset), 'day').subtract(6, 'minute');
  const context = { now: workedAt.valueOf(), createId };
  const projectId = createId();
  return changeProject(
    addProject(journal, projectId, form.output, context),
    projectId,
    (project) => printProject(project, sample, journal.inkMixes, context),
    context,
  );
}

/** Builds a studio through the app's own rules, dated from `context.now`. */
export function createSampleJournal(context: ChangeContext): Journal {
  let journal = createEmptyJournal();
  for (const recipe of SAMPLE_RECIPES) journal = addRecipe(journal, context.createId(), recipe, context);
  for (const sample of SAMPLE_PROJECTS) journal = addSampleProject(journal, sample, context);
  for (const [name, criteria] of Object.entries(SAMPLE_COLLECTIONS)) {
    journal = addCollection(journal, name, { ...EMPTY_FILTER, ...criteria }, context);
  }
  return journal;
}
