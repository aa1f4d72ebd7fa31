import { fold } from '@kinbite/rules/fold';

// About 50 m: the tolerance within which two sources’ positions of a place count as equal.
export const POSITION_TOLERANCE_DEGREES = 0.0005;

/** The forms in which places are compared. An address tells them apart only when it has a number. */
export const keysOf = ({ name, address }) => ({
  name: fold(name).replaceAll(' ', '') || name,
  address: /\d/.test(address) ? fold(address) : null,
});
