import { open, readFile, stat } from 'node:fs/promises';
import sharp from 'sharp';
import type { DecodeRequest, HostInput } from '../host';
import { keepsItsColourSpace, type Format } from '../open/header';
import { unsupported } from '../open/refusals';
import { hostFailure } from '../photoError';
import { freeMemory } from './nodeMemory';
import type { WasmCore } from './wasmCore';

const FORMATS: Format[] = ['JPEG', 'PNG', 'WebP', 'TIFF', 'GIF', 'AVIF'];
// A thread that can't start has found no room for its stack.
const OUT_OF_MEMORY = /memory|alloc|thread/i;

// Its cache would hold on to decoded photos, and answer for a file that has since changed.
sharp.cache(false);

function fileFailure({ code }: NodeJS.ErrnoException): never {
  throw hostFailure(code === 'ENOENT' || code === 'ENOTDIR' ? 'missing' : 'unreadable');
}

async function readRange(path: string, offset: number, length: number) {
  const file = await open(path);
  try {
    const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
    return buffer.buffer.slice(0, bytesRead);
  } finally {
    await file.close();
  }
}

async function decodePixels({ uri, header, longEdge }: DecodeRequest) {
  // libvips would take the end of "scan [2]" for options.
  const input = uri.endsWith(']') ? await readFile(uri) : uri;
  const image = sharp(input, {
    ignoreIcc: keepsItsColourSpace(header),
    // Cameras write harmless oddities that count as warnings.
    failOn: 'error',
  });
  if (longEdge) {
    image.resize(longEdge, longEdge, { fit: 'inside' });
  }
  // sharp's grey output drops alpha and takes 16 bits down inexactly. The core folds RGB back.
  const isPlainGrey =
    header.model === 'grey' && header.depth <= 8 && !(await image.metadata()).hasAlpha;
  const warnings: string[] = [];
  const pixels = await image
    .on('warning', warning => warnings.push(warning))
    .toColourspace(isPlainGrey ? 'b-w' : 'srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  // Short of memory, libvips can skip parts of the picture and only warn of it.
  const shortage = warnings.find(warning => OUT_OF_MEMORY.test(warning.replaceAll(uri, '')));
  if (shortage) {
    throw new Error(shortage);
  }
  return pixels;
}

export const nodeInput = (core: WasmCore): HostInput => ({
  formats: async () => FORMATS,
  freeMemory,

  async fileSize(uri) {
    const file = await stat(uri).catch(fileFailure);
    if (!file.isFile()) {
      throw unsupported(file.isDirectory() ? 'a folder' : 'not a plain file', 'Name each photo.');
    }
    return file.size;
  },

  readFile: (uri, offset, length) => readRange(uri, offset, length).catch(fileFailure),

  async decode(request) {
    const { data, info } = await decodePixels(request).catch(({ message }: Error) => {
      const cause = message.replaceAll(request.uri, '');
      throw hostFailure(OUT_OF_MEMORY.test(cause) ? 'out-of-memory' : 'damaged');
    });
    // libheif always makes the turn itself.
    const orientation = request.header.format === 'AVIF' ? 1 : request.orientation;
    return core.adopt({ ...info, bytes: data, orientation }, request.colour);
  },
});
