import { buf as crc32 } from 'crc-32';
import { Unzlib } from 'fflate';
import { Bytes, joinBytes, unlessMalformed } from '../bytes';
import { readMetadata } from '../exif';
import type { Reading } from '../header';
import { MAX_BLOCK, type Source } from '../source';

const KEPT_CHUNKS = ['gAMA', 'cHRM', 'sRGB', 'cICP'];
const TEXT_CHUNKS = ['iTXt', 'tEXt', 'zTXt'];
const XMP_KEYWORD = 'XML:com.adobe.xmp\0';
const LAST_CHUNK = '\0\0\0\0IEND\xaeB`\x82';
const HAS_COLOUR = 2;
/** Length, type and checksum. */
const FRAME_BYTES = 12;
const TAIL_BYTES = 128 * 1024;
const INFLATE_STEP = 1024;

const bodyOf = (chunk: Bytes) => chunk.part(8, -4);
const isIntact = (chunk: Bytes) => crc32(chunk.part(4, -4).data) === chunk.i32(chunk.length - 4);

async function chunkAt(file: Source, at: number) {
  const start = await file.read(at, 8);
  const length = start.u32(0) + FRAME_BYTES;
  const read = async () => {
    const chunk = await unlessMalformed(() => file.read(at, length));
    return chunk && isIntact(chunk) ? chunk : undefined;
  };
  return { at, length, type: start.text(4, 4), read };
}

/** In steps, since a small chunk can inflate to gigabytes. */
function inflate(packed: Uint8Array) {
  const parts: Uint8Array[] = [];
  let length = 0;
  const inflater = new Unzlib(part => {
    parts.push(part);
    length += part.length;
  });
  try {
    for (let at = 0; at < packed.length && length <= MAX_BLOCK; at += INFLATE_STEP) {
      inflater.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
    }
  } catch {
    return undefined;
  }
  return length <= MAX_BLOCK ? joinBytes(parts) : undefined;
}

/** What follows a chunk's keyword and the byte that names its compression. */
const packedIn = (body: Bytes) => body.data.subarray(body.data.indexOf(0) + 2);

function xmpIn(chunk: Bytes) {
  const body = bodyOf(chunk);
  const text = chunk.has('zTXt', 4) ? inflate(packedIn(body)) : body.data;
  return text && new Bytes(text);
}

/** Some programs write EXIF after the pixels. Looking from the end saves reading through those. */
async function lateExifChunk(file: Source, pixelsAt: number) {
  const tailAt = Math.max(pixelsAt, file.size - TAIL_BYTES);
  const found = (await file.readUpTo(tailAt, TAIL_BYTES)).lastIndexOf('eXIf');
  return found < 0 ? undefined : chunkAt(file, tailAt + found - 4);
}

export async function readPng(file: Source): Promise<Reading> {
  const start = await file.read(8, 25);
  if (!start.has('IHDR', 4) || !isIntact(start)) {
    throw new RangeError('No image header');
  }
  const colourTags: number[] = [];
  const colourChunks = new Map<string, Uint8Array>();
  let profileChunk: Bytes | undefined;
  let xmp: Bytes | undefined;
  let exifChunk;

  let chunk = await chunkAt(file, 8);
  for (; chunk.type !== 'IDAT'; chunk = await chunkAt(file, chunk.at + chunk.length)) {
    const { at, length, type, read } = chunk;
    if (type === 'iCCP') {
      colourTags.push(at, length);
      profileChunk ??= await read();
    } else if (KEPT_CHUNKS.includes(type)) {
      colourTags.push(at, length);
      const whole = await read();
      if (whole && !colourChunks.has(type)) {
        colourChunks.set(type, whole.data.slice());
      }
    } else if (type === 'eXIf') {
      exifChunk ??= chunk;
    } else if (TEXT_CHUNKS.includes(type) && (await file.readUpTo(at + 8, 32)).has(XMP_KEYWORD)) {
      xmp ??= await read();
    }
  }
  if (profileChunk) {
    // A PNG may not hold both, and the profile wins.
    colourChunks.delete('sRGB');
  }
  exifChunk ??= await lateExifChunk(file, chunk.at);
  const exif = await exifChunk?.read();
  return {
    width: start.u32(8),
    height: start.u32(12),
    depth: start.u8(16),
    model: start.u8(17) & HAS_COLOUR ? 'rgb' : 'grey',
    ...(await readMetadata({ exif: exif && bodyOf(exif), xmp: xmp && xmpIn(xmp) })),
    profile: profileChunk && inflate(packedIn(bodyOf(profileChunk))),
    colourTags,
    colourChunks: [...colourChunks.values()],
    exifOffsets: exif && exifChunk ? [exifChunk.at + 8] : [],
    isWhole: () => file.hasMark(LAST_CHUNK, chunk.at + chunk.length),
  };
}
