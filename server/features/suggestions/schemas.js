import { noteSchema, placeDetailsSchema, SUGGESTION_KINDS } from '@kinbite/rules/suggestions';
import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

export const newSuggestionSchema = z.discriminatedUnion('kind', [
  placeDetailsSchema.extend({ kind: z.literal('missing') }),
  placeDetailsSchema.partial().extend({ kind: z.literal('wrong'), restaurantId: idSchema }),
  noteSchema.extend({ kind: z.enum(['closed', 'reopened']), restaurantId: idSchema }),
]);

export const decisionSchema = z.object({ status: z.enum(['approved', 'declined']) });

const detailsSchema = z.object({
  name: z.string(),
  category: z.string(),
  menuKeywords: z.array(z.string()),
  address: z.string().nullable(),
  area: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  closed: z.boolean(),
});

export const suggestionSchema = z.object({
  id: z.string(),
  kind: z.enum(SUGGESTION_KINDS),
  status: z.enum(['open', 'approved', 'declined']),
  author: z.object({ id: z.string(), nickname: z.string() }),
  restaurantId: z.string().nullable(),
  place: detailsSchema.nullable().describe('The place as it stands'),
  changes: detailsSchema.partial(),
  note: z.string(),
  createdAt: z.date(),
});
