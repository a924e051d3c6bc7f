import type { EngineHost } from '../host';
import type { LoadedPhoto } from '../open/loadPhoto';
import { PhotoError } from '../photoError';
import type { Detection, SearchOptions } from '../types';
import { packLooks, readSightings, type Sighting } from './requests';

const TILE = 512;
const MARGIN = 48;
const TINTED = { reach: 48, level: 0, contrast: 0.45, tint: 1 };

function spans(length: number) {
  const count = Math.max(1, Math.ceil((length - MARGIN) / (TILE - MARGIN)));
  const size = Math.ceil((length + (count - 1) * MARGIN) / count / 32) * 32;
  return Array.from({ length: count }, (_, index) => ({
    size,
    centre: count === 1 ? length / 2 : size / 2 + (index * (length - size)) / (count - 1),
  }));
}

export async function searchPhoto(
  host: EngineHost,
  photo: LoadedPhoto,
  { signal, onProgress }: SearchOptions,
): Promise<Detection[]> {
  const longEdge = Math.max(photo.width, photo.height);
  const looks = [];
  for (let step = Math.max(0.5, longEdge / 1100); step < longEdge / 64; step *= 2) {
    for (const row of spans(photo.height / step)) {
      for (const column of spans(photo.width / step)) {
        const centre = { x: column.centre * step, y: row.centre * step };
        const window = { width: column.size, height: row.size, centre, step, angle: 0 };
        looks.push({ window, tone: TINTED, floor: 0.5 });
      }
    }
  }
  const seen: Sighting[] = [];
  for (const [done, look] of looks.entries()) {
    if (signal?.aborted) {
      throw new PhotoError('cancelled');
    }
    seen.push(...readSightings([look], await host.scan(photo.handle, packLooks([look])))[0]);
    onProgress?.((done + 1) / looks.length);
  }
  return seen.map(({ x, y, size, score }) => ({
    box: {
      x: (x - 0.47 * size) / photo.width,
      y: (y - 0.7 * size) / photo.height,
      w: (0.94 * size) / photo.width,
      h: (1.2 * size) / photo.height,
    },
    confidence: score,
  }));
}
