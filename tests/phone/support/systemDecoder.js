// A decoder at its least helpful: it converts any profile to sRGB, and hides damage. It prints the
// size as two 32-bit numbers and then, unless asked for `size` only, RGBA at the given long edge.
const { readFileSync } = require('node:fs');
const sharp = require('sharp');

const writeSize = ({ width, height }) =>
  process.stdout.write(new Uint8Array(Int32Array.of(width, height).buffer));

function premultiply(rgba) {
  for (let at = 0; at < rgba.length; at += 1) {
    rgba[at] = at % 4 === 3 ? rgba[at] : Math.round((rgba[at] * rgba[at | 3]) / 255);
  }
  return rgba;
}

async function main(request) {
  const image = sharp(readFileSync(process.env.PHONE_PHOTO), { failOn: 'none' });
  if (request === 'size') {
    return writeSize(await image.metadata());
  }
  const longEdge = Number(request);
  if (longEdge) {
    image.resize(longEdge, longEdge, { fit: 'inside' });
  }
  const { data, info } = await image
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  writeSize(info);
  process.stdout.write(longEdge ? premultiply(data) : data);
}

main(process.argv[2]).catch(() => (process.exitCode = 1));
