import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { createEngine } from '../../../engine/src/createEngine';
import { createNodeHost } from '../../../engine/src/hosts/node';
import { loadPhoto } from '../../../engine/src/open/loadPhoto';
import { readProfile } from '../../../engine/src/open/profile/readProfile';
import { hostFailure } from '../../../engine/src/photoError';
import { scratchFolder } from '../../support/scratch';
import { cleanPixels, greyAsRgb, png } from '../../support/variants/pictures';
import { ADOBE_RGB } from '../../support/variants/profiles';
import { blackPng, profileChunk, tiff16, withChunk } from '../../support/variants/writers';

const folder = scratchFolder();
let host;
beforeAll(async () => {
  host = await createNodeHost({ folder });
});

let files = 0;
function saved(file) {
  const path = join(folder, String(++files));
  writeFileSync(path, file);
  return path;
}

async function load(file, changes) {
  const photo = await loadPhoto({ ...host, ...changes }, saved(file));
  await host.release(photo.handle);
  return photo;
}

test('neutral pixels under an RGB profile get a grey one with the same tones', async () => {
  const file = withChunk(
    await png(greyAsRgb(await cleanPixels())),
    profileChunk(ADOBE_RGB.profile),
  );
  const photo = await createEngine(host).open(saved(file));
  const { uri } = await photo.render([]);
  photo.release();
  const { icc, channels } = await sharp(uri).metadata();
  const { isGrey, space } = await readProfile(icc);
  expect([channels, isGrey]).toEqual([1, true]);
  space.curves[0].forEach((light, code) =>
    expect(light).toBeCloseTo(ADOBE_RGB.space.linear(code), 4),
  );
});

test("a format that the host can't decode is named", async () => {
  await expect(
    load(tiff16(await cleanPixels()), { formats: async () => ['JPEG'] }),
  ).rejects.toThrow(/^This file type can't be opened\. It is in the TIFF format.*JPEG or PNG/);
});

describe('size', () => {
  const plenty = { freeMemory: async () => 8e9 };
  const failing = (code, when = () => true) => ({
    ...plenty,
    decode: jest.fn(request =>
      when(request) ? Promise.reject(hostFailure(code)) : host.decode(request),
    ),
  });
  const reduced = { width: 4096, height: 82, notices: ['reduced'] };

  test('52 megapixels stay full size, and more are reduced', async () => {
    expect(await load(blackPng(8000, 6500), plenty)).toMatchObject({ width: 8000, notices: [] });
    expect(await load(blackPng(6500, 8001), plenty)).toMatchObject({
      height: 4096,
      notices: ['reduced'],
    });
  });

  test('little memory reduces a long photo, and never enlarges a short one', async () => {
    const little = { freeMemory: async () => 100e6 };
    expect(await load(blackPng(5000, 100), little)).toMatchObject(reduced);
    expect(await load(blackPng(4096, 100), little)).toMatchObject({ width: 4096, notices: [] });
  });

  test('running out while decoding leads to one reduced try', async () => {
    expect(
      await load(
        blackPng(5000, 100),
        failing('out-of-memory', ({ longEdge }) => !longEdge),
      ),
    ).toMatchObject(reduced);
    const always = failing('out-of-memory');
    await expect(load(blackPng(5000, 100), always)).rejects.toThrow('out-of-memory');
    expect(always.decode).toHaveBeenCalledTimes(2);
  });

  test('a damaged photo is not tried again', async () => {
    const damaged = failing('damaged');
    await expect(load(blackPng(5000, 100), damaged)).rejects.toThrow(/damaged.*PNG/);
    expect(damaged.decode).toHaveBeenCalledTimes(1);
  });
});
