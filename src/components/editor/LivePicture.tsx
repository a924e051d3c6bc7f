import type { FaceStrength, Photo, Size, View as PhotoView } from 'likeness-engine';
import React, { useEffect, useEffectEvent } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { text } from '../../config/text';
import { palette } from '../../config/theme';
import { useLivePreview } from '../../hooks/useLivePreview';
import AppText from '../AppText';

interface Props {
  photo: Photo;
  faces: FaceStrength[];
  /** Give the picture a new key to change it. */
  view: PhotoView;
  frame: Size;
  testID?: string;
  onReady?(): void;
}

/** Two stacked images, since changing one's source blinks on Android and lags on iOS. */
const LivePicture: React.FC<Props> = ({ photo, faces, view, frame, testID, onReady }) => {
  const preview = useLivePreview(photo, faces, view);
  const { shownUri, incomingUri, hasFailed } = preview;
  const isReady = shownUri !== undefined || hasFailed;
  const handleReady = useEffectEvent(() => onReady?.());

  useEffect(() => {
    if (isReady) {
      handleReady();
    }
  }, [isReady]);

  const layer = (uri: string | undefined, isShown: boolean) =>
    uri && (
      <Image
        key={uri}
        testID={isShown ? testID : undefined}
        source={{ uri }}
        fadeDuration={0}
        resizeMethod="none"
        style={[styles.layer, frame, !isShown && styles.hidden]}
        onLoad={isShown ? undefined : preview.handleLoad}
        onError={isShown ? undefined : preview.handleError}
      />
    );

  return (
    <View style={[styles.picture, frame]}>
      {hasFailed ? (
        <AppText variant="tag" centred>
          {text.editor.previewFailed}
        </AppText>
      ) : (
        [layer(shownUri, true), layer(incomingUri, false)]
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // Opaque, so that a photo with transparent parts hides the picture beneath it.
  picture: { justifyContent: 'center', backgroundColor: palette.stage, pointerEvents: 'none' },
  layer: { position: 'absolute', top: 0, left: 0 },
  hidden: { opacity: 0 },
});

export default LivePicture;
