import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

// A path rather than a whole address, so that stored reviews outlast a change of host.
const FOLDER = '/photos/';

export const photoUrl = (id) => `${FOLDER}${id}`;
export const photoId = (url) => url.slice(FOLDER.length);
export const photoUrlSchema = z.templateLiteral([FOLDER, idSchema]);
