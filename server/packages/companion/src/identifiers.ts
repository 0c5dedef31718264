import { z } from 'zod';

const MAX_UINT64 = '18446744073709551615';

function createUint64Schema() {
  return z
    .string()
    .regex(/^[1-9]\d{0,19}$/, 'must be a positive decimal integer')
    .refine(
      (digits) => digits.length < MAX_UINT64.length || digits <= MAX_UINT64,
      `must be at most ${MAX_UINT64}`,
    );
}

export const entityIdSchema = createUint64Schema();
export const platformIdSchema = createUint64Schema();
export const playerTokenSchema = z.int32();
