import { hash } from 'node:crypto';

// A number takes a fraction of the memory of the text that it stands for.
const digest = (text) => parseInt(hash('md5', text).slice(0, 16), 16);

/** Makes a test for a place that came before: the same name at the same address, or within some ten metres. */
export function duplicateSpotter() {
  const seen = new Set();
  return ({ providerId, keys, lat, lng }) => {
    const spots = [keys.address, `${Math.round(lat * 1e4)} ${Math.round(lng * 1e4)}`].filter(Boolean);
    const marks = [providerId, ...spots.map((spot) => `${keys.name}|${spot}`)].map(digest);
    if (marks.some((mark) => seen.has(mark))) return true;
    for (const mark of marks) seen.add(mark);
    return false;
  };
}
