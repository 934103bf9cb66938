/** The props of a control that picks one of a fixed set of values. */
export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Value[];
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}
