import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import AutoDetectDecoderStream from 'autodetect-decoder-stream';
import iconv from 'iconv-lite';

/** Joins streams so that a failure of any reaches whoever reads the last. */
export const chain = (...streams) => pipeline(...streams, () => {});

export const openBytes = (file) =>
  /\.gz$/i.test(file) ? chain(createReadStream(file), createGunzip()) : createReadStream(file);

export const openText = (file, encoding) =>
  chain(
    openBytes(file),
    encoding ? iconv.decodeStream(encoding) : new AutoDetectDecoderStream({ consumeSize: 65536, minConfidence: 0.9 }),
  );
