import assert from 'node:assert/strict';

export function assertIncludesAll(actual: string[], expected: string[]): void {
  const missing = expected.filter((value) => !actual.includes(value));
  assert.ok(missing.length === 0, `missing: ${missing.join(', ')}`);
}
