import type { Box, Photo, Size } from 'likeness-engine';
import React, { useMemo, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { text } from '../../config/text';
import { palette, radius, space } from '../../config/theme';
import { useSize } from '../../hooks/useSize';
import type { Face } from '../../types/model';
import { closeUpView, wholeView } from '../../utils/views';
import AppText from '../AppText';
import FaceBoxes from './FaceBoxes';
import Scene from './Scene';
import SplitLine from './SplitLine';

interface Props {
  photo: Photo;
  faces: Face[];
  originalFaces: { box: Box; strength: number }[];
  selected: Face;
  isCloseUp: boolean;
  showing: 'sharpened' | 'original' | 'split';
  onSelect(index: number): void;
}

/** The picture. It keeps showing one view until the next has been drawn. */
const Stage: React.FC<Props> = props => {
  const { photo, faces, originalFaces, selected, isCloseUp, showing, onSelect } = props;
  const [stage, handleLayout] = useSize();
  const [split, setSplit] = useState(50);
  const boxes = useMemo(() => originalFaces.map(({ box }) => box), [originalFaces]);
  const wanted = useMemo(() => {
    const view =
      stage && isCloseUp
        ? closeUpView(selected.box, photo, stage, PixelRatio.get())
        : wholeView(photo);
    return { key: JSON.stringify([view, isCloseUp]), view, isCloseUp };
  }, [photo, selected.box, isCloseUp, stage]);
  const [shown, setShown] = useState<typeof wanted>();
  const scenes = shown?.key === wanted.key ? [shown] : shown ? [shown, wanted] : [wanted];

  const renderOverlay = (frame: Size) => {
    if (showing === 'split') {
      return <SplitLine width={frame.width} position={split} onChange={setSplit} />;
    }
    return (
      !shown?.isCloseUp && (
        <FaceBoxes boxes={boxes} frame={frame} selectedIndex={selected.index} onSelect={onSelect} />
      )
    );
  };

  return (
    <View style={styles.stage} onLayout={handleLayout} testID="stage">
      {stage &&
        scenes.map(scene => (
          <Scene
            key={scene.key}
            photo={photo}
            faces={faces}
            originalFaces={originalFaces}
            view={scene.view}
            stage={stage}
            originalShare={{ sharpened: 0, original: 100, split }[showing]}
            isShown={scene.key === shown?.key}
            onReady={() => setShown(scene)}
            renderOverlay={renderOverlay}
          />
        ))}
      <View style={styles.tags}>
        {showing !== 'sharpened' && (
          <AppText variant="tag" style={styles.tag}>
            {text.editor.original}
          </AppText>
        )}
        {showing === 'split' && (
          <AppText variant="tag" style={styles.tag}>
            {text.editor.sharpened}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  tags: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.small,
    pointerEvents: 'none',
  },
  tag: {
    paddingHorizontal: space.small,
    paddingVertical: 2,
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
    backgroundColor: palette.ground,
  },
});

export default Stage;
