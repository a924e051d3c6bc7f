import type { Picture, Size } from 'likeness-engine';
import React from 'react';
import { Image, StyleSheet } from 'react-native';

export interface FrameImageProps {
  file: Picture;
  isLoaded: boolean;
  size: Size;
  testID?: string;
  onLoad(file: Picture): void;
  onError(file: Picture): void;
}

const FrameImage: React.FC<FrameImageProps> = ({
  file,
  isLoaded,
  size,
  testID,
  onLoad,
  onError,
}) => (
  <Image
    source={{ uri: file.uri }}
    testID={isLoaded ? testID : undefined}
    fadeDuration={0}
    resizeMethod="none"
    style={[styles.image, size, !isLoaded && styles.hidden]}
    onLoad={() => onLoad(file)}
    onError={() => onError(file)}
  />
);

const styles = StyleSheet.create({
  image: { position: 'absolute', top: 0, left: 0 },
  hidden: { opacity: 0 },
});

export default React.memo(FrameImage);
