import { hash } from 'node:crypto';
import { isWithin } from '@kinbite/rules/geo';
import { keysOf } from '@kinbite/server/features/catalogue/identity.js';
import { findColumns, requireColumns } from './columns.js';
import { fieldReader } from './fields.js';
import { foodOf } from './food.js';
import { garbledFile, isGarbled } from './garbled.js';
import { impliedCrs, isDegrees, readCoordinate, unprojector } from './position.js';
import { isClosed, isOtherTrade } from './trades.js';
import { whereaboutsOf } from './whereabouts.js';

const OSM_ID = /^(node|way|relation)\/\d+$/;

const nameOf = ({ name: [name = ''], branch: [branch = ''] }) => (name.includes(branch) ? name : `${name} ${branch}`);

/** OpenStreetMap's ids are the same in every file. Any other may be missing or reused, so it is only part of ours. */
function providerIdOf({ sourceId, keys, lat, lng }) {
  if (OSM_ID.test(sourceId)) return `osm:${sourceId}`;
  const identity = [sourceId, keys.name, keys.address ?? [lat, lng]].join('|');
  return `file:${hash('sha256', identity, 'base64url').slice(0, 22)}`;
}

/** Makes a function from a table's row to `{place, skip}`, where `skip` is the reason not to list the place. */
export function rowReader(table, { city, column, crs, numberFirst }) {
  const { headings, hasGeometry, surroundings } = table;
  if (headings.some(isGarbled)) throw garbledFile('the header');
  const columns = findColumns(headings, column);
  requireColumns(columns, table, column);
  const fieldsOf = fieldReader(columns);
  const positionOf = unprojector(crs ?? (hasGeometry ? table.crs : impliedCrs(headings[columns.lng[0]])));
  const pointIn = (cells) => [columns.lng, columns.lat].map(([index]) => readCoordinate(cells[index] ?? ''));

  function faultOfRow(fields, cells) {
    if (cells.slice(headings.length).some((cell) => cell.trim())) return 'tooManyCells';
    if (isClosed(fields)) return 'closed';
    if (isOtherTrade(fields, columns.sector.length > 0)) return 'otherTrade';
    if (fields.name.length === 0) return 'noName';
  }

  function faultOfPosition(position, [x, y]) {
    if (!position) return 'noPosition';
    if (isWithin(city.bounds, position)) return undefined;
    if (isWithin(city.bounds, positionOf([y, x]))) return 'swapped';
    return isDegrees(position) ? 'outside' : 'projected';
  }

  return ({ cells, point = hasGeometry ? [] : pointIn(cells) }) => {
    const { fields, fault } = fieldsOf(cells);
    const position = positionOf(point);
    const skip = fault ?? faultOfRow(fields, cells) ?? faultOfPosition(position, point);
    if (skip === 'otherTrade') return { skip };

    // Even a row that cannot be listed may tell which known place it means.
    const { address, area } = whereaboutsOf(fields, { nearby: position && surroundings?.(position), numberFirst });
    const { category, menuKeywords } = skip ? {} : foodOf(fields);
    const { lat, lng } = position ?? {};
    const place = { sourceId: fields.id[0], name: nameOf(fields), category, menuKeywords, address, area, lat, lng };
    place.keys = keysOf(place);
    place.providerId = providerIdOf(place);
    return { skip, place };
  };
}
