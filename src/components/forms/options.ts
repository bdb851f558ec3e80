export interface Option<Value> {
  value: Value;
  label: string;
}

/** Converts a label table, such as ROLE_LABELS, to options in the same order. */
export function buildOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
