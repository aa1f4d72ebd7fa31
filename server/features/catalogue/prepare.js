import sql from 'sql-template-tag';

export async function prepareCatalogue(db, { bounds }) {
  const inside = sql`(lat BETWEEN ${bounds.south} AND ${bounds.north} AND lng BETWEEN ${bounds.west} AND ${bounds.east})`;
  await db.run(sql`UPDATE restaurants SET in_city = NOT in_city WHERE in_city <> ${inside}`);
}
