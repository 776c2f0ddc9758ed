export function splitIntoChunks<Value>(values: readonly Value[], chunkSize: number): Value[][] {
  const chunkCount = Math.ceil(values.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function removeDuplicates<Value>(values: readonly Value[]): Value[] {
  return [...new Set(values)];
}

export function getKeys<Source extends object>(source: Source): (keyof Source & string)[] {
  return Object.keys(source) as (keyof Source & string)[];
}

export function pickFields<Source, Key extends keyof Source>(
  source: Source,
  keys: readonly Key[],
): Pick<Source, Key> {
  return Object.fromEntries(keys.map((key) => [key, source[key]])) as Pick<Source, Key>;
}

/** Inserts `value` into `sortedValues`, after any values that compare equal to it. */
export function insertSorted<Value>(
  sortedValues: Value[],
  value: Value,
  compare: (a: Value, b: Value) => number,
): void {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(sortedValues[middle] as Value, value) <= 0) low = middle + 1;
    else high = middle;
  }
  sortedValues.splice(low, 0, value);
}
