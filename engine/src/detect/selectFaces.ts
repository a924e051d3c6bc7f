import type { Detection, FoundFace, Size } from '../types';

export function selectFaces(detections: Detection[], _photo: Size): FoundFace[] {
  return [...detections]
    .sort((a, b) => a.box.x - b.box.x)
    .map((detection, position) => ({ ...detection, index: position + 1 }));
}
