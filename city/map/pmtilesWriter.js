import { gzipSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import { ZOOMS } from './tileGrid.js';

// The layout is version 3 of https://github.com/protomaps/PMTiles, whose JavaScript library only reads.
const HEADER_BYTES = 127;
const CLUSTERED = 1;

function directoryOf(entries) {
  const numbers = [
    entries.length,
    ...entries.map(({ id }, index) => id - (entries[index - 1]?.id ?? 0)),
    ...entries.map(() => 1), // Each entry stands for one tile,
    ...entries.map(({ bytes }) => bytes.length),
    ...entries.map((_, index) => (index === 0 ? 1 : 0)), // which starts where the one before it ends.
  ];
  const writer = new PbfWriter();
  for (const number of numbers) writer.writeVarint(number);
  return gzipSync(writer.finish());
}

function headerOf(sections, tileCount, { bounds, centre }) {
  const header = Buffer.alloc(HEADER_BYTES);
  let at = header.write('PMTiles\x03');
  const putCounts = (...counts) => counts.forEach((count) => (at = header.writeBigUInt64LE(BigInt(count), at)));
  const putBytes = (...bytes) => bytes.forEach((byte) => (at = header.writeUInt8(byte, at)));
  const putDegrees = (...angles) => angles.forEach((angle) => (at = header.writeInt32LE(Math.round(angle * 1e7), at)));

  let sectionStart = HEADER_BYTES;
  for (const { length } of sections) {
    putCounts(sectionStart, length);
    sectionStart += length;
  }
  putCounts(tileCount, tileCount, tileCount);
  putBytes(CLUSTERED, Compression.Gzip, Compression.Gzip, TileType.Mvt, ZOOMS.min, ZOOMS.max);
  putDegrees(bounds.west, bounds.south, bounds.east, bounds.north);
  putBytes(ZOOMS.max);
  putDegrees(centre.lng, centre.lat);
  return header;
}

/** Packs vector tiles, each `{z, x, y, bytes}`. A city has few enough for the root directory to list them all. */
export function pmtilesOf(tiles, city, metadata) {
  const entries = tiles
    .map(({ z, x, y, bytes }) => ({ id: zxyToTileId(z, x, y), bytes: gzipSync(bytes) }))
    .sort((one, other) => one.id - other.id);
  const leafDirectories = Buffer.alloc(0);
  const tileData = Buffer.concat(entries.map(({ bytes }) => bytes));
  const sections = [directoryOf(entries), gzipSync(JSON.stringify(metadata)), leafDirectories, tileData];
  return Buffer.concat([headerOf(sections, entries.length, city), ...sections]);
}
