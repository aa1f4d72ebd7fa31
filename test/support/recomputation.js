import sql, { empty } from 'sql-template-tag';

// The rules worked out the slow way, from what diners wrote. Nothing here reads a stored total or the product's code.

const AXES = ['sweetSalty', 'spicySalty', 'moist'];

/** Reads all reviews, or only those of the places `restaurantIds`. */
export const readRawReviews = (db, restaurantIds) =>
  db.rows(sql`
    SELECT v.id, v.user_id, v.restaurant_id, r.category, v.kind, v.revisit, v.taste_score, v.company, v.status,
           v.sweet_salty, v.spicy_salty, v.moist, ARRAY[p.sweet_salty, p.spicy_salty, p.moist]::int[] AS author_axes,
           u.banned OR u.deletion_requested_at IS NOT NULL AS author_gone,
           (SELECT count(*)::int FROM review_likes JOIN users liker ON liker.id = review_likes.user_id
            WHERE review_id = v.id AND NOT liker.banned AND liker.deletion_requested_at IS NULL) AS like_count
    FROM reviews v JOIN taste_profiles p USING (user_id)
    JOIN users u ON u.id = v.user_id JOIN restaurants r ON r.id = v.restaurant_id
    ${restaurantIds ? sql`WHERE v.restaurant_id = ANY (${restaurantIds})` : empty}
    ORDER BY v.created_at, v.id`);

const countOf = (reviews, field, value) => reviews.filter((review) => review[field] === value).length;
const sumOf = (reviews, field) => reviews.reduce((sum, review) => sum + Number(review[field]), 0);

const summaryOf = (reviews) => ({
  count: reviews.length,
  meanScore: reviews.length ? sumOf(reviews, 'tasteScore') / reviews.length : null,
  revisitPercent: reviews.length ? Math.round((100 * sumOf(reviews, 'revisit')) / reviews.length) : null,
});

const verdictOf = (reviews) => ({
  ...summaryOf(reviews),
  scores: [1, 2, 3, 4, 5].map((score) => countOf(reviews, 'tasteScore', score)),
});

function similarityOf({ authorAxes }, taste) {
  const meanDifference = AXES.reduce((sum, axis, index) => sum + Math.abs(taste[axis] - authorAxes[index]), 0) / 3;
  return Math.round(100 * (1 - meanDifference / 4));
}

export function expectedOfPlace(rawReviews, placeId, readerTaste) {
  const reviews = rawReviews
    .filter(({ restaurantId, status, authorGone }) => restaurantId === placeId && status === 'visible' && !authorGone)
    .map((review) => ({ ...review, similarity: similarityOf(review, readerTaste) }));
  const [quick, detailed] = ['quick', 'detailed'].map((wanted) => reviews.filter(({ kind }) => kind === wanted));
  const meanAxes = AXES.map((axis) => [axis, sumOf(detailed, axis) / detailed.length]);
  const ranked = (some, field) =>
    some
      .toReversed()
      .sort((a, b) => b[field] - a[field])
      .map(({ id, similarity, likeCount }) => ({ id, similarity, likeCount }));

  return {
    tasteAvg: detailed.length ? Object.fromEntries(meanAxes) : null,
    summary: summaryOf(reviews),
    reviewCounts: { quick: quick.length, detailed: detailed.length },
    betterWithCompany: countOf(reviews, 'company', 'together') > countOf(reviews, 'company', 'alone'),
    comparison: {
      everyone: verdictOf(reviews),
      likeYou: verdictOf(reviews.filter(({ similarity }) => similarity >= 75)),
    },
    similarFirst: ranked(reviews, 'similarity'),
    quickOnly: ranked(quick, 'similarity'),
    mostLiked: ranked(reviews, 'likeCount'),
  };
}

/** Returns the weight, from 0 to 1, that `quickReviews` give in order from `initialHundredths`. */
export function replayQuickReviews(initialHundredths, quickReviews) {
  let hundredths = initialHundredths;
  for (const { tasteScore, revisit } of quickReviews) {
    if (tasteScore >= 4 || revisit) hundredths += 5;
    if (tasteScore <= 2) hundredths -= 5;
    hundredths = Math.min(100, Math.max(0, hundredths));
  }
  return hundredths / 100;
}

export function computeExpectedWeight(rawReviews, diner, category) {
  const quickReviews = rawReviews
    .filter((review) => review.userId === diner.id && review.category === category)
    .filter(({ kind, status }) => kind === 'quick' && status === 'visible');
  return replayQuickReviews(diner.profile.categories.includes(category) ? 70 : 30, quickReviews);
}
