export function getIds(records: readonly { id: string }[]): string[] {
  return records.map((record) => record.id);
}

/** Removes `value` from `values` if present, and appends it otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
}

/** Orders ISO dates and instants newest first. Much faster than localeCompare on Hermes. */
export function compareDescending(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? 1 : -1;
}
