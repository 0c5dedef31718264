import { alertOutcomeSchema } from '@breachbell/domain';
import { z } from 'zod';
import { idSchema, timeSchema } from '../schemas';
import { memberSchema } from '../squads/schemas';

export const drillSchema = z
  .object({
    id: idSchema,
    startedAt: timeSchema,
    members: z
      .array(
        memberSchema.extend({
          alertOutcome: alertOutcomeSchema.nullable(),
          respondedAt: timeSchema.nullable(),
        }),
      )
      .describe('The members that it rang, which excludes its sender'),
  })
  .meta({ id: 'Drill' });

export const drillReportSchema = z
  .object({
    alertOutcome: alertOutcomeSchema,
    respondedAt: timeSchema.nullable(),
  })
  .meta({ id: 'DrillReport' });

export type Drill = z.infer<typeof drillSchema>;
export type DrillReport = z.infer<typeof drillReportSchema>;
