import { RADIUS_KM } from '@kinbite/rules/geo';
import { z } from 'zod';

// z.coerce.number() would read an empty parameter as 0.
const parseNumber = (text) => (String(text).trim() === '' ? NaN : Number(text));
const createRangeSchema = (min, max) => z.preprocess(parseNumber, z.number().min(min).max(max));

/** The query parameters of a circle. */
export const CIRCLE_FIELDS = {
  lat: createRangeSchema(-90, 90),
  lng: createRangeSchema(-180, 180),
  radiusKm: createRangeSchema(RADIUS_KM.min, RADIUS_KM.max),
};

export const addOptionalCircle = (querySchema, defaultRadiusKm) =>
  querySchema
    .extend({
      lat: CIRCLE_FIELDS.lat.optional(),
      lng: CIRCLE_FIELDS.lng.optional(),
      radiusKm: CIRCLE_FIELDS.radiusKm.default(defaultRadiusKm),
    })
    .refine((query) => 'lat' in query === 'lng' in query, {
      path: ['lng'],
      error: 'Give both lat and lng, or neither',
    });
