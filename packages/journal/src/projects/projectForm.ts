import * as v from 'valibot';
import { integerTextSchema, optionalTextSchema, trimmedTextSchema } from '../forms/textFields';
import { projectSchema, tagSchema, type Project, type Tag } from '../schema';
import { getTagsByIds } from '../tags/tagNames';
import { isValidDate } from '../time/dates';

export const projectFormSchema = v.pipe(
  v.object({
    ...v.pick(projectSchema, ['title', 'format', 'method', 'printDate', 'repeatWorthy']).entries,
    targetEdition: v.pipe(integerTextSchema, projectSchema.entries.targetEdition),
    paperStock: optionalTextSchema,
    series: optionalTextSchema,
    notes: trimmedTextSchema,
    tagNames: v.array(tagSchema.entries.name),
    /** Text left in the tag field. It is saved as one more tag. */
    pendingTagName: v.pipe(optionalTextSchema, v.optional(tagSchema.entries.name)),
  }),
  v.transform(({ pendingTagName, tagNames, printDate, ...fields }) => ({
    ...fields,
    printDate,
    tagNames: pendingTagName ? [...tagNames, pendingTagName] : tagNames,
  })),
);

export type ProjectFormValues = v.InferInput<typeof projectFormSchema>;
export type ProjectInput = v.InferOutput<typeof projectFormSchema>;

/** Format and method default to those of the newest project. An invalid `printDate` is ignored. */
export function createProjectFormValues(projects: readonly Project[], printDate?: string): ProjectFormValues {
  const newestProject = projects.at(-1);
  return {
    title: '',
    format: newestProject?.format ?? 'poster',
    method: newestProject?.method ?? 'screen',
    printDate: printDate !== undefined && isValidDate(printDate) ? printDate : undefined,
    repeatWorthy: false,
    targetEdition: '',
    paperStock: '',
    series: '',
    notes: '',
    tagNames: [],
    pendingTagName: '',
  };
}

export function toProjectFormValues(project: Project, tags: readonly Tag[]): ProjectFormValues {
  return {
    title: project.title,
    format: project.format,
    method: project.method,
    printDate: project.printDate,
    repeatWorthy: project.repeatWorthy,
    targetEdition: String(project.targetEdition),
    paperStock: project.paperStock ?? '',
    series: project.series ?? '',
    notes: project.notes,
    tagNames: getTagsByIds(tags, project.tagIds).map((tag) => tag.name),
    pendingTagName: '',
  };
}
