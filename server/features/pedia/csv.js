import { AXES } from '@kinbite/rules/match';
import { stringify } from 'csv-stringify/sync';
import { findVisits } from './queries.js';
import { expandVisits } from './visits.js';

const VISIT_COLUMNS = ['date', 'name', 'category', 'area', 'address'];
const REVIEW_COLUMNS = ['kind', 'tasteScore', 'revisit', 'company', 'line', ...AXES, 'body'];

const formatReview = (review, t) => ({
  ...review,
  ...review.axes,
  kind: t(`pedia:kinds.${review.kind}`),
  revisit: review.revisit ? t('pedia:yes') : t('pedia:no'),
  company: review.company && t(`pedia:company.${review.company}`),
});

export async function exportPediaCsv({ db, city }, { diner, t }) {
  const visits = await expandVisits(db, await findVisits(db, diner.id), city);
  const records = visits.map(({ visitedOn, restaurant, review }) => ({
    ...restaurant,
    ...(review && formatReview(review, t)),
    date: visitedOn,
    category: t(`categories:${restaurant.category}`),
  }));

  return stringify(records, {
    columns: [...VISIT_COLUMNS, ...REVIEW_COLUMNS].map((key) => ({ key, header: t(`pedia:columns.${key}`) })),
    header: true,
    // Excel decodes a file without a byte order mark in the system's legacy encoding.
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
  });
}
