import { changeProject, type ChangeContext } from '../change';
import type { Journal, Project } from '../schema';
import { resolveTagNames } from '../tags/tagNames';
import { toInstant, type LocalDate } from '../time/dates';
import { removeById } from '../utils/records';
import type { ProjectInput } from './projectForm';

/** The caller supplies `projectId`, so that it can navigate to the project after the save. */
export function addProject(
  journal: Journal,
  projectId: string,
  input: ProjectInput,
  context: ChangeContext,
): Journal {
  const { tagNames, ...fields } = input;
  const { tags, tagIds } = resolveTagNames(journal.tags, tagNames, context.createId);
  const createdAt = toInstant(context.now);
  const project: Project = {
    id: projectId,
    ...fields,
    status: 'planned',
    tagIds,
    createdAt,
    updatedAt: createdAt,
    layers: [],
    pulls: [],
    dryingWindows: [],
    checklist: [],
  };
  return { ...journal, tags, projects: [...journal.projects, project] };
}

export function editProject(
  journal: Journal,
  projectId: string,
  input: ProjectInput,
  context: ChangeContext,
): Journal {
  const { tagNames, ...fields } = input;
  const { tags, tagIds } = resolveTagNames(journal.tags, tagNames, context.createId);
  return changeProject(
    { ...journal, tags },
    projectId,
    (project) => ({ ...project, ...fields, tagIds }),
    context,
  );
}

/** Reprints of the project are kept, without their link to it. */
export function deleteProject(journal: Journal, projectId: string): Journal {
  return {
    ...journal,
    projects: removeById(journal.projects, projectId).map((project) =>
      project.reprintOfId === projectId ? { ...project, reprintOfId: undefined } : project,
    ),
    scheduledReminders: journal.scheduledReminders.filter((reminder) => reminder.projectId !== projectId),
  };
}

export function setPrintDate(project: Project, printDate: LocalDate): Project {
  return { ...project, printDate };
}

export function setNextTimeNote(project: Project, note: string): Project {
  return { ...project, nextTimeNote: note.trim() || undefined };
}
