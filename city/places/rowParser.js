import { hash } from 'node:crypto';
import { isWithin } from '@kinbite/rules/geo';
import { keysOf } from '@kinbite/server/features/catalogue/identity.js';
import { getAddressAndArea } from './address.js';
import { findColumns, requireColumns } from './columns.js';
import { createFieldParser } from './fields.js';
import { foodOf } from './food.js';
import { createGarbledTextError, isGarbled } from './garbled.js';
import { impliedCrs, isDegrees, isProjectedCrs, parseCoordinate, unprojector } from './position.js';
import { isClosed, isOtherTrade } from './trades.js';

const OSM_ID = /^(node|way|relation)\/\d+$/;
const NONZERO_DIGIT = /[1-9]/;

const nameOf = ({ name: [name = ''], branch: [branch = ''] }) => (name.includes(branch) ? name : `${name} ${branch}`);

/** OpenStreetMap's ids are the same in every file. Any other may be missing or reused, so it is only part of ours. */
function providerIdOf({ sourceId, keys, lat, lng }) {
  if (OSM_ID.test(sourceId)) return `osm:${sourceId}`;
  const identity = [sourceId, keys.name, keys.address ?? [lat, lng]].join('|');
  return `file:${hash('sha256', identity, 'base64url').slice(0, 22)}`;
}

/**
 * Returns a function from a row of `table` to `{place, problem}`. A row to skip has a `problem`: `{reason, value}`,
 * where `value` is the offending text or `[x, y]`.
 */
export function createRowParser(table, options) {
  const { headings, hasGeometry, surroundings } = table;
  const { city, column: columnOverrides, numberFirst } = options;
  const garbledHeading = headings.find(isGarbled);
  if (garbledHeading) throw createGarbledTextError('the header', garbledHeading);
  const columns = findColumns(headings, columnOverrides);
  requireColumns(columns, table, columnOverrides);

  const parseFields = createFieldParser(columns);
  const crs = options.crs ?? (hasGeometry ? table.crs : impliedCrs(headings[columns.lng[0]]));
  const toPosition = unprojector(crs);
  const isProjected = Boolean(crs) && isProjectedCrs(crs);

  function findRowProblem(fields, cells) {
    if (cells.slice(headings.length).some((cell) => cell.trim())) return { reason: 'tooManyCells' };
    if (isClosed(fields)) return { reason: 'closed' };
    if (isOtherTrade(fields, columns.sector.length > 0)) return { reason: 'otherTrade' };
    if (fields.name.length === 0) return { reason: 'noName' };
  }

  function findPositionProblem(position, [x, y], value) {
    if (!position) {
      const isMissing = !NONZERO_DIGIT.test(value[0]) || !NONZERO_DIGIT.test(value[1]);
      return { reason: isMissing ? 'noPosition' : 'invalidPosition', value };
    }
    if (isWithin(city.bounds, position)) return undefined;
    if (isWithin(city.bounds, toPosition([y, x]))) return { reason: 'swapped', value };
    if (!isDegrees(position)) return { reason: 'projected', value };
    return { reason: Math.abs(position.lat) > 90 ? 'swapped' : 'outside', value };
  }

  return ({ cells, point = [] }) => {
    const rawCoordinates = hasGeometry ? point : [cells[columns.lng[0]] ?? '', cells[columns.lat[0]] ?? ''];
    const coordinates = hasGeometry ? point : rawCoordinates.map((text) => parseCoordinate(text, { isProjected }));
    const position = toPosition(coordinates);
    const { fields, problem: textProblem } = parseFields(cells);
    const problem =
      textProblem ?? findRowProblem(fields, cells) ?? findPositionProblem(position, coordinates, rawCoordinates);
    if (problem?.reason === 'otherTrade') return { problem };

    // A skipped row still needs its identity, to be matched to a stored place.
    const { address, area } = getAddressAndArea(fields, { nearby: position && surroundings?.(position), numberFirst });
    const { category, menuKeywords } = problem ? {} : foodOf(fields);
    const { lat, lng } = position ?? {};
    const place = { sourceId: fields.id[0], name: nameOf(fields), category, menuKeywords, address, area, lat, lng };
    place.keys = keysOf(place);
    place.providerId = providerIdOf(place);
    return { place, problem };
  };
}
