import sql from 'sql-template-tag';

// PostgreSQL plans a prepared statement again on every call while its parameter values lower the estimated cost, and
// planning takes longer than these queries run. A subquery hides the value, so one generic plan is reused.

export const hideInteger = (value) => sql`(SELECT ${value}::int)`;

export const hideIntegerArray = (values) => sql`(SELECT ${values}::int[])::int[]`;

export const hideTextArray = (values) => sql`(SELECT ${values}::text[])::text[]`;
