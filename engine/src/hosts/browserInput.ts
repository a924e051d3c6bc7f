import type { HostInput } from '../host';
import type { WasmCore } from './wasmCore';

const blobAt = async (uri: string) => (await fetch(uri)).blob();

export const browserInput = (core: WasmCore): HostInput => ({
  formats: async () => ['JPEG', 'PNG', 'WebP', 'GIF', 'AVIF'],
  freeMemory: async () => 2 ** 31,
  fileSize: async uri => (await blobAt(uri)).size,
  readFile: async (uri, offset, length) =>
    (await blobAt(uri)).slice(offset, offset + length).arrayBuffer(),
  async decode({ uri, colour }) {
    const bitmap = await createImageBitmap(await blobAt(uri), { colorSpaceConversion: 'none' });
    const { width, height } = bitmap;
    const canvas = new OffscreenCanvas(width, height).getContext('2d')!;
    canvas.drawImage(bitmap, 0, 0);
    const bytes = new Uint8Array(canvas.getImageData(0, 0, width, height).data.buffer);
    return core.adopt({ width, height, channels: 4, bytes, orientation: 1 }, colour);
  },
});
