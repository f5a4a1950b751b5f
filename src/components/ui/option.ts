export interface Option<Value> {
  value: Value;
  label: string;
}

/** One option for each entry of `labels`, in the same order. */
export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({
    value,
    label: labels[value],
  }));
}
