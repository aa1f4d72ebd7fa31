import { fold } from '@kinbite/rules/fold';
import sql, { raw } from 'sql-template-tag';

// About 50 m: two sources rarely agree better than that on where a door is.
const SAME_SPOT_DEGREES = raw('0.0005');

/** The forms in which places are compared. An address tells them apart only when it has a number. */
export const keysOf = ({ name, address }) => ({
  name: fold(name).replaceAll(' ', '') || name,
  address: /\d/.test(address) ? fold(address) : null,
});

export const sameSpot = (a, b) => sql`
  abs(${a.lat} - ${b.lat}) < ${SAME_SPOT_DEGREES} AND abs(${a.lng} - ${b.lng}) < ${SAME_SPOT_DEGREES}`;
