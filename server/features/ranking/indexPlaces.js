import sql from 'sql-template-tag';
import { getDishes, getHintCode } from '../places/tasteHints.js';
import { chainOf } from './chains.js';
import { updateDensity } from './density.js';

function extractFeatures(place) {
  const dishes = getDishes(place);
  return { id: place.id, chain: chainOf(place), dish: dishes[0]?.key, hintCode: getHintCode(dishes) };
}

/** Upserts new and changed `places` into the ranking index. A trigger keeps their review totals up to date. */
export async function indexForRanking(tx, places) {
  const ids = places.map(({ id }) => id);
  await updateDensity(tx, ids);
  await tx.run(sql`
    INSERT INTO ranked_places AS existing (
      id, number, category, area, lat, lng, listed, sweet_salty, spicy_salty, moist, review_count, revisit_count,
      better_with_company, dish, hint_code, chain, branch_index)
    SELECT id, number, category, area, lat, lng, listed, sweet_salty, spicy_salty, moist, review_count, revisit_count,
           better_with_company, dish, "hintCode", chain,
           (SELECT coalesce(max(branch_index), -1) FROM ranked_places WHERE chain = features.chain)
             + row_number() OVER (PARTITION BY chain ORDER BY number)
    FROM json_to_recordset(${JSON.stringify(places.map(extractFeatures))})
      AS features (id uuid, chain text, dish text, "hintCode" int)
    JOIN restaurants USING (id)
    ON CONFLICT (id) DO UPDATE SET
      category = excluded.category, area = excluded.area, lat = excluded.lat, lng = excluded.lng,
      dish = excluded.dish, hint_code = excluded.hint_code, chain = excluded.chain,
      branch_index = CASE existing.chain WHEN excluded.chain THEN existing.branch_index ELSE excluded.branch_index END`);
}
