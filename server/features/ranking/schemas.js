import { RADIUS_KM } from '@kinbite/rules/geo';
import { axesSchema, categorySchema } from '@kinbite/rules/profile';
import { companySchema } from '@kinbite/rules/reviews';
import { z } from 'zod';
import { pageQuery } from '../../http/paging.js';
import { placeCardSchema } from '../places/schemas.js';
import { cursorSchema } from './paging.js';

const NEAR_ME_KM = 3;
const MOST_PINS = 200;

const lat = z.coerce.number().min(-90).max(90);
const lng = z.coerce.number().min(-180).max(180);
const radiusKm = z.coerce.number().min(RADIUS_KM.min).max(RADIUS_KM.max);

export const listQuerySchema = pageQuery(cursorSchema);

export const forYouQuerySchema = listQuerySchema
  .extend({
    lat: lat.optional(),
    lng: lng.optional(),
    radiusKm: radiusKm.default(NEAR_ME_KM),
    area: z.string().max(200).optional(),
    category: categorySchema.optional(),
    company: companySchema.unwrap().optional(),
    notBeen: z.stringbool().default(false),
    hideWouldNotReturn: z.stringbool().default(true),
  })
  .refine((query) => 'lat' in query === 'lng' in query, { path: ['lng'], error: 'Give both lat and lng, or neither' });

export const nearbyQuerySchema = pageQuery(cursorSchema, { defaultLimit: MOST_PINS, maxLimit: MOST_PINS }).extend({
  lat,
  lng,
  radiusKm,
  category: categorySchema.optional(),
  saved: z.stringbool().default(false),
});

export const explanationSchema = placeCardSchema.pick({ match: true, category: true, tasteAvg: true }).extend({
  taste: axesSchema,
  points: z.object({ taste: z.int(), category: z.int() }),
  categoryWeight: z.number(),
  activityBoost: z.number(),
  basis: z.object({ reviews: z.int(), diners: z.int() }),
});
