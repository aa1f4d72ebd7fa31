import { z } from 'zod';

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export const signInSchema = tokensSchema.extend({ isNew: z.boolean(), userId: z.string() });
