/** Drops the entries that a `condition && value` expression left out. */
export function omitFalsy<Value>(
  values: readonly (Value | false | '' | null | undefined)[],
): Value[] {
  return values.filter((value): value is Value => Boolean(value));
}
