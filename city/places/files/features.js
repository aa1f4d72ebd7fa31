import { json } from 'node:stream/consumers';
import { center } from '@turf/center';
import osmToGeoJson from 'osm2geojson-lite';
import { findColumns } from '../columns.js';
import { SetupError } from '@kinbite/server/setupError.js';
import { surroundingsOf } from '../surroundings.js';
import { openText } from './text.js';

const textOf = (value) => (Array.isArray(value) ? value.join(';') : String(value ?? ''));

// osmium's --attributes=type,id writes the two halves of OpenStreetMap's id apart.
const idOf = ({ id, properties }) => (properties?.['@type'] ? `${properties['@type']}/${properties['@id']}` : id);

function getCentrePoint(geometry) {
  try {
    return (geometry.type === 'Point' ? geometry : center(geometry).geometry).coordinates.map(Number);
  } catch {
    // A null or malformed geometry invalidates only its row.
    return undefined;
  }
}

/** Makes a table of GeoJSON features, whose properties are its columns. */
export function tableFromFeatures({ features, crs }, chosen) {
  const things = features.map((feature) => ({
    tags: { ...feature.properties, id: feature.properties?.id ?? idOf(feature) },
    point: getCentrePoint(feature.geometry),
  }));
  const headings = [...new Set(['id', ...things.flatMap(({ tags }) => Object.keys(tags))])];
  const used = new Set(Object.values(findColumns(headings, chosen)).flat());

  function* rows() {
    for (const [index, { tags, point }] of things.entries()) {
      const cells = [];
      for (const column of used) cells[column] = textOf(tags[headings[column]]);
      yield { label: `${index + 1}`, cells, point };
    }
  }
  return {
    headings,
    rows: rows(),
    hasGeometry: true,
    crs: crs?.properties?.name,
    surroundings: surroundingsOf(things),
  };
}

function featuresOfOverpass({ elements, remark }) {
  if (remark?.includes('error')) throw new SetupError(`Overpass did not finish this answer: ${remark}`);
  // The library drops the ways and relations for which `out center` gives a centre and no outline.
  const centred = elements
    .filter((element) => element.center)
    .map(({ type, id, tags, center }) => ({
      id: `${type}/${id}`,
      properties: tags,
      geometry: { type: 'Point', coordinates: [center.lon, center.lat] },
    }));
  const others = { elements: elements.filter((element) => !element.center) };
  const { features } = osmToGeoJson(others, { completeFeature: true, renderTagged: true, excludeWay: false });
  return { features: [...features, ...centred] };
}

export async function readFeatures(file, { encoding, column }) {
  const content = await json(openText(file, encoding));
  const collection = Array.isArray(content?.elements) ? featuresOfOverpass(content) : content;
  if (!Array.isArray(collection?.features)) {
    throw new SetupError('The file is neither a GeoJSON FeatureCollection nor an Overpass answer.');
  }
  return [tableFromFeatures(collection, column)];
}
