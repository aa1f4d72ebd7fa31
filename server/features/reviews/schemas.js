import { axesSchema } from '@kinbite/rules/profile';
import {
  companySchema,
  detailedReviewSchema,
  MAX_PHOTOS,
  quickReviewSchema,
  REVIEW_KINDS,
} from '@kinbite/rules/reviews';
import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.js';
import { photoUrlSchema } from '../photos/address.js';
import { summarySchema } from '../places/schemas.js';

const occasion = {
  restaurantId: idSchema,
  writtenAt: instantSchema.optional(),
  visitId: idSchema.optional().describe('An own visit without a review, or a client-generated id for the new visit'),
};
const fullReviewSchema = detailedReviewSchema.extend({ photoUrls: z.array(photoUrlSchema).max(MAX_PHOTOS).optional() });

/** The fields that a quick review lacks. */
export const DETAILS = Object.keys(fullReviewSchema.shape).filter((field) => !(field in quickReviewSchema.shape));

export const newReviewSchema = z.discriminatedUnion('kind', [
  quickReviewSchema.extend({ ...occasion, kind: z.literal('quick') }),
  fullReviewSchema.extend({ ...occasion, kind: z.literal('detailed') }),
]);

// Nullable, so that a client can send a quick review back as it was read.
const { axes, body } = fullReviewSchema.shape;
export const reviewChangesSchema = fullReviewSchema.extend({ axes: axes.nullable(), body: body.nullable() }).partial();

const reviewSchema = z.object({
  id: z.string(),
  userId: z.string(),
  restaurantId: z.string(),
  author: z.object({ id: z.string(), nickname: z.string() }),
  kind: z.enum(REVIEW_KINDS),
  revisit: z.boolean(),
  tasteScore: z.int(),
  line: z.string(),
  company: companySchema,
  axes: axesSchema.nullable(),
  body: z.string().nullable(),
  photoUrls: z.array(z.string()),
  likeCount: z.int(),
  writtenOn: z.string(),
});

export const publicReviewSchema = reviewSchema.extend({
  createdAt: z.iso.date(),
  edited: z.boolean(),
  similarity: z.int(),
  liked: z.boolean(),
});

export const ownReviewSchema = reviewSchema.extend({
  status: z.enum(['visible', 'hidden']),
  createdAt: z.date(),
  editedAt: z.date().nullable(),
});

export const likesSchema = publicReviewSchema.pick({ id: true, likeCount: true, liked: true });

const verdictSchema = summarySchema.extend({ scores: z.array(z.int()).describe('How many gave 1 to 5 stars') });

export const comparisonSchema = z.object({ everyone: verdictSchema, likeYou: verdictSchema });
