export function indexById<Row extends { id: string }>(
  rows: readonly Row[],
): Map<string, Row> {
  return new Map(rows.map(row => [row.id, row]));
}

export function appendToGroup<Key, Row>(
  groups: Map<Key, Row[]>,
  key: Key,
  row: Row,
): void {
  const group = groups.get(key);
  if (group) {
    group.push(row);
  } else {
    groups.set(key, [row]);
  }
}

/** `Map.groupBy`, which Hermes and Node 20 lack. */
export function groupBy<Row, Key>(
  rows: readonly Row[],
  getKey: (row: Row) => Key,
): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    appendToGroup(groups, getKey(row), row);
  }
  return groups;
}

/** Orders precomputed sort keys by code unit. `localeCompare` is slow on Hermes. */
export function compareKeys(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Compares JSON values. Key order is ignored, and an undefined value equals a missing key. */
export function isEqualJson(left: unknown, right: unknown): boolean {
  if (
    typeof left !== 'object' ||
    typeof right !== 'object' ||
    !left ||
    !right
  ) {
    return left === right;
  }
  return Object.keys({ ...left, ...right }).every(key =>
    isEqualJson(Reflect.get(left, key), Reflect.get(right, key)),
  );
}

/** 0 for no values. */
export function getMedian(values: readonly number[]): number {
  return (
    [...values].sort((left, right) => left - right)[
      Math.floor(values.length / 2)
    ] ?? 0
  );
}

export function createRecord<Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map(key => [key, getValue(key)])) as Record<
    Key,
    Value
  >;
}
