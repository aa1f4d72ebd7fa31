import { z } from 'zod';
import { targetSchema } from '../reports/schemas.js';

const dinerSchema = z.object({ id: z.string(), nickname: z.string().nullable(), banned: z.boolean() });

export const actionNameSchema = z.enum(['hide', 'ban', 'dismiss', 'undo']);

const filedReportSchema = z.object({
  id: z.string(),
  reporter: dinerSchema.nullable().describe('Null for the word filter'),
  reason: z.string().nullable(),
  text: z.string().describe('What the target said when it was reported'),
});

export const caseSchema = targetSchema.extend({
  author: dinerSchema,
  reportedAt: z.date(),
  reportCount: z.int(),
  reports: z.array(filedReportSchema),
  content: z
    .object({ text: z.string(), hidden: z.boolean(), placeName: z.string().nullable() })
    .nullable()
    .describe('The target now, or null once its author has deleted it'),
  photos: z.array(z.string()).describe('Data URLs'),
  conversation: z.array(z.object({ id: z.string(), sender: dinerSchema, text: z.string() })),
});

export const actionSchema = targetSchema.extend({
  id: z.string(),
  action: actionNameSchema,
  moderator: dinerSchema.nullable(),
  author: dinerSchema,
  text: z.string(),
  reason: z.string().nullable(),
  createdAt: z.date(),
  undoes: actionNameSchema.nullable(),
  undone: z.boolean(),
});
