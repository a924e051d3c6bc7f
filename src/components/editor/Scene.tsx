import type { Size, View as PhotoView } from 'likeness-engine';
import React, { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitInside } from '../../utils/views';
import type { Editing } from './editing';
import LivePicture from './LivePicture';
import SharpenedPicture from './SharpenedPicture';

interface Props {
  editing: Editing;
  view: PhotoView;
  stage: Size;
  /** How much of the picture, from the left, shows the original: 0 to 100. */
  originalShare: number;
  isShown: boolean;
  onReady(): void;
  renderOverlay(frame: Size): React.ReactNode;
}

/** One view of the photo: the sharpened picture, and the original over a part of it. */
const Scene: React.FC<Props> = props => {
  const { editing, view, stage, originalShare, isShown } = props;
  const { projectId, photo, originalFaces } = editing;
  const frame = useMemo(() => fitInside(view.region, stage), [view, stage]);
  const waiting = useRef(2);
  const handleReady = () => --waiting.current === 0 && props.onReady();
  const picture = { photo, view, frame, onReady: handleReady };
  // The original stays loaded at full width while it is hidden, so that Compare is instant.
  const curtain = { width: (frame.width * (originalShare || 100)) / 100, height: frame.height };
  return (
    <View style={[styles.scene, !isShown && styles.hidden]} aria-hidden={!isShown}>
      <View style={frame}>
        <SharpenedPicture
          {...picture}
          projectId={projectId}
          testID={isShown ? 'sharpened' : undefined}
        />
        <View style={[styles.curtain, curtain, originalShare === 0 && styles.hidden]}>
          <LivePicture
            {...picture}
            faces={originalFaces}
            testID={isShown ? 'original' : undefined}
          />
        </View>
        {isShown && props.renderOverlay(frame)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  curtain: { position: 'absolute', top: 0, left: 0, overflow: 'hidden', pointerEvents: 'none' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

export default Scene;
