import { AXES } from '@kinbite/rules/match';

const LINES = {
  loved: [
    'Order the DISH and thank me later',
    'Best DISH of the month',
    'Still thinking about that DISH',
    'The DISH is exactly my kind of thing',
    'Worth crossing town for the DISH',
    'Seasoned just how I like it',
  ],
  fine: ['Decent DISH, no surprises', 'Fine if you are nearby', 'The DISH does the job', 'Good, not memorable'],
  disliked: ['The DISH is not for my palate', 'Others love it, I did not', 'Not seasoned my way'],
};

// What a diner says when a place has less of an axis than they like, about as much, or more.
const REMARKS = {
  sweetSalty: [
    'It is plainer than I like.',
    'Sweet and salt are in good balance.',
    'It is richer than I would choose.',
  ],
  spicySalty: ['I wanted more heat.', 'The heat is just right for me.', 'It is hotter than I am used to.'],
  moist: ['It could do with more sauce.', 'The texture is spot on.', 'I like things crisper.'],
};

const OPENINGS = [
  'Came for lunch and had the DISH.',
  'We ordered the DISH on a quiet evening.',
  'Second time here, this time for the DISH.',
  'Walked in without a plan and tried the DISH.',
];
const CLOSINGS = {
  loved: ['I am already planning the next visit.', 'Generous portions, too.'],
  fine: ['A fair meal for the price.', 'Quick and friendly service.'],
  disliked: ['A different palate may well enjoy it.', 'Kind staff, though.'],
};

function moodOf(tasteScore) {
  if (tasteScore === 3) return 'fine';
  return tasteScore > 3 ? 'loved' : 'disliked';
}

export const lineFor = (chance, { kitchen, tasteScore }) =>
  chance.pick(LINES[moodOf(tasteScore)]).replace('DISH', kitchen.dish);

export function bodyFor(chance, { kitchen, diner, axes, tasteScore }) {
  const remarks = AXES.map((axis) => REMARKS[axis][1 + Math.sign(Math.trunc((axes[axis] - diner.taste[axis]) / 2))]);
  const sentences = [chance.pick(OPENINGS), ...chance.draw(remarks, 2), chance.pick(CLOSINGS[moodOf(tasteScore)])];
  return sentences.join(' ').replace('DISH', kitchen.dish);
}
