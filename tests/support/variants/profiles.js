// ICC profiles, each with the colour space that its numbers stand for.
import { SRGB } from '../lab';
import { be16, be32, bytes } from './writers';

const fixed = values => be32(...values.map(value => Math.round(value * 65536)));
export const parametric = (kind, ...values) => bytes('para', be32(0), be16(kind, 0), fixed(values));
export const sampled = (...values) => bytes('curv', be32(0, values.length), be16(...values));

export function icc(model, tags, name = 'Test') {
  const entries = Object.entries({
    desc: bytes('desc', be32(0, name.length + 1), name, Buffer.alloc(79)),
    wtpt: bytes('XYZ ', be32(0), fixed([0.9642, 1, 0.8249])),
    ...tags,
  }).map(([signature, body]) => [signature, bytes(body, Buffer.alloc(-body.length & 3))]);
  let end = 132 + 12 * entries.length;
  const table = entries.map(([signature, { length }]) =>
    bytes(signature, be32((end += length) - length, length)),
  );
  const header = Buffer.alloc(128);
  bytes(be32(end, 0, 0x02100000), 'mntr', model, 'XYZ ', be32(0, 0, 0), 'acsp').copy(header);
  header.set(fixed([0.9642, 1, 0.8249]), 68);
  return bytes(header, be32(entries.length), ...table, ...entries.map(([, body]) => body));
}

export function rgbProfile(primaries, curves, name) {
  const tags = [...'rgb'].flatMap((channel, index) => [
    [`${channel}XYZ`, bytes('XYZ ', be32(0), fixed(primaries[index]))],
    [`${channel}TRC`, curves[index % curves.length]],
  ]);
  return icc('RGB ', Object.fromEntries(tags), name);
}

const D50_TO_D65 = [
  [0.9555766, -0.0230393, 0.0631636],
  [-0.0282895, 1.0099416, 0.0210077],
  [0.0122982, -0.020483, 1.3299098],
];
const sum = values => values.reduce((total, value) => total + value);

function described(primaries, curve, linear, name) {
  const stored = primaries.map(xyz => xyz.map(value => Math.round(value * 65536) / 65536));
  const rows = D50_TO_D65.map(row =>
    stored.map(xyz => sum(xyz.map((value, at) => value * row[at]))),
  );
  const matrix = rows.map(row => row.map(value => value / sum(row)));
  return { profile: rgbProfile(primaries, [curve], name), space: { linear, matrix } };
}

export const P3_PRIMARIES = [
  [0.51512, 0.2412, -0.00105],
  [0.29198, 0.69224, 0.04188],
  [0.1571, 0.06657, 0.78407],
];
const ADOBE_PRIMARIES = [
  [0.60974, 0.31111, 0.01947],
  [0.20528, 0.62567, 0.06087],
  [0.14919, 0.06322, 0.74457],
];
const gamma = power => code => (code / 255) ** power;
const SRGB_SHAPE = [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045];
const [g, a, b, c, d] = SRGB_SHAPE.map(value => Math.round(value * 65536) / 65536);
const srgbAsStored = code => (code / 255 >= d ? ((a * code) / 255 + b) ** g : (c * code) / 255);

export const DISPLAY_P3 = described(P3_PRIMARIES, parametric(3, ...SRGB_SHAPE), srgbAsStored);
export const ADOBE_RGB = described(ADOBE_PRIMARIES, sampled(563), gamma(563 / 256));
export const MISNAMED_SRGB = described(
  ADOBE_PRIMARIES,
  sampled(461),
  gamma(461 / 256),
  'sRGB IEC61966-2.1',
);
export const GREY_GAMMA = {
  profile: icc('GRAY', { kTRC: sampled(461) }),
  space: { linear: gamma(461 / 256), matrix: SRGB.matrix },
};
