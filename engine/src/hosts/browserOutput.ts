import type { Handle, HostOutput, PngRequest } from '../host';
import { chunkParts, PNG_END } from '../png/chunks';
import type { WasmCore } from './wasmCore';

export function previewBitmap(core: WasmCore, photo: Handle, { drawing, size }: PngRequest) {
  const toImage = () =>
    new ImageData(new Uint8ClampedArray(core.screenPixels(photo, size)), size.width);
  // A preview is one band.
  const [image] = Array.from(core.bands(photo, drawing), toImage);
  return createImageBitmap(image);
}

export const browserOutput = (core: WasmCore): HostOutput => ({
  async writePng(photo, { drawing, head }, onProgress) {
    const parts: BlobPart[] = [head];
    const { readable, writable } = new CompressionStream('deflate');
    const writer = writable.getWriter();
    const feed = async () => {
      for (const band of core.bands(photo, drawing, onProgress)) {
        await writer.write(band.slice());
      }
      await writer.close();
    };
    const write = (piece: Uint8Array<ArrayBuffer>) => void parts.push(...chunkParts('IDAT', piece));
    await Promise.all([feed(), readable.pipeTo(new WritableStream({ write }))]);
    return URL.createObjectURL(new Blob([...parts, PNG_END], { type: 'image/png' }));
  },
  removeFile: async uri => URL.revokeObjectURL(uri),
});
