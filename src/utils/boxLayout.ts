// Where each face's outline, touch target and number go on the whole photo.
import type { Box, Region, Size } from 'likeness-engine';
import { TOUCH_TARGET } from '../config/theme';
import { clamp } from './views';

/** The outline stands off the face, clear of the sharpened area. */
const STAND_OFF = 1.25;
/** With up to this many faces, a number is shown even where it finds no free place. */
const FEW_FACES = 9;
const DIGIT_WIDTH = 0.45;

export interface BoxLayout {
  outline: Region;
  target: Region;
  number: Region;
  /** The number would cover another, or a face, so it shows only while its face is selected. */
  isCrowded: boolean;
}

const centred = (x: number, y: number, width: number, height: number): Region => ({
  left: x - width / 2,
  top: y - height / 2,
  width,
  height,
});

const touches = (a: Region, b: Region) =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

export function layOutBoxes(boxes: Box[], frame: Size, numberHeight: number): BoxLayout[] {
  const faces = boxes.map(({ x, y, w, h }) => ({
    x: (x + w / 2) * frame.width,
    y: (y + h / 2) * frame.height,
    width: w * frame.width,
    height: h * frame.height,
  }));
  const taken = faces.map(({ x, y, width, height }) => centred(x, y, width, height));

  return faces.map((face, position) => {
    const { x, y } = face;
    const outline = centred(x, y, face.width * STAND_OFF, face.height * STAND_OFF);
    // In a crowd a target shrinks so as not to cover its neighbour's. The strip's are full size.
    const distances = faces
      .filter(other => other !== face)
      .map(other => Math.max(Math.abs(other.x - x), Math.abs(other.y - y)));
    const reach = Math.min(TOUCH_TARGET, ...distances);
    const target = centred(x, y, Math.max(face.width, reach), Math.max(face.height, reach));

    const width = numberHeight * (1 + DIGIT_WIDTH * (String(position + 1).length - 1));
    const places = [outline.top + outline.height + 1, outline.top - numberHeight - 1].map(top => ({
      left: clamp(x - width / 2, 0, frame.width - width),
      top: clamp(top, 0, frame.height - numberHeight),
      width,
      height: numberHeight,
    }));
    const free = places.find(place => !taken.some(other => touches(place, other)));
    if (free) {
      taken.push(free);
    }
    const isCrowded = !free && faces.length > FEW_FACES;
    return { outline, target, number: free ?? places[0], isCrowded };
  });
}
