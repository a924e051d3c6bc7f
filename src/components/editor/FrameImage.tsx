import type { PngFile, Size } from 'likeness-engine';
import React, { useMemo } from 'react';
import { Image, StyleSheet } from 'react-native';

interface Props {
  file: PngFile;
  isLoaded: boolean;
  size: Size;
  testID?: string;
  onLoad(file: PngFile): void;
  onError(file: PngFile): void;
}

const FrameImage: React.FC<Props> = ({ file, isLoaded, size, testID, onLoad, onError }) => {
  // In a browser, a new handler makes the image start loading again.
  const loading = useMemo(
    () => ({ source: { uri: file.uri }, onLoad: () => onLoad(file), onError: () => onError(file) }),
    [file, onLoad, onError],
  );
  return (
    <Image
      {...loading}
      testID={isLoaded ? testID : undefined}
      fadeDuration={0}
      resizeMethod="none"
      style={[styles.image, size, !isLoaded && styles.hidden]}
    />
  );
};

const styles = StyleSheet.create({
  image: { position: 'absolute', top: 0, left: 0 },
  hidden: { opacity: 0 },
});

export default React.memo(FrameImage);
