// Writers for what sharp can't make. They share no code with the engine's readers.
import { buf as crc32 } from 'crc-32';
import { deflateSync } from 'node:zlib';

export const bytes = (...parts) =>
  Buffer.concat(
    parts.map(part => Buffer.from(part, typeof part === 'string' ? 'latin1' : undefined)),
  );
export const be16 = (...values) => values.flatMap(value => [(value >> 8) & 255, value & 255]);
export const be32 = (...values) => values.flatMap(value => be16(value >> 16, value));
const le32 = (...values) => values.flatMap(value => be32(value).reverse());

export function pngChunk(type, ...body) {
  const typed = bytes(type, ...body);
  return bytes(be32(typed.length - 4), typed, be32(crc32(typed)));
}

export const withChunk = (png, chunk, at = 33) =>
  bytes(png.subarray(0, at), chunk, png.subarray(at));
export const profileChunk = profile => pngChunk('iCCP', 'icc\0\0', deflateSync(profile));

/** One-bit black, so that any size takes a few bytes. `rows` may fall short of the height. */
export const blackPng = (width, height, rows = height) =>
  bytes(
    '\x89PNG\r\n\x1a\n',
    pngChunk('IHDR', be32(width, height), [1, 0, 0, 0, 0]),
    pngChunk('IDAT', deflateSync(Buffer.alloc((Math.ceil(width / 8) + 1) * rows))),
    pngChunk('IEND'),
  );

export function withSegment(jpeg, marker, ...body) {
  const joined = bytes(...body);
  return bytes(
    jpeg.subarray(0, 2),
    [0xff, marker],
    be16(joined.length + 2),
    joined,
    jpeg.subarray(2),
  );
}

/** The segments end up in reverse order, which their numbers must put right. */
export function withJpegProfile(jpeg, profile, count = 1) {
  const size = Math.ceil(profile.length / count);
  return Array.from({ length: count }, (_, index) => index).reduce(
    (file, index) =>
      withSegment(
        file,
        0xe2,
        'ICC_PROFILE\0',
        [index + 1, count],
        profile.subarray(index * size, (index + 1) * size),
      ),
    jpeg,
  );
}

/** A big-endian TIFF structure. Values are a number, a list of shorts, or a Buffer. */
export function tiff(tags, pixels = Buffer.alloc(0)) {
  const tableAt = 8 + pixels.length + (pixels.length % 2);
  const entries = Object.entries(tags);
  let extra = Buffer.alloc(0);
  const table = entries.map(([tag, value]) => {
    const list = typeof value === 'number' ? [value] : value;
    const [type, body] = Buffer.isBuffer(list)
      ? [7, list]
      : list[0] > 0xffff
        ? [4, bytes(be32(...list))]
        : [3, bytes(be16(...list))];
    const at = tableAt + 6 + 12 * entries.length + extra.length;
    extra = body.length > 4 ? bytes(extra, body) : extra;
    const field = body.length > 4 ? be32(at) : bytes(body, be32(0)).subarray(0, 4);
    return bytes(be16(Number(tag), type), be32(list.length), field);
  });
  const padding = Buffer.alloc(pixels.length % 2);
  return bytes(
    'MM\0*',
    be32(tableAt),
    pixels,
    padding,
    be16(entries.length),
    ...table,
    be32(0),
    extra,
  );
}

/** An uncompressed scan, with low bytes that differ from the high ones. */
export function tiff16({ data, width, height, channels }, more = {}) {
  const pixels = Buffer.alloc(data.length * 2);
  data.forEach((code, index) => pixels.set([code, code ^ 0x55], index * 2));
  const depths = Array(channels).fill(16);
  const layout = { 256: width, 257: height, 258: depths, 262: channels > 1 ? 2 : 1, 277: channels };
  return tiff({ ...layout, 273: 8, 278: height, 279: pixels.length, ...more }, pixels);
}

export function bmp({ data, width, height }) {
  const stride = Math.ceil((width * 3) / 4) * 4;
  const rows = Buffer.alloc(stride * height);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const at = (height - 1 - Math.floor(pixel / width)) * stride + (pixel % width) * 3;
    rows.set([data[pixel * 3 + 2], data[pixel * 3 + 1], data[pixel * 3]], at);
  }
  const info = le32(40, width, height, 1 + (24 << 16), 0, rows.length, 0, 0, 0, 0);
  return bytes('BM', le32(54 + rows.length, 0, 54), info, rows);
}

export function box(type, ...body) {
  const joined = bytes(...body);
  return bytes(be32(joined.length + 8), type, joined);
}

/** Laid out as an iPhone's: a grid over a tile, with EXIF as an item. The tile is not real HEVC. */
export function heic({
  properties = [],
  tileProperties = [],
  exif = tiff({}),
  depth = 8,
  isGrey,
  tileBytes = 2000,
}) {
  const coding = Buffer.alloc(23);
  coding.set([isGrey ? 0xfc : 0xfd, 0xf8 + depth - 8], 16);
  const ofGrid = [box('ispe', be32(0, 4032, 3024)), ...properties];
  const ofTile = [box('ispe', be32(0, 512, 512)), box('hvcC', coding), ...tileProperties];
  const links = (id, list, first) =>
    bytes(
      be16(id),
      [list.length],
      list.map((_, at) => 0x80 + first + at),
    );
  const item = (id, type) => box('infe', be32(2 << 24), be16(id, 0), `${type}\0`);
  const content = bytes(be32(6), 'Exif\0\0', exif);
  const head = dataAt =>
    bytes(
      box('ftyp', 'heic', be32(0), 'mif1heic'),
      box(
        'meta',
        be32(0),
        box('pitm', be32(0), be16(2)),
        box('iinf', be32(0), be16(3), item(1, 'hvc1'), item(2, 'grid'), item(3, 'Exif')),
        box('iref', be32(0), box('dimg', be16(2, 1, 1)), box('cdsc', be16(3, 1, 2))),
        box(
          'iprp',
          box('ipco', ...ofTile, ...ofGrid),
          box('ipma', be32(0, 2), links(1, ofTile, 1), links(2, ofGrid, 1 + ofTile.length)),
        ),
        box(
          'iloc',
          be32(1 << 24),
          be16(0x4400, 2),
          bytes(be16(3, 0, 0, 1), be32(dataAt, content.length)),
          bytes(be16(1, 0, 0, 1), be32(dataAt + content.length, tileBytes)),
        ),
      ),
    );
  return bytes(head(head(0).length + 8), box('mdat', content, Buffer.alloc(tileBytes)));
}
