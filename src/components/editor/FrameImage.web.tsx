import { bitmapAt } from 'likeness-engine/src/hosts/browser';
import React, { useLayoutEffect, useRef } from 'react';
import type { FrameImageProps } from './FrameImage';

const FrameImage: React.FC<FrameImageProps> = ({ file, isLoaded, size, testID, onLoad }) => {
  const canvas = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(() => {
    const bitmap = bitmapAt(file.uri);
    if (canvas.current && bitmap?.width) {
      Object.assign(canvas.current, { width: bitmap.width, height: bitmap.height });
      canvas.current.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
      onLoad(file);
    }
  }, [file, onLoad]);

  return (
    <div data-testid={isLoaded ? testID : undefined}>
      <canvas ref={canvas} data-uri={file.uri} style={{ ...CORNER, ...size }} />
    </div>
  );
};

const CORNER = { position: 'absolute', top: 0, left: 0 } as const;

export default React.memo(FrameImage);
