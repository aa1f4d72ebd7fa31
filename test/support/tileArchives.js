import { openAsBlob } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { tilesCovering } from '@kinbite/city/map/tileGrid.js';
import { VectorTile } from '@mapbox/vector-tile';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import sqlite from 'node-sqlite3-wasm';
import { PbfReader } from 'pbf';
import { FileSource, PMTiles } from 'pmtiles';

/** Writes an MBTiles file that covers `bounds`. `layers` holds the GeoJSON features of each layer. */
export function writeMbtiles(file, { bounds, layers, metadata }) {
  const db = new sqlite.Database(file);
  db.exec(
    'BEGIN; CREATE TABLE metadata (name, value); CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)',
  );
  for (const row of Object.entries({ format: 'pbf', bounds: Object.values(bounds).join(), ...metadata })) {
    db.run('INSERT INTO metadata VALUES (?, ?)', row);
  }
  for (const { z, x, y } of tilesCovering(bounds)) {
    const clipToTile = (features) => new GeoJSONVT({ type: 'FeatureCollection', features }).getTile(z, x, y);
    const tile = Object.entries(layers).map(([name, features]) => [name, clipToTile(features) ?? { features: [] }]);
    const bytes = gzipSync(fromGeojsonVt(Object.fromEntries(tile), { version: 2, extent: 4096 }));
    db.run('INSERT INTO tiles VALUES (?, ?, ?, ?)', [z, x, 2 ** z - 1 - y, bytes]);
  }
  db.exec('COMMIT');
  db.close();
}

/** Returns the GeoJSON features of the maximum-zoom tiles that cover `bounds`, each with its `layer` name. */
export async function readPmtilesFeatures(file, bounds) {
  const archive = new PMTiles(new FileSource(new File([await openAsBlob(file)], file)));
  const { maxZoom } = await archive.getHeader();
  const features = [];
  for (const { z, x, y } of tilesCovering(bounds)) {
    const tile = z === maxZoom && (await archive.getZxy(z, x, y));
    if (!tile) continue;
    for (const layer of Object.values(new VectorTile(new PbfReader(tile.data)).layers)) {
      for (let index = 0; index < layer.length; index++) {
        features.push({ ...layer.feature(index).toGeoJSON(x, y, z), layer: layer.name });
      }
    }
  }
  return features;
}
