import { fold } from '@kinbite/rules/fold';

const BRANCH_NOTE = /\s[-–|@]\s.*|\s*\(.*/;
const FILLER = /^(the|and|of|la|las|el|los|lo|de|del|y|\d+)$/;
// Korean names run the branch on with no space, as in 스타벅스강남점.
const KOREAN_BRAND = /^[가-힣]{3,4}/;
const KOREAN_BRANCH = /.점$/;

/** What the shops of one chain have in common. A wrong guess only moves a place down among its equals. */
export function chainOf({ name, category, area }) {
  const ofArea = fold(area ?? '').split(' ');
  const [first = name, ...others] = fold(name.replace(BRANCH_NOTE, '') || name)
    .split(' ')
    .filter((word) => !FILLER.test(word));
  const second = others.find((word) => !ofArea.includes(word) && !KOREAN_BRANCH.test(word)) ?? '';
  return `${category} ${KOREAN_BRAND.exec(first)?.[0] ?? first + second}`.slice(0, 100).toWellFormed();
}
