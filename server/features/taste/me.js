import { byCategory } from '@kinbite/rules/categories';
import { FULL_WEIGHT } from '@kinbite/rules/learning';
import { axesSchema, categorySchema } from '@kinbite/rules/profile';
import { z } from 'zod';
import { findSessionDiner } from '../auth/queries.js';

export const meSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  nickname: z.string().nullable(),
  role: z.enum(['diner', 'moderator']),
  createdAt: z.date(),
  deletionRequestedAt: z.date().nullable(),
  profile: axesSchema
    .extend({
      userId: z.string(),
      categories: z.array(categorySchema),
      categoryWeights: z.record(categorySchema, z.number()),
      updatedAt: z.date(),
    })
    .nullable(),
});

export function toMe({ profile, ...diner }) {
  const categoryWeights = profile && byCategory((category) => profile.weights[category] / FULL_WEIGHT);
  return { ...diner, profile: profile && { ...profile, userId: diner.id, categoryWeights } };
}

/** The answer of a write that changed the diner's own account. */
export const answerWithMe = async (tx, id, { diner }) => toMe((await findSessionDiner(tx, diner.sessionId)) ?? diner);
