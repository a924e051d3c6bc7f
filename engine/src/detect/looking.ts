import type { EngineHost, Handle } from '../host';
import { PhotoError } from '../photoError';
import type { OnProgress } from '../types';
import { packLooks, readSightings, type Look, type Sighting, type Tone } from './requests';

export const PLAIN: Tone = { reach: 0, level: 0, contrast: 0, tint: 0 };
/** The model learned from modern colour photos, and misses many grey or discoloured faces. */
export const TINTED: Tone = { ...PLAIN, tint: 1 };
/** For faded and dark prints. */
export const LEVELLED: Tone = { reach: 96, level: 0, contrast: 0.45, tint: 1 };

/** About a tenth of a second's work, which is how long a cancelled search runs on. */
const PIXELS_PER_CALL = 512 * 512;

/** Runs the network, and resolves with what each look saw. */
export type Looker = (looks: Look[], onProgress?: OnProgress) => Promise<Sighting[][]>;

export const pixelsOf = ({ window }: Look) => window.width * window.height;

export function createLooker(host: EngineHost, photo: Handle, signal?: AbortSignal): Looker {
  return async (looks, onProgress) => {
    const seen: Sighting[][] = [];
    while (seen.length < looks.length) {
      if (signal?.aborted) {
        throw new PhotoError('cancelled');
      }
      let end = seen.length + 1;
      let pixels = pixelsOf(looks[seen.length]);
      while (end < looks.length && (pixels += pixelsOf(looks[end])) <= PIXELS_PER_CALL) {
        end++;
      }
      const batch = looks.slice(seen.length, end);
      seen.push(...readSightings(batch, await host.scan(photo, packLooks(batch))));
      onProgress?.(seen.length / looks.length);
    }
    return seen;
  };
}
