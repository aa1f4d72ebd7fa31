import { axesSchema, categorySchema } from '@kinbite/rules/profile';
import { companySchema } from '@kinbite/rules/reviews';
import { z } from 'zod';
import { pageQuery } from '../../http/paging.js';
import { addOptionalCircle, CIRCLE_FIELDS } from '../places/circleQuery.js';
import { placeCardSchema } from '../places/schemas.js';
import { cursorSchema } from './paging.js';

const NEAR_ME_KM = 3;
const NEARBY_LIMIT = 200;

export const listQuerySchema = pageQuery(cursorSchema);

const filtersSchema = listQuerySchema.extend({
  area: z.string().max(200).optional(),
  category: categorySchema.optional(),
  company: companySchema.unwrap().optional(),
  notBeen: z.stringbool().default(false),
  hideWouldNotReturn: z.stringbool().default(true),
});

export const forYouQuerySchema = addOptionalCircle(filtersSchema, NEAR_ME_KM);

export const nearbyQuerySchema = pageQuery(cursorSchema, { defaultLimit: NEARBY_LIMIT, maxLimit: NEARBY_LIMIT }).extend(
  {
    ...CIRCLE_FIELDS,
    category: categorySchema.optional(),
    saved: z.stringbool().default(false),
  },
);

export const explanationSchema = placeCardSchema.pick({ match: true, category: true, tasteAvg: true }).extend({
  taste: axesSchema,
  points: z.object({ taste: z.int(), category: z.int() }),
  categoryWeight: z.number(),
  activityBoost: z.number(),
  basis: z.object({ reviews: z.int(), diners: z.int() }),
});
