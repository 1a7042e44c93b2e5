/** Compares JSON values. The order of an object's keys is significant. */
export function isSameValue(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** The fields of `edited` that differ from those of `original`. */
export function pickChangedFields<Fields extends object>(
  original: Fields,
  edited: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const field of Object.keys(edited) as (keyof Fields)[]) {
    if (!isSameValue(original[field], edited[field])) changes[field] = edited[field];
  }
  return changes;
}
