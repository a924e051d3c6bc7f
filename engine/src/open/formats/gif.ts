import type { Reading } from '../header';
import type { Source } from '../source';

const LAST_BLOCK = '\0;';
/** The mark is short enough to occur by chance in pixel data, so only the very end counts. */
const TAIL_BYTES = 32;

export async function readGif(file: Source): Promise<Reading> {
  const screen = await file.read(6, 4, true);
  return {
    width: screen.u16(0),
    height: screen.u16(2),
    isWhole: () => file.hasMark(LAST_BLOCK, Math.max(13, file.size - TAIL_BYTES)),
  };
}
