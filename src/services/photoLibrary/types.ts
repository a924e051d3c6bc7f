/** A library photo with its original bytes at hand. */
export interface LibraryPhoto {
  /** The lasting reference that a project keeps. The same photo always has the same one. */
  assetId: string;
  /** What the engine opens. Valid until it is given to `close`. */
  uri: string;
}

/** `limited`: the user shares only some photos, so the app shows those in a grid of its own. */
export type PickResult = LibraryPhoto | 'cancelled' | 'limited';

export interface SharedPhoto {
  assetId: string;
  thumbnailUri: string;
}

export interface SharedPage {
  photos: SharedPhoto[];
  /** Asks for the next page, if there is one. */
  cursor?: string;
}

export type LibraryErrorCode =
  /** Reading the library was refused. */
  | 'access-denied'
  /** Adding to the library was refused. */
  | 'add-denied'
  /** Deleted, or no longer shared. */
  | 'unavailable'
  /** Only in the cloud, and it could not be downloaded. */
  | 'in-cloud'
  | 'pick-failed'
  | 'save-failed';

export class LibraryError extends Error {
  constructor(readonly code: LibraryErrorCode) {
    super(code);
  }
}

/** Calls reject with a `LibraryError`, but for `close` and `forget`, which never reject. */
export interface PhotoLibrary {
  /** Where a saved photo is found afterwards. */
  readonly savesTo: 'photos' | 'downloads';
  pick(): Promise<PickResult>;
  /** Offers a bundled photo, where there is one. */
  pickSample?(): Promise<LibraryPhoto>;
  listShared(cursor?: string): Promise<SharedPage>;
  open(assetId: string): Promise<LibraryPhoto>;
  /** Removes the temporary copy behind a photo's `uri`. */
  close(uri: string): Promise<void>;
  /** A URI that `Image` shows cheaply. Rejects as `unavailable` when the photo is gone. */
  thumbnail(assetId: string): Promise<string>;
  /** Gives up the reference. The photo itself stays in the library. */
  forget(assetId: string): Promise<void>;
  /** Adds the PNG as a new photo, and resolves with its id only if it was written. */
  save(pngUri: string): Promise<string>;
  openSettings(): Promise<void>;
}
