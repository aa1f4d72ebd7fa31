import { detailedReviewSchema, MAX_PHOTOS, quickReviewSchema } from '@kinbite/rules/reviews';
import { z } from 'zod';
import { photosOf } from '../utils/reviews.js';

const photoSchema = z.union([z.object({ url: z.string() }), z.object({ uri: z.string() })]);

export const FORM_SCHEMAS = {
  quick: quickReviewSchema,
  detailed: detailedReviewSchema.extend({ photos: z.array(photoSchema).max(MAX_PHOTOS) }),
};

const BLANK = {
  revisit: null,
  tasteScore: null,
  line: '',
  company: null,
  axes: { sweetSalty: 3, spicySalty: 3, moist: 3 },
  body: '',
};

export function startingValues(kind, review = BLANK) {
  const values = { ...review, photos: photosOf(review) };
  return Object.fromEntries(Object.keys(FORM_SCHEMAS[kind].shape).map((field) => [field, values[field]]));
}
