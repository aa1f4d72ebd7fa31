import sql from 'sql-template-tag';

const KERNEL_OFFSETS = [-4, -3, -2, -1, 0, 1, 2, 3, 4];

/** A place adds `weight` to the grid cell at each offset from its own. Integer weights keep the sums exact. */
const KERNEL = KERNEL_OFFSETS.flatMap((dx) =>
  KERNEL_OFFSETS.map((dy) => ({ dx, dy, weight: Math.round(100 / (1 + dx ** 2 + dy ** 2)) })),
);
const KERNEL_SUM = KERNEL.reduce((sum, { weight }) => sum + weight, 0);

/** Moves the density of the places in `ids` to their new positions. Call it before updating `ranked_places`. */
export const updateDensity = (tx, ids) =>
  tx.run(sql`
    WITH cell_change AS (
      SELECT grid_cell(lng) AS x, grid_cell(lat) AS y, sum(sign) AS place_count
      FROM (SELECT lat, lng, 1 AS sign FROM restaurants WHERE id = ANY (${ids})
            UNION ALL
            SELECT lat, lng, -1 FROM ranked_places WHERE id = ANY (${ids})) position
      GROUP BY x, y HAVING sum(sign) <> 0)
    INSERT INTO place_density AS cell (x, y, density)
    SELECT x + dx, y + dy, sum(place_count * weight)
    FROM cell_change, json_to_recordset(${JSON.stringify(KERNEL)}) AS kernel (dx int, dy int, weight int)
    GROUP BY 1, 2 ORDER BY 1, 2
    ON CONFLICT (x, y) DO UPDATE SET density = cell.density + excluded.density`);

/** A subquery for the approximate number of places in a bounding box. */
export const buildPlaceCountEstimate = ({ west, south, east, north }) =>
  sql`(
  SELECT coalesce(sum(density), 0) / ${KERNEL_SUM} FROM place_density
  WHERE x BETWEEN grid_cell(${west}) AND grid_cell(${east}) AND y BETWEEN grid_cell(${south}) AND grid_cell(${north}))`;
