import { TARGET_TYPES } from '@kinbite/rules/reports';
import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

export const targetSchema = z.object({ targetType: z.enum(TARGET_TYPES), targetId: idSchema });
