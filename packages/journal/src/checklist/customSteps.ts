import type { ChangeContext } from '../change';
import type { ChecklistItem, Project } from '../schema';
import { removeById, updateById } from '../utils/records';
import { syncChecklist } from './storedItems';

export function addCustomStep(project: Project, label: string, { createId }: ChangeContext): Project {
  const item: ChecklistItem = {
    id: createId(),
    projectId: project.id,
    label,
    kind: 'custom',
    done: false,
    order: project.checklist.length,
  };
  return syncChecklist({ ...project, checklist: [...project.checklist, item] }, createId);
}

export function setCustomStepDone(project: Project, itemId: string, done: boolean): Project {
  return { ...project, checklist: updateById(project.checklist, itemId, (item) => ({ ...item, done })) };
}

export function deleteCustomStep(project: Project, itemId: string, { createId }: ChangeContext): Project {
  return syncChecklist({ ...project, checklist: removeById(project.checklist, itemId) }, createId);
}
