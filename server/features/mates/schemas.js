import { RADIUS_KM } from '@kinbite/rules/geo';
import { tableSchema } from '@kinbite/rules/mates';
import { categorySchema } from '@kinbite/rules/profile';
import { APPLICATION_STATUSES, TABLE_STATUSES } from '@kinbite/rules/tableLifecycle';
import { z } from 'zod';
import { pageQuery } from '../../http/paging.js';
import { idSchema, instantSchema, withId } from '../../http/schemas.js';
import { addOptionalCircle } from '../places/circleQuery.js';
import { placeCardSchema } from '../places/schemas.js';

export const newTableSchema = tableSchema.extend({ restaurantId: idSchema, meetAt: instantSchema });

const boardFiltersSchema = pageQuery(withId.extend({ meetAt: instantSchema })).extend({
  // PostgreSQL has no year 0.
  date: z.iso
    .date()
    .regex(/^[1-9]/)
    .optional(),
  category: categorySchema.optional(),
  restaurantId: idSchema.optional(),
});

export const boardQuerySchema = addOptionalCircle(boardFiltersSchema, RADIUS_KM.max);

export const ownTablesQuerySchema = pageQuery(withId.extend({ past: z.boolean(), rank: z.number() }));

const alikeDinerSchema = z.object({ id: z.string(), nickname: z.string(), similarity: z.int() });

export const applicationSchema = z.object({
  id: z.string(),
  requestId: z.string(),
  applicantId: z.string(),
  status: z.enum(APPLICATION_STATUSES),
});

const { id, name, category, address, area, lat, lng } = placeCardSchema.shape;

export const tableCardSchema = z.object({
  id: z.string(),
  hostId: z.string(),
  restaurantId: z.string(),
  meetAt: z.date(),
  seats: z.int(),
  seatsLeft: z.int(),
  note: z.string(),
  status: z.enum(TABLE_STATUSES),
  hidden: z.boolean().describe('A moderator took it off the board'),
  host: alikeDinerSchema,
  restaurant: z.object({ id, name, category, address, area, lat, lng }),
  hosting: z.boolean(),
  myApplication: applicationSchema.pick({ id: true, status: true }).nullable(),
  waiting: z.int().describe('Pending applications, told to the host alone'),
  chat: z.object({ readOnly: z.boolean() }).nullable().describe('Null unless the diner is in its room'),
  unread: z.int(),
});

export const tableDetailSchema = tableCardSchema.extend({
  applications: z.array(applicationSchema.extend({ applicant: alikeDinerSchema })),
  tableMatch: z.int().nullable().describe('How well the place matches everyone in the room'),
});
