/** Compares two JSON values whose keys were written in the same order. */
export function isJsonEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Returns the fields of `current` that differ from `original`. */
export function pickChangedFields<Fields extends object>(
  original: Fields,
  current: Partial<Fields>,
): Partial<Fields> {
  const changedEntries = Object.entries(current).filter(
    ([key, value]) => !isJsonEqual(value, original[key as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

/** Returns `base` with each field of `changes` that is not undefined. */
export function mergeDefinedFields<Fields extends object>(
  base: Fields,
  changes: Partial<Fields>,
): Fields {
  const definedEntries = Object.entries(changes).filter(
    ([, value]) => value !== undefined,
  );
  return {...base, ...Object.fromEntries(definedEntries)};
}

/** Applies `convert` to `value`, passing null and undefined through. */
export function mapOptional<Value, Result>(
  value: Value,
  convert: (value: NonNullable<Value>) => Result,
): Result | Extract<Value, null | undefined> {
  return value === null || value === undefined
    ? (value as Extract<Value, null | undefined>)
    : convert(value);
}
