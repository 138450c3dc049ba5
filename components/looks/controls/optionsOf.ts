/** Segments for these values, under their Arabic names. */
export function optionsOf<Value extends string>(
  values: readonly Value[],
  names: Record<Value, string>,
) {
  return values.map((value) => ({ value, label: names[value] }));
}
