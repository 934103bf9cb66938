import { getProject, type ChangeContext } from '../change';
import { listCustomSteps, syncChecklist } from '../checklist/storedItems';
import { copyLayer } from '../layers/layers';
import type { Journal, Project } from '../schema';
import { toInstant } from '../time/dates';

export function duplicateAsReprint(
  journal: Journal,
  originalId: string,
  reprintId: string,
  context: ChangeContext,
): Journal {
  const original = getProject(journal, originalId);
  const createdAt = toInstant(context.now);
  const reprint: Project = {
    id: reprintId,
    title: original.title,
    format: original.format,
    method: original.method,
    paperStock: original.paperStock,
    targetEdition: original.targetEdition,
    status: 'planned',
    series: original.series,
    tagIds: original.tagIds,
    repeatWorthy: false,
    reprintOfId: original.id,
    notes: original.notes,
    createdAt,
    updatedAt: createdAt,
    previousRunNote: original.nextTimeNote,
    // `sheetsCut` records what happened in the original run, so it is not part of the plan to repeat.
    sheetPlan: original.sheetPlan && { ...original.sheetPlan, sheetsCut: undefined },
    layers: original.layers.map((layer) => copyLayer(layer, reprintId, context)),
    pulls: [],
    dryingWindows: [],
    checklist: listCustomSteps(original).map(({ label }, order) => ({
      id: context.createId(),
      projectId: reprintId,
      label,
      kind: 'custom',
      done: false,
      order,
    })),
  };
  return { ...journal, projects: [...journal.projects, syncChecklist(reprint, context.createId)] };
}

export function listReprints(projects: readonly Project[], originalId: string): Project[] {
  return projects.filter((project) => project.reprintOfId === originalId);
}
