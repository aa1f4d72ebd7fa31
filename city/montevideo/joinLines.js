/** Joins lines that meet end to end, whichever way each runs, into as few as it can. */
export function joinLines(lines) {
  const unused = new Set(lines);
  const samePoint = ([lng, lat], [otherLng, otherLat]) => lng === otherLng && lat === otherLat;

  function extended(line) {
    const end = line.at(-1);
    const next = [...unused].find((other) => samePoint(other[0], end) || samePoint(other.at(-1), end));
    if (!next) return line;
    unused.delete(next);
    return extended([...line, ...(samePoint(next[0], end) ? next : next.toReversed()).slice(1)]);
  }

  const joined = [];
  for (const line of unused) {
    unused.delete(line);
    joined.push(extended(extended(line).toReversed()));
  }
  return joined;
}
