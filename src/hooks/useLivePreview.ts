import type { FaceStrength, Photo, PngFile, View } from 'likeness-engine';
import { useEffect, useRef, useState } from 'react';

interface Frame {
  file: PngFile;
  faces: FaceStrength[];
}

/**
 * Keeps a preview up with `faces`. One frame is under way at a time, always for the newest
 * strengths, and it replaces the shown one only once it has loaded. `view` must not change.
 */
export function useLivePreview(photo: Photo, faces: FaceStrength[], view: View) {
  const [shown, setShown] = useState<Frame>();
  const [incoming, setIncoming] = useState<Frame>();
  const [failedFaces, setFailedFaces] = useState<FaceStrength[]>();
  const isDrawing = useRef(false);
  const held = useRef<Set<PngFile> | null>(null);

  useEffect(() => {
    const files = (held.current = new Set<PngFile>());
    return () => {
      held.current = null;
      files.forEach(file => file.release());
    };
  }, []);

  useEffect(() => {
    if (isDrawing.current || faces === shown?.faces || faces === failedFaces) {
      return;
    }
    isDrawing.current = true;
    photo.preview(faces, view).then(
      file => (held.current?.add(file) ? setIncoming({ file, faces }) : file.release()),
      () => {
        isDrawing.current = false;
        setFailedFaces(faces);
      },
    );
  }, [photo, faces, view, shown, failedFaces]);

  function settle(dropped: Frame | undefined) {
    if (dropped && held.current?.delete(dropped.file)) {
      dropped.file.release();
    }
    isDrawing.current = false;
    setIncoming(undefined);
  }

  return {
    shownUri: shown?.file.uri,
    incomingUri: incoming?.file.uri,
    hasFailed: faces === failedFaces && faces !== shown?.faces,
    handleLoad() {
      settle(shown);
      setShown(incoming);
    },
    handleError() {
      settle(incoming);
      setFailedFaces(incoming?.faces);
    },
  };
}
