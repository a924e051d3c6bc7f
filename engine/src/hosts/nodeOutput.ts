import { randomUUID } from 'node:crypto';
import { closeSync, fsyncSync, openSync, rmSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, crc32, createDeflate, deflateSync } from 'node:zlib';
import type { HostOutput } from '../host';
import { hostFailure } from '../photoError';
import { chunkParts, PNG_END } from '../png/chunks';
import type { WasmCore } from './wasmCore';

// Filtered photo rows hold few repeats but runs, so looking for others costs time and gains little.
const SAVE_DEFLATE = { strategy: constants.Z_RLE, level: 1, memLevel: 9, chunkSize: 1 << 20 };

/** Deflate reads a band later, by when the core may have moved its memory. */
function* copies(bands: Iterable<Uint8Array>) {
  for (const band of bands) {
    yield band.slice();
  }
}

function asHostFailure(error: unknown) {
  const { code, syscall } = error as NodeJS.ErrnoException;
  const isFull = code === 'ENOSPC' || code === 'EDQUOT';
  return syscall ? hostFailure(isFull ? 'disk-full' : 'write-failed') : error;
}

export function nodeOutput(core: WasmCore, folder: string): HostOutput {
  return {
    async writePng(photo, { drawing, head, compress }, onProgress) {
      // Not .png, so that a killed process leaves nothing that looks like a photo.
      const path = join(folder, `likeness-${randomUUID()}.part`);
      let file: number | undefined;
      const write = (bytes: Uint8Array) => writeFileSync(file!, bytes);
      const writeData = (bytes: Uint8Array) => chunkParts('IDAT', bytes, crc32).forEach(write);
      try {
        file = openSync(path, 'wx');
        write(new Uint8Array(head));
        const bands = copies(core.bands(photo, drawing, onProgress));
        if (compress) {
          await pipeline(bands, createDeflate(SAVE_DEFLATE), async pieces => {
            for await (const piece of pieces) {
              writeData(piece);
            }
          });
        } else {
          const rows = Buffer.concat([...bands]);
          writeData(deflateSync(rows, { level: 0, chunkSize: rows.length + 1024 }));
        }
        write(PNG_END);
        if (compress) {
          fsyncSync(file);
        }
        return path;
      } catch (error) {
        if (file !== undefined) {
          rmSync(path, { force: true });
        }
        throw asHostFailure(error);
      } finally {
        if (file !== undefined) {
          closeSync(file);
        }
      }
    },
    removeFile: path => rm(path, { force: true }),
  };
}
