import { randomUUID } from 'node:crypto';
import { AXES } from '@kinbite/rules/match';
import { onScale } from './chance.js';

// A palate gives its diners their nicknames, the categories they state, and the axes around which theirs lie.
const PALATES = [
  { words: ['chili', 'pepper'], axes: [3, 5, 4], categories: ['korean', 'asian', 'snacks'] },
  { words: ['ember', 'smoke'], axes: [2, 3, 3], categories: ['grill', 'burgers', 'bar'] },
  { words: ['dulce', 'honey'], axes: [5, 1, 3], categories: ['dessert', 'bakery', 'cafe'] },
  { words: ['broth', 'sauce'], axes: [2, 2, 5], categories: ['western', 'japanese', 'seafood'] },
  { words: ['crust', 'crumb'], axes: [3, 2, 1], categories: ['pizza', 'bakery', 'chicken'] },
  { words: ['sprout', 'herb'], axes: [1, 1, 3], categories: ['veggie', 'cafe', 'japanese'] },
  { words: ['glaze', 'relish'], axes: [4, 4, 4], categories: ['burgers', 'chinese', 'korean'] },
  { words: ['lunch', 'supper'], axes: [3, 3, 3], categories: ['pizza', 'grill', 'western'] },
];
const ENDINGS = ['fan', 'hunter', 'club', 'diary', 'season', 'scout', 'patrol', 'notes', 'radar', 'first'];

const emailOf = (nickname) => `${nickname}@sample.example`;

export const REGULAR_EMAIL = emailOf('chili_fan');

export function inventDiners(chance, places) {
  const inventDiner = (nickname, { axes, categories }) => ({
    id: randomUUID(),
    nickname,
    email: emailOf(nickname),
    categories,
    taste: Object.fromEntries(AXES.map((axis, index) => [axis, onScale(axes[index] + 0.6 * chance.noise())])),
    area: chance.pick(places).area,
  });

  return PALATES.flatMap((palate) =>
    palate.words.flatMap((word) => ENDINGS.map((ending) => inventDiner(`${word}_${ending}`, palate))),
  );
}
