import { QUERY_LENGTH, querySchema, SEARCH_TABS } from '@kinbite/rules/search';
import { typedText } from '@kinbite/rules/text';
import { z } from 'zod';
import { pageOf, pageQuery } from '../../http/paging.js';
import { withId } from '../../http/schemas.js';
import { placeCardSchema } from '../places/schemas.js';
import { scoringSchema } from '../places/scoring.js';
import { OTHER_NAME, WHOLE } from './closeness.js';

const tabSchema = z.enum(SEARCH_TABS);
const closeness = z.int().min(WHOLE).max(OTHER_NAME);
const hitPosition = withId.extend({ closeness, match: z.int().min(0).max(100), scoring: scoringSchema });
const areaPosition = z.object({ closeness, name: z.string().regex(/^\P{Cc}*$/u) });

export const searchQuery = pageQuery(hitPosition).extend({ q: querySchema, tab: tabSchema.optional() });

export const resultsSchema = pageOf(
  placeCardSchema.extend({ matched: z.string().nullable().describe('The dish or area that matched') }),
).extend({
  tab: tabSchema.describe('The tab asked for, else the likeliest that has results'),
  tabs: z.record(tabSchema, z.boolean()).describe('Which tabs have results'),
  correctedTo: z.string().nullable().describe('What was searched for in place of a typo'),
  fallback: z.boolean().describe('The index failed, and a plain query answered'),
});

export const areasQuery = pageQuery(areaPosition).extend({ q: typedText({ max: QUERY_LENGTH.max }).default('') });

export const areaSchema = z.object({ name: z.string(), lat: z.number(), lng: z.number() });
