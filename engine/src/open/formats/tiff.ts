import { unlessMalformed } from '../bytes';
import { readTags } from '../exif';
import type { ColourModel, Reading } from '../header';
import { RAW_PHOTO } from '../identify';
import { unsupported } from '../refusals';
import type { Source } from '../source';
import { TiffDirectory } from '../tiffDirectory';

const TAGS = {
  subfileType: 254,
  width: 256,
  height: 257,
  depth: 258,
  photometric: 262,
  stripOffsets: 273,
  stripLengths: 279,
  tileOffsets: 324,
  tileLengths: 325,
  subDirectories: 330,
  sampleFormat: 339,
  xmp: 700,
  profile: 34675,
  dngVersion: 50706,
};
const MODELS: Record<number, ColourModel> = { 0: 'grey', 1: 'grey', 5: 'cmyk', 8: 'lab', 9: 'lab' };
const SENSOR_PHOTOMETRICS = [32803, 34892];
const DEPTHS = [1, 2, 4, 8, 16];
const IS_THUMBNAIL = 1;
const UNSIGNED = 1;

/** Most RAW formats are TIFF files whose first picture is a thumbnail, which must not open. */
async function isRaw(tags: TiffDirectory, photometric: number) {
  const isThumbnail = ((await tags.number(TAGS.subfileType)) ?? 0) & IS_THUMBNAIL;
  return (
    tags.has(TAGS.dngVersion) ||
    SENSOR_PHOTOMETRICS.includes(photometric) ||
    (isThumbnail && tags.has(TAGS.subDirectories))
  );
}

export async function readTiff(file: Source): Promise<Reading> {
  const tags = await TiffDirectory.first(file);
  const photometric = (await tags.number(TAGS.photometric)) ?? 1;
  if (await isRaw(tags, photometric)) {
    throw unsupported(RAW_PHOTO);
  }
  const depth = (await tags.number(TAGS.depth)) ?? 1;
  if (!DEPTHS.includes(depth)) {
    throw unsupported(`a ${depth}-bit TIFF`);
  }
  if (((await tags.number(TAGS.sampleFormat)) ?? UNSIGNED) !== UNSIGNED) {
    throw unsupported('a signed or floating-point TIFF');
  }
  const lastOf = async (strips: number, tiles: number) =>
    (await tags.number(tags.has(tiles) ? tiles : strips, 'last')) ?? 0;
  const end =
    (await lastOf(TAGS.stripOffsets, TAGS.tileOffsets)) +
    (await lastOf(TAGS.stripLengths, TAGS.tileLengths));
  return {
    width: (await tags.number(TAGS.width)) ?? 0,
    height: (await tags.number(TAGS.height)) ?? 0,
    depth,
    model: MODELS[photometric] ?? 'rgb',
    profile: (await tags.bytes(TAGS.profile))?.data,
    ...(await readTags(tags, await unlessMalformed(() => tags.bytes(TAGS.xmp)))),
    isWhole: async () => end <= file.size,
  };
}
