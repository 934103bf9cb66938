import type { BaseIssue } from 'valibot';
import { isObject } from '../utils/isObject';

/** Replaces valibot's built-in messages, which are not in users' words. */
export const GENERIC_ISSUE_MESSAGE = 'is not valid';

const MAX_NAME_LENGTH = 80;

const RECORD_NOUNS: Record<string, string> = {
  projects: 'Project',
  inkMixes: 'Recipe',
  tags: 'Tag',
  collections: 'Collection',
};

export const CHILD_NOUNS = {
  layers: 'layer',
  pulls: 'pull',
  dryingWindows: 'drying window',
  checklist: 'checklist step',
  components: 'component',
  sheetPlan: 'sheet plan',
};

const FIELD_LABELS: Record<string, string> = {
  at: 'time',
  colorHex: 'colour',
  createdAt: 'time created',
  inkMixes: 'recipes',
  inkMixId: 'recipe link',
  order: 'position',
  tagIds: 'tags',
  updatedAt: 'time last changed',
};

/** Names a top-level record for a message: `Harbour poster`, `Recipe “Teal”` or `Project 3`. */
export function getRecordLabel(listKey: string, record: unknown, index: number): string {
  const name = isObject(record) ? (record.title ?? record.name) : undefined;
  if (typeof name !== 'string' || name.trim() === '') return `${RECORD_NOUNS[listKey]} ${index + 1}`;
  const shortName = name.trim().slice(0, MAX_NAME_LENGTH);
  return listKey === 'projects' ? shortName : `${RECORD_NOUNS[listKey]} “${shortName}”`;
}

function getOwnerLabel({ path }: BaseIssue<unknown>): string {
  const [section, item] = path ?? [];
  if (section?.key === 'settings' && item) return 'Settings';
  return typeof item?.key === 'number'
    ? getRecordLabel(String(section?.key), item.value, item.key)
    : 'This backup';
}

function getFieldLabel(key: string): string {
  return FIELD_LABELS[key] ?? key.replace(/[A-Z]/g, ' $&').toLowerCase().slice(0, MAX_NAME_LENGTH);
}

/** Words a schema issue for users: `Harbour poster: a pull's count must be 1 to 5,000`. */
export function describeIssue(issue: BaseIssue<unknown>, ownerLabel: string = getOwnerLabel(issue)): string {
  const keys = (issue.path ?? []).map(({ key }) => key).filter((key) => typeof key === 'string');
  const childNoun = Object.entries(CHILD_NOUNS).find(([key]) => keys.slice(0, -1).includes(key))?.[1];
  const prefix = `${ownerLabel}: ${childNoun ? `a ${childNoun}'s` : 'the'}`;
  const fieldLabel = getFieldLabel(keys.at(-1) ?? 'file');

  if (issue.input === undefined) return `${prefix} ${fieldLabel} entry is missing`;
  const problem =
    issue.message === GENERIC_ISSUE_MESSAGE
      ? `${fieldLabel} entry ${GENERIC_ISSUE_MESSAGE}`
      : issue.message.charAt(0).toLowerCase() + issue.message.slice(1);
  const foundText = typeof issue.input === 'string' && issue.input.slice(0, MAX_NAME_LENGTH);
  return foundText ? `${prefix} ${problem} (the file has the text “${foundText}”)` : `${prefix} ${problem}`;
}
