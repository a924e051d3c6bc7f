import { joinBytes, type Bytes } from '../bytes';
import { EXIF_PREFIX, readMetadata } from '../exif';
import type { ColourModel, Reading } from '../header';
import { unsupported } from '../refusals';
import type { Source } from '../source';

const APP1 = 0xe1;
const APP2 = 0xe2;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = '\xff\xd9';
const PROFILE_PREFIX = 'ICC_PROFILE\0';
const XMP_PREFIX = 'http://ns.adobe.com/xap/1.0/\0';
const MODELS: Record<number, ColourModel> = { 1: 'grey', 4: 'cmyk' };

const isFrame = (marker: number) => marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);
const isLossless = (marker: number) => (marker & 3) === 3;
// Padding, a stuffed byte, or a marker without a length.
const isBare = (marker: number) =>
  marker <= 1 || marker === 0xff || (marker >= 0xd0 && marker <= 0xd9);

/** Stray bytes between segments are passed over, as decoders do. */
async function nextSegment(file: Source, from: number) {
  for (let at = from; ;) {
    const start = await file.readUpTo(at, 256);
    if (start.u8(0) !== 0xff) {
      const next = start.data.indexOf(0xff);
      at += next < 0 ? start.length : next;
    } else if (isBare(start.u8(1))) {
      at += 1;
    } else {
      const length = 2 + Math.max(2, start.u16(2));
      return { at, length, marker: start.u8(1), body: await file.read(at + 4, length - 4) };
    }
  }
}

/** A profile is split over numbered segments. With one missing it counts as absent. */
function joinProfile(segments: Bytes[]) {
  const at = PROFILE_PREFIX.length;
  const count = segments[0]?.data[at + 1];
  const parts = Array.from({ length: count ?? 0 }, (_, index) =>
    segments.find(({ data }) => data[at] === index + 1)?.data.subarray(at + 2),
  );
  return count && parts.every(part => part !== undefined) ? joinBytes(parts) : undefined;
}

function readFrame(marker: number, frame: Bytes) {
  if (frame.u8(0) === 12 || isLossless(marker)) {
    throw unsupported('a 12-bit or lossless JPEG');
  }
  return { height: frame.u16(1), width: frame.u16(3), model: MODELS[frame.u8(5)] ?? 'rgb' };
}

export async function readJpeg(file: Source): Promise<Reading> {
  const blocks: { exif?: Bytes; xmp?: Bytes } = {};
  const profileSegments: Bytes[] = [];
  const colourTags: number[] = [];
  const exifOffsets: number[] = [];
  let frame: ReturnType<typeof readFrame> | undefined;

  let segment = await nextSegment(file, 2);
  while (segment.marker !== START_OF_SCAN) {
    const { at, length, marker, body } = segment;
    if (isFrame(marker)) {
      frame ??= readFrame(marker, body);
    } else if (marker === APP1 && body.has('Exif\0')) {
      blocks.exif ??= body;
      exifOffsets.push(at + 4 + EXIF_PREFIX.length);
    } else if (marker === APP1 && body.has(XMP_PREFIX)) {
      blocks.xmp ??= body;
    } else if (marker === APP2 && body.has(PROFILE_PREFIX)) {
      profileSegments.push(body);
      colourTags.push(at, length);
    }
    segment = await nextSegment(file, at + length);
  }
  if (!frame) {
    throw new RangeError('No frame before the scan');
  }
  return {
    ...frame,
    ...(await readMetadata(blocks)),
    profile: joinProfile(profileSegments),
    colourTags,
    exifOffsets,
    // The mark can't occur inside a scan, so any later one shows that the scan was finished.
    isWhole: () => file.hasMark(END_OF_IMAGE, segment.at + segment.length),
  };
}
