import sharp from 'sharp';
import { writeExif } from '../../../engine/src/open/exif';
import { readProfile } from '../../../engine/src/open/profile/readProfile';
import { DATE_TAKEN, makeVariant, VARIANTS } from '../../support/variants';
import { cleanPixels, imageOf, jpeg, png } from '../../support/variants/pictures';
import { DISPLAY_P3 } from '../../support/variants/profiles';
import {
  be16,
  be32,
  blackPng,
  box,
  bytes,
  heic,
  pngChunk,
  profileChunk,
  tiff,
  tiff16,
  withChunk,
  withJpegProfile,
  withSegment,
} from '../../support/variants/writers';
import { headerOf } from './reading';

let clean;
beforeAll(async () => {
  clean = await cleanPixels();
});

const refusal = (code, says = /./) => ({ code, message: expect.stringMatching(says) });

test.each(VARIANTS.filter(({ name }) => !name.includes('motion')))(
  '$name is damaged wherever it is cut',
  async variant => {
    const { file } = await makeVariant(variant, clean);
    const { width, height } = await headerOf(file);
    expect(width * height).toBe(clean.width * clean.height);
    for (const length of [40, 300, file.length >> 1, file.length - 200]) {
      await expect(headerOf(file.subarray(0, length))).rejects.toMatchObject(refusal('damaged'));
    }
  },
);

test("a thumbnail's end does not pass for the photo's", async () => {
  const thumbnail = await imageOf(clean).resize(32).jpeg().toBuffer();
  const file = withSegment(await jpeg(clean), 0xe1, 'Exif\0\0', tiff({}, thumbnail));
  await expect(headerOf(file.subarray(0, -500))).rejects.toMatchObject(refusal('damaged'));
});

test("a JPEG's end is found across the edge of a search window", async () => {
  const file = await jpeg(clean);
  for (const trailer of [65534, 65535, 65536]) {
    await expect(headerOf(bytes(file, Buffer.alloc(trailer)))).resolves.toBeDefined();
  }
});

test('of a large file only the two ends are read', async () => {
  const file = await png(clean);
  const large = withChunk(file, pngChunk('IDAT', Buffer.alloc(20e6)), file.length - 12);
  let read = 0;
  await headerOf(large, { onFetch: length => (read += length) });
  expect(read).toBeLessThan(300_000);
});

test('past the limits a file is refused from its first bytes', async () => {
  const onFetch = jest.fn();
  await expect(headerOf(await jpeg(clean), { size: 300e6 + 1, onFetch })).rejects.toMatchObject(
    refusal('too-large', /301 MB/),
  );
  expect(onFetch).toHaveBeenCalledTimes(1);
  await expect(headerOf(blackPng(20000, 12500, 1))).resolves.toBeDefined();
  await expect(headerOf(blackPng(20000, 12501, 1))).rejects.toMatchObject(refusal('too-large'));
});

test('a RAW thumbnail and a floating-point TIFF are named, not opened', async () => {
  await expect(headerOf(tiff16(clean, { 254: 1, 330: 8 }))).rejects.toMatchObject(
    refusal('unsupported', /RAW/),
  );
  await expect(headerOf(tiff16(clean, { 339: 3 }))).rejects.toMatchObject(
    refusal('unsupported', /floating/),
  );
});

describe('broken metadata leaves the picture usable', () => {
  test.each([
    ['a directory outside the block', bytes('MM\0*', be32(9999))],
    ['a turn that does not exist', tiff({ 274: 9 })],
    ['a clock never set', writeExif({ time: '0000:00:00 00:00:00' })],
  ])('%s', async (_, exif) => {
    const file = withSegment(await jpeg(clean), 0xe1, 'Exif\0\0', exif);
    expect(await headerOf(file)).toMatchObject({ orientation: 1, taken: undefined });
  });

  test('a profile with a segment missing', async () => {
    const file = withSegment(await jpeg(clean), 0xe2, 'ICC_PROFILE\0', [1, 2], DISPLAY_P3.profile);
    expect((await headerOf(file)).profile).toBeUndefined();
  });

  test('a profile that inflates without end', async () => {
    const file = withChunk(await png(clean), profileChunk(Buffer.alloc(40e6)));
    expect((await headerOf(file)).profile).toBeUndefined();
  });
});

test('cutting the colour tags out gives the file without its profile', async () => {
  const [plainJpeg, plainPng] = [await jpeg(clean), await png(clean)];
  for (const [plain, file] of [
    [plainJpeg, withJpegProfile(plainJpeg, DISPLAY_P3.profile, 3)],
    [
      plainPng,
      withChunk(plainPng, bytes(profileChunk(DISPLAY_P3.profile), pngChunk('gAMA', be32(1)))),
    ],
  ]) {
    const { colourTags } = await headerOf(file);
    const isTag = at =>
      colourTags.some((start, i) => i % 2 === 0 && at >= start && at < start + colourTags[i + 1]);
    expect(file.filter((_, at) => !isTag(at)).equals(plain)).toBe(true);
  }
});

describe('the date taken', () => {
  const taken = { time: DATE_TAKEN, zone: '-05:00' };

  test.each(['jpeg', 'png', 'webp', 'avif'])('is read from a %s', async format => {
    const IFD2 = { DateTimeOriginal: taken.time, OffsetTimeOriginal: taken.zone };
    const file = await imageOf(clean).resize(64).withExif({ IFD2 }).toFormat(format).toBuffer();
    expect((await headerOf(file)).taken).toEqual(taken);
  });

  test("is read from after a PNG's pixels", async () => {
    const file = await png(clean);
    const late = withChunk(file, pngChunk('eXIf', writeExif(taken)), file.length - 12);
    expect((await headerOf(late)).taken).toEqual(taken);
  });

  test.each(['jpeg', 'png', 'webp', 'tiff'])('is read from the XMP of a %s', async format => {
    const xmp = '<x:xmpmeta><a photoshop:DateCreated="1974-06-01T12:30:45-05:00"/></x:xmpmeta>';
    const file = await imageOf(clean).resize(64).withXmp(xmp).toFormat(format).toBuffer();
    expect((await headerOf(file)).taken).toEqual(taken);
  });
});

describe('HEIC', () => {
  const turn = quarters => box('irot', [quarters]);
  const mirror = axis => box('imir', [axis]);
  const coded = (primaries, transfer) => box('colr', 'nclx', be16(primaries, transfer, 6), [128]);

  test("an iPhone's layout gives its size, turn, profile and date", async () => {
    const properties = [box('colr', 'prof', DISPLAY_P3.profile), turn(3)];
    const header = await headerOf(heic({ properties, exif: writeExif({ time: DATE_TAKEN }) }));
    expect(header).toMatchObject({
      format: 'HEIC',
      width: 4032,
      height: 3024,
      orientation: 6,
      depth: 8,
      model: 'rgb',
      taken: { time: DATE_TAKEN },
    });
    expect(DISPLAY_P3.profile.equals(header.profile)).toBe(true);
  });

  test('its EXIF turn is not made on top of its own', async () => {
    expect((await headerOf(heic({ exif: tiff({ 274: 6 }) }))).orientation).toBe(1);
  });

  // AVIF has the same container, and libheif writes each EXIF turn into it as irot and imir.
  test.each([1, 2, 3, 4, 5, 6, 7, 8])('turn %i as libheif writes it', async orientation => {
    const file = await imageOf(clean).resize(64).withMetadata({ orientation }).avif().toBuffer();
    expect(await headerOf(file)).toMatchObject({ format: 'AVIF', width: 64, orientation });
    expect((await sharp(file).metadata()).width).toBe(orientation > 4 ? 36 : 64);
  });

  test('the order of turn and mirror counts', async () => {
    const turnOf = async (...properties) => (await headerOf(heic({ properties }))).orientation;
    expect([await turnOf(turn(1), mirror(1)), await turnOf(mirror(1), turn(1))]).toEqual([7, 5]);
  });

  test('depth, grey and colour are found on the tiles', async () => {
    const header = await headerOf(
      heic({ depth: 10, isGrey: true, tileProperties: [coded(12, 13)] }),
    );
    expect(header).toMatchObject({ depth: 10, model: 'grey' });
    const { matrix } = (await readProfile(header.profile)).space;
    matrix
      .flat()
      .forEach((value, at) => expect(value).toBeCloseTo(DISPLAY_P3.space.matrix.flat()[at], 4));
  });

  test('sRGB codes need no profile, and HDR is named', async () => {
    expect((await headerOf(heic({ properties: [coded(1, 13)] }))).profile).toBeUndefined();
    await expect(headerOf(heic({ properties: [coded(9, 16)] }))).rejects.toMatchObject(
      refusal('unsupported', /HDR/),
    );
  });

  test('a cut-off file is damaged', async () => {
    await expect(headerOf(heic({}).subarray(0, -1))).rejects.toMatchObject(refusal('damaged'));
  });
});
