import React from 'react';
import type { FrameImageProps } from './FrameImage';

/** A bare element, since `Image` loads its source three times and decodes it again to paint. */
const FrameImage: React.FC<FrameImageProps> = props => {
  const { file, isLoaded, size, testID, onLoad, onError } = props;
  const style = { position: 'absolute', top: 0, left: 0, opacity: isLoaded ? 1 : 0 } as const;
  return (
    <div data-testid={isLoaded ? testID : undefined} style={style}>
      <img
        alt=""
        src={file.uri}
        style={{ display: 'block', ...size }}
        onLoad={() => onLoad(file)}
        onError={() => onError(file)}
      />
    </div>
  );
};

export default React.memo(FrameImage);
