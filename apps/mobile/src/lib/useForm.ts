import { parseForm, type FormSchema } from '@print-studio/journal';
import { useState, type RefCallback } from 'react';
import type { TextInput } from 'react-native';

export interface FieldErrorProps {
  error: string | undefined;
  inputRef: RefCallback<TextInput>;
}

export interface TextFieldBinding extends FieldErrorProps {
  value: string;
  onChangeText: (text: string) => void;
}

type TextFieldName<Values> = {
  [Name in keyof Values]-?: Values[Name] extends string ? Name : never;
}[keyof Values] &
  string;

export interface Form<Values, Output> {
  values: Values;
  /** The parsed values, or `undefined` while any field is invalid. */
  output: Output | undefined;
  isDirty: boolean;
  setValues: (changes: Partial<Values>) => void;
  bindText: (name: TextFieldName<Values>) => TextFieldBinding;
  /** For nested and composite fields; `path` is a dot path such as `components.0.parts`. */
  bindError: (path: string) => FieldErrorProps;
  /** Shows every error from now on, focuses the first invalid field, and returns `output`. */
  validateValues: () => Output | undefined;
}

interface FormOptions {
  /** For calculators, whose result depends on the values before any submit. */
  showsErrorsImmediately?: boolean;
}

/** Holds a form's raw values. `initialValues` is read on the first render only. */
export function useForm<Values extends object, Output>(
  schema: FormSchema<Values, Output>,
  initialValues: NoInfer<Values>,
  { showsErrorsImmediately = false }: FormOptions = {},
): Form<Values, Output> {
  const [pristineValues] = useState(initialValues);
  const [values, setAllValues] = useState(initialValues);
  const [showsErrors, setShowsErrors] = useState(showsErrorsImmediately);
  const [inputsByPath] = useState(() => new Map<string, TextInput>());

  const result = parseForm(schema, values);
  const output = result.isValid ? result.output : undefined;
  const errors = result.isValid ? {} : result.errors;

  function setValues(changes: Partial<Values>): void {
    setAllValues((currentValues) => ({ ...currentValues, ...changes }));
  }

  function bindError(path: string): FieldErrorProps {
    return {
      error: showsErrors ? errors[path] : undefined,
      inputRef: (input) => {
        if (input) inputsByPath.set(path, input);
        else inputsByPath.delete(path);
      },
    };
  }

  function bindText(name: TextFieldName<Values>): TextFieldBinding {
    return {
      ...bindError(name),
      value: values[name] as string,
      onChangeText: (text) => setValues({ [name]: text } as Partial<Values>),
    };
  }

  function validateValues(): Output | undefined {
    setShowsErrors(true);
    const [, firstInvalidInput] = [...inputsByPath].find(([path]) => errors[path]) ?? [];
    firstInvalidInput?.focus();
    return output;
  }

  const isDirty = JSON.stringify(values) !== JSON.stringify(pristineValues);
  return { values, output, isDirty, setValues, bindText, bindError, validateValues };
}
