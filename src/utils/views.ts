// Which part of a photo each picture shows, and at what size.
import type { Box, Region, Size, View } from 'likeness-engine';

const WHOLE_PHOTO_EDGE = 1200;
/** Bounds the cost of a move of the dial. A larger face's sharpening is wide enough to show. */
const CLOSE_UP_EDGE = 640;
const THUMBNAIL_EDGE = 160;
const CLOSE_UP_CONTEXT = 1.6;
const THUMBNAIL_CONTEXT = 1.3;
/** A close-up of fewer pixels than this is enlarged into a blur. */
const SMALLEST_CLOSE_UP = 120;

export const clamp = (value: number, low: number, high: number) =>
  Math.min(high, Math.max(low, value));

export function viewOf(region: Region, longEdge: number): View {
  const scale = Math.min(1, longEdge / Math.max(region.width, region.height));
  const reduce = (length: number) => Math.max(1, Math.round(length * scale));
  return { region, size: { width: reduce(region.width), height: reduce(region.height) } };
}

/** The smallest region of the frame's shape that holds `least`, centred on the box. */
function around(box: Box, photo: Size, least: Size, frame: Size): Region {
  const scale = Math.max(least.width / frame.width, least.height / frame.height);
  const width = clamp(Math.round(frame.width * scale), 1, photo.width);
  const height = clamp(Math.round(frame.height * scale), 1, photo.height);
  const left = Math.round((box.x + box.w / 2) * photo.width - width / 2);
  const top = Math.round((box.y + box.h / 2) * photo.height - height / 2);
  return {
    left: clamp(left, 0, photo.width - width),
    top: clamp(top, 0, photo.height - height),
    width,
    height,
  };
}

const grown = (box: Box, photo: Size, factor: number, smallest = 0): Size => ({
  width: Math.max(smallest, box.w * photo.width * factor),
  height: Math.max(smallest, box.h * photo.height * factor),
});

export const wholeView = ({ width, height }: Size) =>
  viewOf({ left: 0, top: 0, width, height }, WHOLE_PHOTO_EDGE);

export function closeUpView(box: Box, photo: Size, stage: Size) {
  const least = grown(box, photo, CLOSE_UP_CONTEXT, SMALLEST_CLOSE_UP);
  return viewOf(around(box, photo, least, stage), CLOSE_UP_EDGE);
}

export function thumbnailView(box: Box, photo: Size) {
  const square = { width: 1, height: 1 };
  return viewOf(around(box, photo, grown(box, photo, THUMBNAIL_CONTEXT), square), THUMBNAIL_EDGE);
}

/** The largest size of the picture's shape that fits the frame. */
export function fitInside(picture: Size, frame: Size): Size {
  const scale = Math.min(frame.width / picture.width, frame.height / picture.height);
  return { width: Math.floor(picture.width * scale), height: Math.floor(picture.height * scale) };
}
