import { buf } from 'crc-32';
import { strToU8, zlibSync } from 'fflate';
import type { Size } from '../types';

type Bytes = Uint8Array<ArrayBuffer>;
type Crc32 = (bytes: Uint8Array, soFar?: number) => number;

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const COLOUR_TYPE_BY_CHANNELS: Record<number, number> = { 1: 0, 2: 4, 3: 2, 4: 6 };

const bigEndian = (value: number) => Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);

function joined(parts: Uint8Array[]): Bytes {
  const whole = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/** A chunk in pieces, so that a large body is not copied. A host may have a faster `crc32`. */
export function chunkParts<Body extends Uint8Array>(type: string, body: Body, crc32: Crc32 = buf) {
  const name = strToU8(type, true) as Bytes;
  return [bigEndian(body.length), name, body, bigEndian(crc32(body, crc32(name)))];
}

export const pngChunk = (type: string, body: Uint8Array) => joined(chunkParts(type, body));

// The name is followed by its terminator and by the number of the deflate method, also 0.
export const profileChunk = (profile: Uint8Array) =>
  pngChunk('iCCP', joined([strToU8('ICC profile\0\0', true), zlibSync(profile)]));

/** An 8-bit PNG up to its first IDAT chunk. */
export function pngHead({ width, height }: Size, channels: number, chunks: Uint8Array[]) {
  const format = Uint8Array.of(8, COLOUR_TYPE_BY_CHANNELS[channels], 0, 0, 0);
  const header = pngChunk('IHDR', joined([bigEndian(width), bigEndian(height), format]));
  return joined([SIGNATURE, header, ...chunks]).buffer;
}

export const PNG_END = pngChunk('IEND', new Uint8Array());
