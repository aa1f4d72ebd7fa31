import { z } from 'zod';
import { typedText } from './text.js';

export const SEATS = { min: 1, max: 3 };
export const NOTE_LENGTH = { max: 200 };
export const MESSAGE_LENGTH = { min: 1, max: 500 };
export const MAX_OPEN_TABLES = 3;
export const MAX_DAYS_AHEAD = 365;

const DAY_MS = 86_400_000;

export const tableSchema = z.object({
  seats: z.int().min(SEATS.min).max(SEATS.max),
  note: typedText(NOTE_LENGTH).default(''),
});

export const messageSchema = z.object({ text: typedText(MESSAGE_LENGTH) });

export const isBookable = (meetAt, now) => meetAt > now && meetAt - now <= MAX_DAYS_AHEAD * DAY_MS;
