import { typedText } from './text.js';

export const TARGET_TYPES = ['review', 'request', 'message', 'user'];
export const REASON_LENGTH = { min: 1, max: 500 };

export const reasonSchema = typedText(REASON_LENGTH);
