import { z } from 'zod';

export const CODE_DIGITS = 6;
export const SIGN_IN_MINUTES = 10;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const codeSchema = z.string().trim().length(CODE_DIGITS);
