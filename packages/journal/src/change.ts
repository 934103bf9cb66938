import type { Journal, Project } from './schema';
import { toInstant } from './time/dates';
import { findById, updateById } from './utils/records';

/** The impure inputs of a change, injected so that every rule is a pure function. */
export interface ChangeContext {
  /** Epoch milliseconds. */
  now: number;
  createId: () => string;
}

export type JournalChange = (journal: Journal, context: ChangeContext) => Journal;
export type ProjectChange = (project: Project, context: ChangeContext) => Project;

export function getProject(journal: Journal, projectId: string): Project {
  const project = findById(journal.projects, projectId);
  if (!project) throw new Error(`No project with projectId=${projectId}`);
  return project;
}

/** Applies `change` to one project and sets its `updatedAt`. */
export function changeProject(
  journal: Journal,
  projectId: string,
  change: ProjectChange,
  context: ChangeContext,
): Journal {
  const project = getProject(journal, projectId);
  const changedProject = change(project, context);
  if (changedProject === project) return journal;

  const updatedProject = { ...changedProject, updatedAt: toInstant(context.now) };
  return { ...journal, projects: updateById(journal.projects, projectId, () => updatedProject) };
}
