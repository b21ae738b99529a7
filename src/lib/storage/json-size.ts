export function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Returns the longest prefix of `values` whose JSON fits in `maxByteCount` bytes of UTF-8. */
export function takeWithinBytes<Value>(values: Value[], maxByteCount: number): Value[] {
  let byteCount = '['.length;
  return values.filter((value) => {
    byteCount += countJsonBytes(value) + ','.length;
    return byteCount <= maxByteCount;
  });
}
