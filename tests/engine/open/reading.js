import { readHeader } from '../../../engine/src/open/readHeader';
import { Source } from '../../../engine/src/open/source';

/** `onFetch` sees the length of each range that is read. */
export const headerOf = (file, { size = file.length, onFetch } = {}) =>
  readHeader(
    new Source(size, async (at, length) => {
      onFetch?.(length);
      return Uint8Array.prototype.slice.call(file, at, at + length);
    }),
  );
