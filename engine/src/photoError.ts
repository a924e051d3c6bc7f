const MESSAGES = {
  unsupported: "This file type can't be opened",
  empty: 'This file is empty',
  damaged: 'This photo is damaged or cut off',
  'too-large': 'This photo is too large to open',
  missing: "This photo can't be found",
  unreadable: "This file can't be read",
  'out-of-memory': 'There is not enough memory for this photo',
  'disk-full': 'There is not enough free storage',
  'write-failed': "The photo couldn't be written",
  cancelled: 'Cancelled',
};

export type PhotoErrorCode = keyof typeof MESSAGES;

export class PhotoError extends Error {
  constructor(
    readonly code: PhotoErrorCode,
    /** The cause and what to do, in words for the user. */
    readonly advice?: string,
  ) {
    super(advice ? `${MESSAGES[code]}. ${advice}` : MESSAGES[code]);
  }
}

/** What a host throws: only an error's message survives a worker or the native bridge. */
export const hostFailure = (code: PhotoErrorCode) => new Error(code);

export function fromHostFailure(error: unknown): unknown {
  const code = error instanceof Error ? error.message : '';
  return Object.keys(MESSAGES).includes(code) ? new PhotoError(code as PhotoErrorCode) : error;
}
