import { z } from 'zod';
import { CATEGORIES } from './categories.js';
import { AXES, SCALE } from './match.js';
import { typedText } from './text.js';

export const NICKNAME_LENGTH = { min: 2, max: 16 };

export const scaleSchema = z.int().min(SCALE.min).max(SCALE.max);
export const axesSchema = z.object(Object.fromEntries(AXES.map((axis) => [axis, scaleSchema])));
export const categorySchema = z.enum(CATEGORIES);

export const profileSchema = axesSchema.extend({
  nickname: typedText(NICKNAME_LENGTH),
  categories: z
    .array(categorySchema)
    .min(1)
    .overwrite((categories) => [...new Set(categories)]),
});
