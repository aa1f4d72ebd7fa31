import { z } from 'zod';
import { axesSchema, scaleSchema } from './profile.js';
import { typedText } from './text.js';

export const REVIEW_KINDS = ['quick', 'detailed'];
export const LINE_LENGTH = { max: 60 };
export const BODY_LENGTH = { min: 20, max: 2000 };

export const quickReviewSchema = z.object({
  revisit: z.boolean(),
  tasteScore: scaleSchema,
  line: typedText(LINE_LENGTH).optional(),
});

export const detailedReviewSchema = quickReviewSchema.extend({
  axes: axesSchema,
  body: typedText(BODY_LENGTH),
});
