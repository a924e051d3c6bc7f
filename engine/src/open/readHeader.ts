import { unlessMalformed } from './bytes';
import { readBmp } from './formats/bmp';
import { readGif } from './formats/gif';
import { readHeif } from './formats/heif';
import { readJpeg } from './formats/jpeg';
import { readPng } from './formats/png';
import { readTiff } from './formats/tiff';
import { readWebp } from './formats/webp';
import type { Format, Header, Reading } from './header';
import { identify } from './identify';
import { MAX_FILE_BYTES, MAX_PIXELS } from './limits';
import { damaged, emptyFile, tooLarge } from './refusals';
import type { Source } from './source';

const READERS: Record<Format, (file: Source) => Promise<Reading>> = {
  JPEG: readJpeg,
  PNG: readPng,
  WebP: readWebp,
  GIF: readGif,
  BMP: readBmp,
  TIFF: readTiff,
  HEIC: readHeif,
  AVIF: readHeif,
};

/** Rejects with a `PhotoError` unless the file is a whole picture within the limits. */
export async function readHeader(file: Source): Promise<Header> {
  if (!file.size) {
    throw emptyFile();
  }
  const format = identify(await file.readUpTo(0, 512));
  if (file.size > MAX_FILE_BYTES) {
    throw tooLarge(file.size, MAX_FILE_BYTES, 'MB');
  }
  const reading = await unlessMalformed(() => READERS[format](file));
  if (!reading || reading.width < 1 || reading.height < 1) {
    throw damaged(format);
  }
  const { isWhole, ...found } = reading;
  if (found.width * found.height > MAX_PIXELS) {
    throw tooLarge(found.width * found.height, MAX_PIXELS, 'megapixels');
  }
  // The phones' decoders would show half a file as a photo with a grey foot.
  if (!(await isWhole())) {
    throw damaged(format);
  }
  return {
    format,
    model: 'rgb',
    depth: 8,
    orientation: 1,
    exifOffsets: [],
    colourTags: [],
    colourChunks: [],
    ...found,
  };
}
