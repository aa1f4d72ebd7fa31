import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { SetupError } from '../../setupError.js';

export const citySchema = z.object({
  name: z.string(),
  centre: z.object({ lat: z.number(), lng: z.number() }),
  bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
  timeZone: z.string(),
  credit: z.string(),
});

export async function readCity(file) {
  try {
    return citySchema.parse(JSON.parse(await readFile(file)));
  } catch (error) {
    throw new SetupError(`Cannot read the city in ${file}: ${error.issues ? z.prettifyError(error) : error.message}`);
  }
}
