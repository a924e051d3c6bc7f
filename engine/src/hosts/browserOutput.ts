import { zlibSync } from 'fflate';
import type { HostOutput } from '../host';
import { chunkParts, PNG_END } from '../png/chunks';
import type { WasmCore } from './wasmCore';

type Bytes = Uint8Array<ArrayBuffer>;
type Deflate = (bands: Iterable<Uint8Array>, take: (piece: Bytes) => void) => Promise<void>;

const compressed: Deflate = async (bands, take) => {
  const { readable, writable } = new CompressionStream('deflate');
  const writer = writable.getWriter();
  const feed = async () => {
    for (const band of bands) {
      await writer.write(band.slice());
    }
    await writer.close();
  };
  await Promise.all([feed(), readable.pipeTo(new WritableStream({ write: take }))]);
};

// CompressionStream has no level that only stores. A preview is one band.
const stored: Deflate = async (bands, take) => {
  for (const rows of bands) {
    take(zlibSync(rows, { level: 0 }) as Bytes);
  }
};

export const browserOutput = (core: WasmCore): HostOutput => ({
  async writePng(photo, { drawing, head, compress }, onProgress) {
    const parts: BlobPart[] = [head];
    await (compress ? compressed : stored)(core.bands(photo, drawing, onProgress), piece => {
      parts.push(...chunkParts('IDAT', piece));
    });
    return URL.createObjectURL(new Blob([...parts, PNG_END], { type: 'image/png' }));
  },
  removeFile: async uri => URL.revokeObjectURL(uri),
});
