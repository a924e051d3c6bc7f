import { readFile, stat } from 'node:fs/promises';
import { freemem } from 'node:os';
import sharp from 'sharp';
import type { HostInput } from '../host';
import type { WasmCore } from './wasmCore';

export const nodeInput = (core: WasmCore): HostInput => ({
  formats: async () => ['JPEG', 'PNG', 'WebP', 'TIFF', 'GIF', 'AVIF'],
  freeMemory: async () => freemem(),
  fileSize: async uri => (await stat(uri)).size,
  readFile: async (uri, offset, length) =>
    new Uint8Array((await readFile(uri)).subarray(offset, offset + length)).buffer,
  async decode({ uri, orientation, colour }) {
    const image = sharp(uri, { ignoreIcc: true });
    const space = (await image.metadata()).channels === 1 ? 'b-w' : 'srgb';
    const { data, info } = await image
      .toColourspace(space)
      .raw()
      .toBuffer({ resolveWithObject: true });
    return core.adopt({ ...info, bytes: data, orientation }, colour);
  },
});
