import { hash } from 'node:crypto';
import { addressKey, nameKey } from '@kinbite/server/features/catalogue/identity.js';

// A number takes a fraction of the memory of the text that it stands for.
const digest = (text) => parseInt(hash('md5', text).slice(0, 16), 16);

/** Makes a test for a place that came before: the same name at the same address, or within some ten metres. */
export function duplicateSpotter() {
  const seen = new Set();
  return ({ providerId, name, address, lat, lng }) => {
    const spots = [addressKey(address), `${lat.toFixed(4)} ${lng.toFixed(4)}`].filter(Boolean);
    const keys = [providerId, ...spots.map((spot) => `${nameKey(name)}|${spot}`)].map(digest);
    if (keys.some((key) => seen.has(key))) return true;
    for (const key of keys) seen.add(key);
    return false;
  };
}
