import sharp from 'sharp';
import { fixture } from '../fixtures';

export const SIZE = { width: 481, height: 270 };

const rawOf = async image => {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels };
};
export const imageOf = ({ data, ...raw }) => sharp(data, { raw });

export async function cleanPixels() {
  const portrait = (name, width) =>
    sharp(fixture(name)).resize(width, SIZE.height).png().toBuffer();
  const pair = sharp({ create: { ...SIZE, channels: 3, background: 'black' } }).composite([
    { input: await portrait('collins.png', 260), left: 0, top: 0 },
    { input: await portrait('hopper.jpg', 221), left: 260, top: 0 },
  ]);
  return rawOf(pair.removeAlpha());
}

/** Where a stored pixel belongs in the upright photo, from the EXIF standard's table. */
const UPRIGHT_PLACE = {
  1: (x, y) => [x, y],
  2: (x, y, right) => [right - x, y],
  3: (x, y, right, bottom) => [right - x, bottom - y],
  4: (x, y, right, bottom) => [x, bottom - y],
  5: (x, y) => [y, x],
  6: (x, y, right) => [right - y, x],
  7: (x, y, right, bottom) => [right - y, bottom - x],
  8: (x, y, right, bottom) => [y, bottom - x],
};

export function storedAs(orientation, upright) {
  const { channels } = upright;
  const [width, height] =
    orientation > 4 ? [upright.height, upright.width] : [upright.width, upright.height];
  const data = Buffer.alloc(upright.data.length);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const stored = [pixel % width, Math.floor(pixel / width)];
    const [x, y] = UPRIGHT_PLACE[orientation](...stored, upright.width - 1, upright.height - 1);
    const from = (y * upright.width + x) * channels;
    upright.data.copy(data, pixel * channels, from, from + channels);
  }
  return { data, width, height, channels };
}

export const mapPixels = (from, channels, map) => {
  const data = Buffer.alloc(from.width * from.height * channels);
  for (let pixel = 0; pixel < from.width * from.height; pixel++) {
    const codes = from.data.subarray(pixel * from.channels, (pixel + 1) * from.channels);
    data.set(map(codes, pixel % from.width), pixel * channels);
  }
  return { ...from, channels, data };
};
export const greyOf = rgb => mapPixels(rgb, 1, ([r, g, b]) => [0.3 * r + 0.59 * g + 0.11 * b]);
export const yellowed = rgb =>
  mapPixels(greyOf(rgb), 3, ([grey]) => [85, 70, 50].map(base => base + 0.6 * grey));
/** Fades out at the left, over colours that premultiplying would lose. */
export const faded = pixels =>
  mapPixels(pixels, pixels.channels + 1, (codes, x) => [
    ...codes,
    Math.min(255, Math.max(0, x * 8 - 40)),
  ]);
export const greyAsRgb = rgb => mapPixels(greyOf(rgb), 3, ([grey]) => [grey, grey, grey]);

const inOwnSpace = pixels => imageOf(pixels).toColourspace(pixels.channels < 3 ? 'b-w' : 'srgb');
export const jpeg = (pixels, options) =>
  inOwnSpace(pixels)
    .jpeg({ quality: 92, ...options })
    .toBuffer();
export const png = (pixels, options) => inOwnSpace(pixels).png(options).toBuffer();
