import { randomUUID } from 'node:crypto';
import { developPhoto } from '@kinbite/server/features/photos/develop.js';
import sharp from 'sharp';

// Importing developPhoto blocks the SVG loader in this process.
sharp.unblock({ operation: ['VipsForeignLoadSvg'] });

const TABLES = ['#c89f6e', '#37505c', '#e6dccb'];
const CENTRE = { x: 480, y: 360 };

// The colour of the food, then of what is scattered over it.
const PLATES = [
  { categories: ['korean', 'chinese', 'asian', 'western'], colours: ['#c8401f', '#f4e3bd', '#4f8f3a', '#8f2412'] },
  { categories: ['grill', 'burgers', 'chicken', 'bar'], colours: ['#7a4022', '#4a2412', '#e8b84a', '#5d9440'] },
  { categories: ['veggie', 'japanese', 'seafood'], colours: ['#7fb24c', '#3f7d34', '#f08a5d', '#f7f1dc'] },
  { categories: ['dessert', 'bakery', 'cafe'], colours: ['#f1d9a7', '#b5742f', '#d2405a', '#fffaf0'] },
  { categories: ['pizza', 'snacks', 'other'], colours: ['#f0c560', '#cf3f28', '#3f7d34', '#fbeec1'] },
];

function morsel(chance, colours) {
  const [x, size] = [150 * Math.sqrt(chance.fraction()), 14 + chance.below(22)];
  return `<ellipse rx="${size}" ry="${0.65 * size}" fill="${chance.pick(colours)}" stroke="#0002" stroke-width="2"
    transform="rotate(${chance.below(360)}) translate(${x}) rotate(${chance.below(180)})"/>`;
}

const drawPlate = (chance, table, [food, ...toppings]) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="${2 * CENTRE.x}" height="${2 * CENTRE.y}">
    <rect width="100%" height="100%" fill="${table}"/>
    <g transform="translate(${CENTRE.x} ${CENTRE.y})">
      <path d="M345-190v400M380-190l-12 400" stroke="#f6f1e7" stroke-width="12" stroke-linecap="round"/>
      <circle cx="10" cy="16" r="292" fill="#0003"/>
      <circle r="288" fill="#fdfcf8"/>
      <circle r="226" fill="#efece3"/>
      <circle r="200" fill="${food}"/>
      ${Array.from({ length: 44 }, () => morsel(chance, toppings)).join('')}
    </g>
  </svg>`;

/** Drawn plates stand in for photographs on some of the detailed reviews. */
export async function inventPhotos(chance, reviews) {
  const drawings = await Promise.all(
    PLATES.flatMap(({ categories, colours }) =>
      TABLES.map(async (table) => {
        const png = await sharp(Buffer.from(drawPlate(chance, table, colours)))
          .png()
          .toBuffer();
        return { categories, ...(await developPhoto(png)) };
      }),
    ),
  );

  return reviews
    .filter(({ kind }) => kind === 'detailed' && chance.happens(0.2))
    .flatMap(({ id: reviewId, userId, category, createdAt }) => {
      const fitting = drawings.filter(({ categories }) => categories.includes(category));
      return chance
        .draw(fitting, 1 + chance.below(3))
        .map(({ image, thumbnail }) => ({ id: randomUUID(), reviewId, userId, image, thumbnail, createdAt }));
    });
}
