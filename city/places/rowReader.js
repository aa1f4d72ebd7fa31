import { hash } from 'node:crypto';
import { isWithin } from '@kinbite/rules/geo';
import { addressKey, nameKey } from '@kinbite/server/features/catalogue/identity.js';
import { FIELDS, findColumns, requireColumns } from './columns.js';
import { foodOf } from './food.js';
import { garbledFile, isGarbled } from './garbled.js';
import { impliedCrs, isDegrees, readCoordinate, unprojector } from './position.js';
import { isClosed, isOtherTrade } from './trades.js';
import { whereaboutsOf } from './whereabouts.js';

const LONGEST_TEXT = 300;
const NO_VALUE = /^(|[-–—]|null|none|nan|#?n\/a|\\N|없음)$/i;
const OSM_ID = /^(node|way|relation)\/\d+$/;

function fieldsOf(cells, columns) {
  const fields = {};
  for (const field of FIELDS) {
    fields[field] = columns[field]
      .map((index) => cells[index] ?? '')
      .map((text) => (field === 'menu' ? text.replaceAll('\n', ';') : text))
      .map((text) => text.replaceAll('\u200b', '').replace(/\s+/g, ' ').trim().normalize())
      .filter((text) => !NO_VALUE.test(text) && text !== 'NA');
  }
  return fields;
}

const nameOf = ({ name: [name = ''], branch: [branch = ''] }) => (name.includes(branch) ? name : `${name} ${branch}`);

/** OpenStreetMap's ids are the same in every file. Any other may be missing or reused, so it is only part of ours. */
function providerIdOf({ sourceId, name, address, lat, lng }) {
  if (OSM_ID.test(sourceId)) return `osm:${sourceId}`;
  const identity = [sourceId, nameKey(name), addressKey(address) ?? [lat, lng]].join('|');
  return `file:${hash('sha256', identity, 'base64url').slice(0, 22)}`;
}

function faultOfPosition(position, bounds) {
  if (!position) return 'noPosition';
  if (isWithin(bounds, position)) return undefined;
  return isDegrees(position) ? 'outside' : 'projected';
}

/** Makes a function from a table's row to `{place, skip}`, where `skip` is the reason not to list the place. */
export function rowReader(table, { city, column, crs, numberFirst }) {
  const { headings, hasGeometry, surroundings } = table;
  if (headings.some(isGarbled)) throw garbledFile('the header');
  const columns = findColumns(headings, column);
  requireColumns(columns, table, column);
  const positionOf = unprojector(crs ?? (hasGeometry ? table.crs : impliedCrs(headings[columns.lng[0]])));

  function reasonToSkip({ fields, cells, point, position }) {
    const texts = Object.values(fields).flat();
    if (texts.some(isGarbled)) return 'garbled';
    if (cells.slice(headings.length).some((cell) => cell.trim())) return 'tooManyCells';
    if (isClosed(fields)) return 'closed';
    if (isOtherTrade(fields, columns.sector.length > 0)) return 'otherTrade';
    if (fields.name.length === 0) return 'noName';
    if (texts.some((text) => text.length > LONGEST_TEXT && !fields.menu.includes(text))) return 'tooLong';
    const fault = faultOfPosition(position, city.bounds);
    return fault === 'outside' && !faultOfPosition(positionOf([point[1], point[0]]), city.bounds) ? 'swapped' : fault;
  }

  return ({ cells, point = [] }) => {
    const fields = fieldsOf(cells, columns);
    if (!hasGeometry) point = [columns.lng, columns.lat].map(([index]) => readCoordinate(cells[index] ?? ''));
    const position = positionOf(point);
    const skip = reasonToSkip({ fields, cells, point, position });
    if (skip === 'otherTrade') return { skip };

    // Even a row that cannot be listed may tell which known place it means.
    const legible =
      skip === 'garbled'
        ? fieldsOf(
            cells.map((cell) => (isGarbled(cell) ? '' : cell)),
            columns,
          )
        : fields;
    const place = {
      sourceId: legible.id[0],
      name: nameOf(legible),
      ...(!skip && foodOf(legible)),
      ...whereaboutsOf(legible, { nearby: position && surroundings?.(position), numberFirst }),
      ...position,
    };
    return { skip, place: { providerId: providerIdOf(place), ...place } };
  };
}
