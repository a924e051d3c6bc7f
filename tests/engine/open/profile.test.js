import sharp from 'sharp';
import { SRGB } from '../../../engine/src/open/profile/colourSpace';
import { readProfile } from '../../../engine/src/open/profile/readProfile';
import { lab } from '../../support/lab';
import {
  ADOBE_RGB,
  DISPLAY_P3,
  GREY_GAMMA,
  icc,
  MISNAMED_SRGB,
  P3_PRIMARIES,
  parametric,
  rgbProfile,
  sampled,
} from '../../support/variants/profiles';
import { bytes, profileChunk, withChunk } from '../../support/variants/writers';

const spaceOf = async profile => (await readProfile(profile)).space;

test.each(Object.entries({ DISPLAY_P3, ADOBE_RGB, MISNAMED_SRGB, GREY_GAMMA }))(
  '%s gives the CIELAB that Little CMS does',
  async (_, { profile }) => {
    const { curves, matrix } = await spaceOf(profile);
    const isGrey = profile === GREY_GAMMA.profile;
    const colour = isGrey ? [90, 90, 90] : [190, 140, 110];
    const [r, g, b] = colour;
    const swatch = sharp({ create: { width: 1, height: 1, channels: 3, background: { r, g, b } } });
    const file = await swatch
      .toColourspace(isGrey ? 'b-w' : 'srgb')
      .png()
      .toBuffer();
    const inSrgb = lab(
      await sharp(withChunk(file, profileChunk(profile)))
        .raw()
        .toBuffer(),
    );
    const ours = lab(colour, { linear: code => curves[0][code], matrix });
    ours.forEach((value, axis) => expect(Math.abs(value - inSrgb[axis])).toBeLessThan(0.6));
  },
);

test.each([
  ['linear', sampled(), 0.2],
  ['sampled', sampled(0, 16384, 65535), 0.1],
  ['a power', parametric(0, 2), 0.04],
  ['a shifted power', parametric(1, 2, 1.125, -0.125), 0.01],
  ['a raised power', parametric(2, 1, 0.5, 0, 0.25), 0.35],
  ['a power with a foot', parametric(3, 2, 1, 0, 0.25, 0.25), 0.05],
  ['a power with a raised foot', parametric(4, 2, 1, 0, 0.125, 0.25, 0, 0.03125), 0.05625],
])('a curve that is %s', async (_, curve, atAFifth) => {
  expect((await spaceOf(icc('GRAY', { kTRC: curve }))).curves[1][51]).toBeCloseTo(atAFifth, 4);
});

test.each([
  ['only tables', icc('RGB ', { A2B0: bytes('mft2') })],
  ['a falling curve', icc('GRAY', { kTRC: sampled(65535, 0) })],
  ['an unknown kind of curve', icc('GRAY', { kTRC: parametric(9, 1) })],
  ['three equal primaries', rgbProfile(Array(3).fill(P3_PRIMARIES[1]), [sampled()])],
])('a profile with %s is kept, and counts as sRGB', async (_, profile) => {
  expect(await readProfile(profile)).toMatchObject({ bytes: profile, space: SRGB });
});

test.each([
  ['CMYK', icc('CMYK', {})],
  ['cut off', DISPLAY_P3.profile.subarray(0, 200)],
  ['something else', Buffer.alloc(500)],
])('a profile that is %s is dropped', async (_, profile) => {
  expect(await readProfile(profile)).toBeUndefined();
});
