import type { PngRequest } from '../host';
import type { LoadedPhoto } from '../open/loadPhoto';
import type { FaceStrength, View } from '../types';

export interface PngRequests {
  preview(faces: FaceStrength[], view: View): PngRequest;
  save(faces: FaceStrength[]): PngRequest;
}

export function pngRequests(_photo: LoadedPhoto): PngRequests {
  const unbuilt = () => {
    throw new Error('Sharpening is not built yet');
  };
  return { preview: unbuilt, save: unbuilt };
}
