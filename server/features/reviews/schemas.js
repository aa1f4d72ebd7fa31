import { axesSchema } from '@kinbite/rules/profile';
import { detailedReviewSchema, quickReviewSchema, REVIEW_KINDS } from '@kinbite/rules/reviews';
import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.js';

const occasion = { restaurantId: idSchema, writtenAt: instantSchema.optional() };

export const newReviewSchema = z.discriminatedUnion('kind', [
  quickReviewSchema.extend({ ...occasion, kind: z.literal('quick') }),
  detailedReviewSchema.extend({ ...occasion, kind: z.literal('detailed') }),
]);

const reviewSchema = z.object({
  id: z.string(),
  restaurantId: z.string(),
  author: z.object({ id: z.string(), nickname: z.string() }),
  kind: z.enum(REVIEW_KINDS),
  revisit: z.boolean(),
  tasteScore: z.int(),
  line: z.string(),
  axes: axesSchema.nullable(),
  body: z.string().nullable(),
  writtenOn: z.string(),
});

// Other diners get the date alone: the time of day would tell them when to find its author there.
export const publicReviewSchema = reviewSchema.extend({ similarity: z.int() });

export const ownReviewSchema = reviewSchema.extend({
  status: z.enum(['visible', 'hidden']),
  createdAt: z.date(),
  editedAt: z.date().nullable(),
});
