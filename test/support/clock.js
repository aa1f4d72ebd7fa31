import dayjs from 'dayjs';

/** A running clock that a test can move. No two readings are equal, so "newest first" is never a toss-up. */
export function movableClock() {
  let offset = 0;
  let last = 0;
  const now = () => new Date((last = Math.max(last + 1, Date.now() + offset)));
  const set = (instant) => {
    offset = new Date(instant) - Date.now();
    last = 0;
  };
  return { now, set, advance: (amount, unit) => set(dayjs(now()).add(amount, unit)) };
}
