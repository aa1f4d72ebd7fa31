import { messageSchema } from '@kinbite/rules/mates';
import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

export const seqSchema = z.int32().min(0);

export const socketQuerySchema = z.object({
  requestId: idSchema,
  after: z.coerce.number().pipe(seqSchema).optional(),
});

export const frameSchema = messageSchema.extend({ type: z.literal('message'), clientId: idSchema.optional() });

export const sentMessageSchema = z.object({
  id: z.string(),
  requestId: z.string(),
  seq: z.int(),
  senderId: z.string(),
  senderNickname: z.string(),
  clientId: z.string().nullable(),
  text: z.string(),
  sentAt: z.date(),
});
