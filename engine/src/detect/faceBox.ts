import type { Box, Size } from '../types';
import type { Sighting } from './requests';
import { MIN_FACE_HEIGHT } from './selectFaces';

// The model draws a square from brow to chin. These are in its sides.
export const FACE_HEIGHT = 1.22;
const FACE_WIDTH = 0.94;
const CENTRE_RISE = 0.11;
/** In photo pixels. The square comes out a little tight on the smallest faces. */
const ALLOWANCE = 3;

/** The upright box around the face's oval, hairline to chin, however the head is turned. */
export function faceBox({ x, y, size, angle }: Sighting, photo: Size): Box {
  const side = size + ALLOWANCE;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const width = side * Math.hypot(FACE_WIDTH * cos, FACE_HEIGHT * sin);
  // The floor on a box's height must not drop a face that is long enough but lies sideways.
  const least = Math.min(side * FACE_HEIGHT, MIN_FACE_HEIGHT);
  const height = Math.max(least, side * Math.hypot(FACE_WIDTH * sin, FACE_HEIGHT * cos));
  return {
    x: (x + CENTRE_RISE * side * sin - width / 2) / photo.width,
    y: (y - CENTRE_RISE * side * cos - height / 2) / photo.height,
    w: width / photo.width,
    h: height / photo.height,
  };
}
