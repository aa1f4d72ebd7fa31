import { fold } from '@kinbite/rules/fold';
import sql, { raw } from 'sql-template-tag';

// About 50 m: two sources rarely agree better than that on where a door is.
const SAME_SPOT_DEGREES = raw('0.0005');

export const nameKey = (name) => fold(name).replaceAll(' ', '') || name;

/** An address tells places apart only when it has a number. */
export const addressKey = (address) => (/\d/.test(address) ? fold(address) : null);

export const sameSpot = (a, b) => sql`
  abs(${a.lat} - ${b.lat}) < ${SAME_SPOT_DEGREES} AND abs(${a.lng} - ${b.lng}) < ${SAME_SPOT_DEGREES}`;
