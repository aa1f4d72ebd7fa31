import { z } from 'zod';
import { axesSchema, scaleSchema } from './profile.js';
import { typedText } from './text.js';

export const REVIEW_KINDS = ['quick', 'detailed'];
export const REVIEW_SORTS = ['similar', 'liked'];
export const SCORES = [1, 2, 3, 4, 5];
export const LINE_LENGTH = { max: 60 };
export const BODY_LENGTH = { min: 20, max: 2000 };
export const MAX_PHOTOS = 5;
/** A photo's longer side, in pixels, as it is sent and kept. */
export const PHOTO_SIDE = 1600;
/** "Diners like you" differ from the reader by at most this many steps over the three axes. */
export const LIKE_MINDED_GAP = 3;

export const companySchema = z.enum(['alone', 'together']).nullable();

export const quickReviewSchema = z.object({
  revisit: z.boolean(),
  tasteScore: scaleSchema,
  line: typedText(LINE_LENGTH).optional(),
  company: companySchema.optional(),
});

export const detailedReviewSchema = quickReviewSchema.extend({
  axes: axesSchema,
  body: typedText(BODY_LENGTH),
});
