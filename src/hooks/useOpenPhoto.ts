import type { Photo } from 'likeness-engine';
import { createContext, type Dispatch, type SetStateAction, useContext } from 'react';

type PhotoState = [Photo | null, Dispatch<SetStateAction<Photo | null>>];

export const OpenPhotoContext = createContext<PhotoState>([null, () => {}]);

/** The photo being edited. It is a handle to the engine's pixels, so it stays out of Redux. */
export const useOpenPhoto = () => useContext(OpenPhotoContext);
