import { SCALE } from '@kinbite/rules/match';
import { randomLcg, randomNormal } from 'd3-random';

export const onScale = (value) => Math.max(SCALE.min, Math.min(SCALE.max, Math.round(value)));

/** Random choices that are the same on every run. */
export function seededChance(seed) {
  const fraction = randomLcg(seed);
  const below = (limit) => Math.floor(fraction() * limit);

  return {
    fraction,
    below,
    noise: randomNormal.source(fraction)(),
    happens: (probability) => fraction() < probability,
    pick: (items) => items[below(items.length)],
    /** `count` different items, the heavier ones more likely. */
    draw: (items, count, weightOf = () => 1) =>
      items
        .map((item) => ({ item, wait: -Math.log(fraction()) / weightOf(item) }))
        .sort((a, b) => a.wait - b.wait)
        .slice(0, count)
        .map(({ item }) => item),
  };
}
