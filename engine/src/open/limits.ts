import type { Size } from '../types';

export const MAX_FILE_BYTES = 300e6;
export const MAX_PIXELS = 250e6;
export const MAX_FULL_SIZE_PIXELS = 52e6;
export const REDUCED_LONG_EDGE = 4096;

/** The decoder's RGBA and the core's copy of it exist at the same time. */
const BYTES_PER_PIXEL = 8;
/** For finding faces, previews and saving. */
const WORKING_BYTES = 200e6;

export const canBeReduced = ({ width, height }: Size) =>
  Math.max(width, height) > REDUCED_LONG_EDGE;

export function fitsAtFullSize({ width, height }: Size, freeBytes: number) {
  const pixels = width * height;
  return pixels <= MAX_FULL_SIZE_PIXELS && pixels * BYTES_PER_PIXEL + WORKING_BYTES <= freeBytes;
}

export function reducedTo(longEdge: number, { width, height }: Size): Size {
  const scale = (edge: number) =>
    Math.max(1, Math.round((edge * longEdge) / Math.max(width, height)));
  return { width: scale(width), height: scale(height) };
}
