import { z } from 'zod';
import { RELAXED_HISTORY_RATE_LIMIT, startSimulator } from './index';

const environmentSchema = z.object({
  SIMULATOR_PORT: z.coerce.number().int().min(0).max(65_535).default(3001),
  BACKEND_URL: z.url().optional(),
});

try {
  const environment = environmentSchema.parse(process.env);
  const simulator = await startSimulator({
    port: environment.SIMULATOR_PORT,
    backendUrl: environment.BACKEND_URL,
    historyRateLimit: RELAXED_HISTORY_RATE_LIMIT,
    followsRealTime: true,
  });
  console.log(`Simulator listening on ${simulator.url}`);
} catch (error) {
  const cause = error instanceof z.ZodError ? z.prettifyError(error) : error;
  console.error(
    `Simulator failed to start; check SIMULATOR_PORT and BACKEND_URL. ${cause}`,
  );
  process.exitCode = 1;
}
