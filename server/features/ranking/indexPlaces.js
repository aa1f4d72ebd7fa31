import sql from 'sql-template-tag';
import { dishesOf, leanOf } from '../places/lean.js';
import { chainOf } from './chains.js';

function traitsOf(place) {
  const dishes = dishesOf(place);
  return { id: place.id, chain: chainOf(place), dish: dishes[0]?.key, lean: leanOf(dishes) };
}

/** Copies new and changed places into the ranking index. From then on a trigger keeps up with their reviews. */
export const indexForRanking = (tx, places) =>
  tx.run(sql`
    INSERT INTO ranked_places AS known (
      id, number, category, area, lat, lng, listed, sweet_salty, spicy_salty, moist, review_count, revisit_count,
      better_with_company, dish, lean, chain, branch)
    SELECT id, number, category, area, lat, lng, listed, sweet_salty, spicy_salty, moist, review_count, revisit_count,
           better_with_company, dish, lean, chain,
           (SELECT coalesce(max(branch), -1) FROM ranked_places WHERE chain = traits.chain)
             + row_number() OVER (PARTITION BY chain ORDER BY number)
    FROM json_to_recordset(${JSON.stringify(places.map(traitsOf))}) AS traits (id uuid, chain text, dish text, lean int)
    JOIN restaurants USING (id)
    ON CONFLICT (id) DO UPDATE SET
      category = excluded.category, area = excluded.area, lat = excluded.lat, lng = excluded.lng,
      dish = excluded.dish, lean = excluded.lean, chain = excluded.chain,
      branch = CASE known.chain WHEN excluded.chain THEN known.branch ELSE excluded.branch END`);
