import { randomUUID } from 'node:crypto';
import { closeSync, fsyncSync, openSync, unlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, crc32, createDeflate, deflateSync } from 'node:zlib';
import type { HostOutput } from '../host';
import { hostFailure } from '../photoError';
import { chunkParts, PNG_END } from '../png/chunks';
import type { WasmCore } from './wasmCore';

type Bands = Iterable<Uint8Array>;
type Take = (piece: Uint8Array) => void;

// Filtered photo rows hold few repeats but runs, so looking for others costs time and gains little.
const SAVE_DEFLATE = { strategy: constants.Z_RLE, level: 1, memLevel: 9, chunkSize: 1 << 18 };

/** Deflate reads a band later, by when the core may have moved its memory. */
function* copied(bands: Bands) {
  let copy = new Uint8Array();
  for (const band of bands) {
    copy = copy.length === band.length ? copy : new Uint8Array(band.length);
    copy.set(band);
    yield copy;
  }
}

// With no room to queue, the stream finishes one band before the next overwrites it.
const ONE_AT_A_TIME = { writableHighWaterMark: 1 };

const compress = (bands: Bands, take: Take) =>
  pipeline(copied(bands), createDeflate({ ...SAVE_DEFLATE, ...ONE_AT_A_TIME }), async pieces => {
    for await (const piece of pieces) {
      take(piece);
    }
  });

/** A preview is one band, and one call here costs less than a stream's turns. */
function store(bands: Bands, take: Take) {
  for (const rows of bands) {
    take(deflateSync(rows, { level: 0, chunkSize: rows.length + 1024 }));
  }
}

function asHostFailure(error: unknown) {
  const { code, syscall } = error as NodeJS.ErrnoException;
  const isFull = code === 'ENOSPC' || code === 'EDQUOT';
  return syscall ? hostFailure(isFull ? 'disk-full' : 'write-failed') : error;
}

function remove(path: string) {
  try {
    unlinkSync(path);
  } catch {
    // It was never made or has been moved into place, and no caller could do more.
  }
}

export const nodeOutput = (core: WasmCore, folder: string): HostOutput => ({
  async writePng(photo, request, onProgress) {
    // Not .png, so that a killed process leaves nothing that looks like a photo.
    const path = join(folder, `likeness-${randomUUID()}.part`);
    try {
      const file = openSync(path, 'wx');
      try {
        const write: Take = bytes => writeFileSync(file, bytes);
        write(new Uint8Array(request.head));
        const bands = core.bands(photo, request.drawing, onProgress);
        await (request.compress ? compress : store)(bands, piece =>
          chunkParts('IDAT', piece, crc32).forEach(write),
        );
        write(PNG_END);
        if (request.compress) {
          fsyncSync(file);
        }
      } finally {
        closeSync(file);
      }
      return path;
    } catch (error) {
      remove(path);
      throw asHostFailure(error);
    }
  },
  removeFile: async path => remove(path),
});
