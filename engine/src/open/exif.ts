import { joinBytes, u16, u32, unlessMalformed, type Bytes } from './bytes';
import type { DateTaken } from './header';
import { Source } from './source';
import { TiffDirectory } from './tiffDirectory';

const ORIENTATION = 0x0112;
const EXIF_DIRECTORY = 0x8769;
const DATE_TAKEN = 0x9003;
const ZONE_TAKEN = 0x9011;
const ASCII = 2;
const LONG = 4;

export const EXIF_PREFIX = 'Exif\0\0';

const EXIF_DATE = /^(\d{4})\D(\d\d)\D(\d\d)(?:\D(\d\d):(\d\d)(?::(\d\d))?)?/;
const ZONE = /[+-]\d\d:\d\d/;
const XMP_DATES = ['exif:DateTimeOriginal', 'photoshop:DateCreated'].map(
  name => new RegExp(`${name}(?:=["']|>)([^"'<]{10,40})`),
);

/** Only digits are taken over, so that nothing else in the field reaches the saved file. */
function dateFrom(text = '', zoneText = ''): DateTaken | undefined {
  const [, year, month, day, hour = '00', minute = '00', second = '00'] =
    EXIF_DATE.exec(text) ?? [];
  // Cameras whose clock was never set write zeros.
  if (!Number(year)) {
    return undefined;
  }
  const time = `${year}:${month}:${day} ${hour}:${minute}:${second}`;
  return { time, zone: ZONE.exec(zoneText)?.[0] };
}

async function readDate(root: TiffDirectory) {
  const directory = (await root.child(EXIF_DIRECTORY)) ?? root;
  const text = async (tag: number) => (await directory.bytes(tag))?.text(0, 32);
  return dateFrom(await text(DATE_TAKEN), await unlessMalformed(() => text(ZONE_TAKEN)));
}

/** Editors that write no EXIF keep the date in XMP. */
export function readXmpDate(xmp?: Bytes) {
  const text = xmp?.text(0, 256 * 1024) ?? '';
  const date = XMP_DATES.map(pattern => pattern.exec(text)?.[1]).find(Boolean);
  return dateFrom(date, date?.slice(10));
}

export async function readTags(root?: TiffDirectory, xmp?: Bytes) {
  const turn = (await unlessMalformed(() => root?.number(ORIENTATION))) ?? 1;
  return {
    orientation: turn >= 1 && turn <= 8 ? turn : 1,
    taken: (await unlessMalformed(() => root && readDate(root))) ?? readXmpDate(xmp),
  };
}

/** The turn and the date taken, from an EXIF block with or without its prefix. */
export async function readMetadata({ exif, xmp }: { exif?: Bytes; xmp?: Bytes }) {
  const tiff = exif?.part(exif.has('Exif\0') ? EXIF_PREFIX.length : 0);
  return readTags(await unlessMalformed(() => tiff && TiffDirectory.first(Source.of(tiff))), xmp);
}

/** A TIFF structure that holds the date taken and nothing else. */
export function writeExif({ time, zone }: DateTaken): Uint8Array {
  const directoryBytes = (entries: number) => 2 + 12 * entries + 4;
  const entry = (tag: number, type: number, count: number, value: number) =>
    joinBytes([u16(tag), u16(type), u32(count), u32(value)]);
  const directory = (entries: Uint8Array[]) => joinBytes([u16(entries.length), ...entries, u32(0)]);

  const childAt = 8 + directoryBytes(1);
  const timeAt = childAt + directoryBytes(zone ? 2 : 1);
  const entries = [entry(DATE_TAKEN, ASCII, time.length + 1, timeAt)];
  if (zone) {
    entries.push(entry(ZONE_TAKEN, ASCII, zone.length + 1, timeAt + time.length + 1));
  }
  return joinBytes([
    'MM\0*',
    u32(8),
    directory([entry(EXIF_DIRECTORY, LONG, 1, childAt)]),
    directory(entries),
    `${time}\0`,
    zone ? `${zone}\0` : '',
  ]);
}
