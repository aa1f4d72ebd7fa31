import { z } from 'zod';
import { categorySchema } from './profile.js';
import { typedText } from './text.js';

export const SUGGESTION_KINDS = ['missing', 'wrong', 'closed', 'reopened'];
export const SUGGESTION_LENGTHS = { name: 80, address: 160, menu: 400, note: 200 };
export const MOST_OPEN_SUGGESTIONS = 10;

export const noteSchema = z.object({ note: typedText({ max: SUGGESTION_LENGTHS.note }).optional() });

export const placeDetailsSchema = noteSchema.extend({
  name: typedText({ min: 1, max: SUGGESTION_LENGTHS.name }),
  category: categorySchema,
  address: typedText({ max: SUGGESTION_LENGTHS.address }).optional(),
  menu: typedText({ max: SUGGESTION_LENGTHS.menu }).optional(),
  position: z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) }),
});

/** A place as the fields of `placeDetailsSchema`. */
export const detailsOfPlace = ({ name, category, address, menuKeywords, lat, lng }) => ({
  name,
  category,
  address: address ?? '',
  menu: menuKeywords.join(', '),
  position: { lat, lng },
});
