import { QUERY_LENGTH, querySchema, SEARCH_TABS } from '@kinbite/rules/search';
import { typedText } from '@kinbite/rules/text';
import { z } from 'zod';
import { pageOf, pageQuery } from '../../http/paging.js';
import { withId } from '../../http/schemas.js';
import { placeCardSchema } from '../places/schemas.js';
import { scoringSchema } from '../places/scoring.js';
import { EXACT, SYNONYM } from './textRank.js';

const tabSchema = z.enum(SEARCH_TABS);
const textRank = z.int().min(EXACT).max(SYNONYM);
const hitCursor = withId.extend({ textRank, match: z.int().min(0).max(100), scoring: scoringSchema });
const areaCursor = z.object({ textRank, name: z.string().regex(/^\P{Cc}*$/u) });

export const searchQuery = pageQuery(hitCursor).extend({ q: querySchema, tab: tabSchema.optional() });

export const resultsSchema = pageOf(
  placeCardSchema.extend({ matched: z.string().nullable().describe('The dish or area that matched') }),
).extend({
  tab: tabSchema.describe('The requested tab, else the default tab among those with results'),
  tabs: z.record(tabSchema, z.boolean()).describe('Which tabs have results'),
  correctedTo: z.string().nullable().describe('The rewritten query that was used, when `q` itself has no results'),
  fallback: z.boolean().describe('The search index failed, and the results come from a full scan'),
});

export const areasQuery = pageQuery(areaCursor).extend({ q: typedText({ max: QUERY_LENGTH.max }).default('') });

export const areaSchema = z.object({ name: z.string(), lat: z.number(), lng: z.number() });
