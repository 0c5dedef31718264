import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createLogger } from '../../src/logger';

it("logs a failed query's cause without its parameters", () => {
  const lines = [];
  const logger = createLogger('info', { write: (line) => lines.push(line) });
  const cause = Object.assign(new Error('deadlock detected'), {
    code: '40P01',
    detail: 'secret',
  });

  logger.error(
    { error: new DrizzleQueryError('select $1', ['secret'], cause) },
    'Request failed',
  );

  expect(JSON.parse(lines[0]).error).toMatchObject({
    message: 'deadlock detected',
    code: '40P01',
  });
  expect(lines[0]).not.toContain('secret');
});
