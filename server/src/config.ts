import { MAX_SIGNUP_KEY_LENGTH } from '@breachbell/domain';
import { z } from 'zod';

const MIN_SIGNUP_KEY_LENGTH = 12;

function createIntegerSchema(min: number, max: number) {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce
    .number(message)
    .int(message)
    .min(min, message)
    .max(max, message);
}

const configSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  TOKEN_ENCRYPTION_KEY: z
    .string('is required')
    .regex(/^[\da-f]{64}$/i, 'must be 64 hexadecimal digits'),
  SIGNUP_KEY: z
    .string()
    .min(
      MIN_SIGNUP_KEY_LENGTH,
      `must have at least ${MIN_SIGNUP_KEY_LENGTH} characters`,
    )
    .max(
      MAX_SIGNUP_KEY_LENGTH,
      `must have at most ${MAX_SIGNUP_KEY_LENGTH} characters`,
    )
    .optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  MAX_NEW_ACCOUNTS_PER_HOUR: createIntegerSchema(1, 1_000_000).default(100),
  LEASE_DURATION_MS: createIntegerSchema(1_000, 300_000).default(15_000),
  SHUTDOWN_TIMEOUT_MS: createIntegerSchema(100, 3_600_000).default(10_000),
  PING_INTERVAL_MS: createIntegerSchema(100, 300_000).default(45_000),
  PING_TIMEOUT_MS: createIntegerSchema(100, 300_000).default(20_000),
});

export type Config = z.infer<typeof configSchema>;

/** Errors omit the values, which can be secrets. */
function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const variables = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`,
    );
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  const schema = configSchema.pick({ DATABASE_URL: true });
  return parseEnvironment(schema, environment).DATABASE_URL;
}
