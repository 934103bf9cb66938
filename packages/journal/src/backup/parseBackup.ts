import * as v from 'valibot';
import { isNewerVersion, journalSchema, projectSchema, type Journal, type Project } from '../schema';
import { isObject } from '../utils/isObject';
import { describeIssue, getRecordLabel } from './describeIssue';
import { findIntegrityError } from './integrity';
import { validateRecord } from './validateRecord';

export type BackupResult = { isValid: true; journal: Journal } | { isValid: false; message: string };

const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export const BACKUP_REFUSALS = {
  notABackup: 'This file is not a backup from Print Studio Journal.',
  cutShort: 'This backup is cut short. Try another copy of it.',
  malformed: 'This backup is damaged: it is cut short, or an edit left it as invalid JSON.',
  tooLarge: `This file is too large. A backup can be ${MAX_BACKUP_MEGABYTES} MB at most.`,
  newerVersion: 'This backup was made by a newer version of the app. Update the app, then import it again.',
  unreadable: "This file couldn't be read. Choose a backup saved as UTF-8 text.",
};

const BACKUP_START =
  /^\{\s*"(?:schemaVersion|projects|inkMixes|tags|collections|settings|scheduledReminders)"/;

const outlineSchema = v.object({ ...journalSchema.entries, projects: v.custom<unknown[]>(Array.isArray) });

function sortByOrder<T extends { order: number }>(records: readonly T[]): T[] {
  return [...records].sort((left, right) => left.order - right.order);
}

function normalizeProject(project: Project): Project {
  return {
    ...project,
    tagIds: [...new Set(project.tagIds)],
    layers: sortByOrder(project.layers),
    checklist: sortByOrder(project.checklist),
  };
}

function createRefusal(message: string): BackupResult {
  return { isValid: false, message };
}

function validateDocument(document: unknown): BackupResult {
  if (isNewerVersion(document)) return createRefusal(BACKUP_REFUSALS.newerVersion);
  if (!isObject(document) || !('schemaVersion' in document)) return createRefusal(BACKUP_REFUSALS.notABackup);

  // Notification ids belong to the device that wrote the file; alerts are rebuilt from the data.
  const outline = validateRecord(outlineSchema, { ...document, scheduledReminders: [] });
  if (!outline.success) return createRefusal(describeIssue(outline.issues[0]));

  const rawProjects = outline.output.projects;
  const projects: Project[] = [];
  for (const [index, rawProject] of rawProjects.entries()) {
    const result = validateRecord(projectSchema, rawProject);
    if (!result.success)
      return createRefusal(describeIssue(result.issues[0], getRecordLabel('projects', rawProject, index)));
    projects.push(normalizeProject(result.output));
    // Released, so that memory never holds two copies of a large journal.
    rawProjects[index] = undefined;
  }

  const journal = { ...outline.output, projects };
  const integrityError = findIntegrityError(journal);
  return integrityError ? createRefusal(integrityError) : { isValid: true, journal };
}

/** Parses and fully validates a backup. Never throws. */
export function parseBackup(fileText: string): BackupResult {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch {
    if (!BACKUP_START.test(text)) return createRefusal(BACKUP_REFUSALS.notABackup);
    return createRefusal(text.endsWith('}') ? BACKUP_REFUSALS.malformed : BACKUP_REFUSALS.cutShort);
  }
  return validateDocument(document);
}
