import type { EngineHost, Handle } from '../host';
import type { PhotoFacts } from '../types';

export interface LoadedPhoto extends PhotoFacts {
  handle: Handle;
  /** 1 grey, 2 grey and alpha, 3 RGB, 4 RGBA. */
  channels: number;
  /** The ICC profile to write into a PNG with these channels. */
  profile?: Uint8Array;
  /** EXIF to write, as a TIFF structure that holds the date taken and nothing else. */
  exif?: Uint8Array;
}

const SRGB_CURVE = Array.from({ length: 256 }, (_, code) =>
  code / 255 <= 0.04045 ? code / 255 / 12.92 : ((code / 255 + 0.055) / 1.055) ** 2.4,
);
const SRGB_MATRIX = [
  [0.412453, 0.35758, 0.180423].map(value => value / 0.95047),
  [0.212671, 0.71516, 0.072169],
  [0.019334, 0.119193, 0.950227].map(value => value / 1.08883),
].flat();

export async function loadPhoto(host: EngineHost, uri: string): Promise<LoadedPhoto> {
  const colour = Float64Array.from([...SRGB_CURVE, ...SRGB_CURVE, ...SRGB_CURVE, ...SRGB_MATRIX]);
  const handle = await host.decode({
    uri,
    longEdge: 0,
    orientation: 1,
    colour: colour.buffer,
    colourTags: [],
  });
  const [width, height, channels] = new Float64Array(await host.describe(handle));
  const isMonochrome = channels < 3;
  return { handle, width, height, channels, isMonochrome, fingerprint: '', notices: [] };
}
