import * as v from 'valibot';

/** The first message for each invalid field, keyed by dot path: `title`, `components.0.parts`. */
export type FormErrors = Partial<Record<string, string>>;

export type FormResult<Output> = { isValid: true; output: Output } | { isValid: false; errors: FormErrors };

/** Converts a form's raw `Values` into the `Output` that a rule accepts. */
export type FormSchema<Values, Output> = v.GenericSchema<Values, Output>;

export function parseForm<Values, Output>(
  schema: FormSchema<Values, Output>,
  values: Values,
): FormResult<Output> {
  const result = v.safeParse(schema, values, { abortPipeEarly: true });
  if (result.success) return { isValid: true, output: result.output };

  const errors: FormErrors = {};
  for (const issue of result.issues) {
    errors[v.getDotPath(issue) ?? ''] ??= issue.message;
  }
  return { isValid: false, errors };
}
