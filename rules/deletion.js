import dayjs from 'dayjs';

// Records must be gone within 30 days, and backups need the rest of that time to expire.
export const DAYS_UNTIL_PURGE = 14;

export const purgeTime = (deletionRequestedAt) =>
  dayjs(deletionRequestedAt)
    .add(DAYS_UNTIL_PURGE * 24, 'hour')
    .toDate();
