import { DISHES } from '@kinbite/rules/dishes';
import sql from 'sql-template-tag';
import { seededChance } from '../../dev/sample/chance.js';

export const DISTRICT = {
  categories: ['korean', 'pizza', 'cafe', 'grill'],
  areas: ['Old Town', 'Old Town', 'Harbour'],
};

/** 1,500 places around the centre, many enough for every way of reading them. Some have review totals, some closed. */
export async function addCrowdedDistrict({ db, server, addPlaces }) {
  const { pick, noise, below } = seededChance(3);
  const { lat, lng } = server.city.centre;
  const places = await addPlaces(
    Array.from({ length: 1500 }, () => ({
      name: `House${below(900)}`,
      category: pick(DISTRICT.categories),
      area: pick(DISTRICT.areas),
      menuKeywords: [pick(DISHES).names.en[0]],
      lat: lat + 0.012 * noise(),
      lng: lng + 0.025 * noise(),
    })),
  );
  const totals = places.map(({ id }) => {
    const detailed = pick([0, 0, 0, 1, 2, 3, 4, 10]);
    const reviews = detailed + pick([0, 0, 1, 3]);
    const sums = Array.from({ length: 3 }, () => detailed + below(4 * detailed + 1));
    return { id, detailed, reviews, sums, revisits: below(reviews + 1), together: below(2), gone: below(30) === 0 };
  });
  await db.run(sql`
    UPDATE restaurants r SET detailed_count = detailed, review_count = reviews, revisit_count = revisits, closed = gone,
      together_count = together, sweet_salty_sum = sums[1], spicy_salty_sum = sums[2], moist_sum = sums[3]
    FROM json_to_recordset(${JSON.stringify(totals)})
      AS t (id uuid, detailed int, reviews int, revisits int, together int, sums int[], gone boolean)
    WHERE r.id = t.id`);
  return places.filter((_, index) => !totals[index].gone);
}
