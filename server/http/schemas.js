import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();
export const withId = z.object({ id: idSchema });

/** An ISO 8601 time in a request, which the handler gets as a Date. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date(0)));
