import { categorySchema } from '@kinbite/rules/profile';
import { z } from 'zod';

export const summarySchema = z.object({
  count: z.int(),
  meanScore: z.number().nullable(),
  revisitPercent: z.int().nullable(),
});

export const placeCardSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: categorySchema,
  address: z.string().nullable(),
  area: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  match: z.int(),
  reason: z.string(),
  tasteAvg: z.object({ sweetSalty: z.number(), spicySalty: z.number(), moist: z.number() }).nullable(),
  summary: summarySchema,
  saved: z.boolean(),
  betterWithCompany: z.boolean(),
  closed: z.boolean(),
  photoUrl: z.string().nullable(),
});

export const placeDetailSchema = placeCardSchema.extend({
  providerId: z.string(),
  menuKeywords: z.array(z.string()),
  lastSynced: z.date(),
  reviewCounts: z.object({ quick: z.int(), detailed: z.int() }),
});
