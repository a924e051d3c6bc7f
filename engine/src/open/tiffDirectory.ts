import type { Source } from './source';

const SHORT = 3;
const LONG = 4;
const DIRECTORY = 13;
const ENTRY_BYTES = 12;

const widthOf = (type: number) =>
  type === LONG || type === DIRECTORY ? 4 : type === SHORT ? 2 : 1;

/** A table of tags, as TIFF files and EXIF blocks hold them. Values are read when asked for. */
export class TiffDirectory {
  private constructor(
    private readonly source: Source,
    private readonly isLittleEndian: boolean,
    private readonly entries: Map<number, { width: number; count: number; at: number }>,
  ) {}

  static async first(source: Source) {
    const order = (await source.read(0, 2)).text();
    if (order !== 'II' && order !== 'MM') {
      throw new RangeError('Not a TIFF structure');
    }
    const isLittleEndian = order === 'II';
    return this.at(source, isLittleEndian, (await source.read(4, 4, isLittleEndian)).u32(0));
  }

  private static async at(source: Source, isLittleEndian: boolean, offset: number) {
    const length = (await source.read(offset, 2, isLittleEndian)).u16(0) * ENTRY_BYTES;
    const table = await source.read(offset + 2, length, isLittleEndian);
    const entries: TiffDirectory['entries'] = new Map();
    for (let entry = 0; entry < length; entry += ENTRY_BYTES) {
      const [width, count] = [widthOf(table.u16(entry + 2)), table.u32(entry + 4)];
      const at = width * count > 4 ? table.u32(entry + 8) : offset + 2 + entry + 8;
      entries.set(table.u16(entry), { width, count, at });
    }
    return new TiffDirectory(source, isLittleEndian, entries);
  }

  has(tag: number) {
    return this.entries.has(tag);
  }

  async number(tag: number, which: 'first' | 'last' = 'first') {
    const { width, count, at } = this.entries.get(tag) ?? { width: 0, count: 0, at: 0 };
    if (!count) {
      return undefined;
    }
    const index = which === 'last' ? count - 1 : 0;
    const value = await this.source.read(at + index * width, width, this.isLittleEndian);
    return width === 4 ? value.u32(0) : width === 2 ? value.u16(0) : value.u8(0);
  }

  async bytes(tag: number) {
    const entry = this.entries.get(tag);
    return entry && this.source.read(entry.at, entry.width * entry.count);
  }

  async child(tag: number) {
    const offset = await this.number(tag);
    return offset ? TiffDirectory.at(this.source, this.isLittleEndian, offset) : undefined;
  }
}
